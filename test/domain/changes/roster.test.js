import { draftEvent } from '../../../dev/samples/draftEvent.js';
import {
  checkIn,
  checkInEveryone,
  markLate,
  reEnter,
  seatNow,
  withdraw,
} from '../../../src/domain/changes/attendance.js';
import { completePlan, dropPlan, isPlanned, replan } from '../../../src/domain/changes/plan.js';
import {
  addToRoster,
  enrol,
  namesakesOf,
  removeFromRoster,
  setKeptApart,
} from '../../../src/domain/changes/roster.js';
import { unseatRound } from '../../../src/domain/changes/seatRound.js';
import { cancelSubstitute, substitute } from '../../../src/domain/changes/substitutes.js';
import { previewMoves } from '../../../src/domain/changes/preview.js';
import { createRound } from '../../../src/domain/event/create.js';
import { playerOf } from '../../../src/domain/event/players.js';
import { beginPlay, finishEvent } from '../../../src/domain/event/rounds.js';
import { placeOf } from '../../../src/domain/event/tables.js';
import { missedRound } from '../../../src/domain/standings/event.js';
import {
  expectLegalRounds,
  getIds,
  createPlannedEvent,
  playRounds,
  FAST_PLANNING,
  seatUpcomingRound,
  getTableSizes,
  printAllSlips,
} from '../../support/eventSteps.js';

const NELL = [{ name: 'Nell Ward' }];

const getRoundsWithPlayer = (event, id) =>
  event.rounds.filter((round) => placeOf(round, id)).map(({ number }) => number);

describe('the roster', () => {
  test('tidies names, and refuses one that is empty or too long', () => {
    const event = draftEvent({ players: 0 });
    const { players } = addToRoster(event, [{ name: '  Ruth \t Adler ', clubId: ' ' }]);
    expect(players).toMatchObject([{ name: 'Ruth Adler', clubId: null, number: 1 }]);
    expect(() => addToRoster(event, [{ name: ' ' }])).toThrow('Enter a name.');
    expect(() => addToRoster(event, [{ name: 'x'.repeat(41) }])).toThrow('at most 40');
  });

  test('stops at 1,000 players', () => {
    expect(() => addToRoster(draftEvent({ players: 1000 }), NELL)).toThrow('at most 1,000 players');
  });

  test('never gives out a removed player’s number again', () => {
    const event = draftEvent({ players: 3 });
    const { players } = addToRoster(removeFromRoster(event, event.players[2].id), NELL);
    expect(players.map(({ number }) => number)).toEqual([1, 2, 4]);
  });

  test('finds namesakes whatever their accents or capitals', () => {
    const event = draftEvent({ players: ['José Núñez', 'José Núñez Jr'] });
    expect(namesakesOf(event, ' jose nunez')).toEqual([event.players[0]]);
  });

  test('keeps a player who has a score', async () => {
    const event = await playRounds(draftEvent({ players: 8 }), 1);
    expect(() => removeFromRoster(event, event.players[0].id)).toThrow('has a score');
  });

  test('leaves no trace of a removed player', async () => {
    const seated = await seatUpcomingRound(printAllSlips(await createPlannedEvent({ players: 9 })));
    const [gone, other] = getIds(seated.players);
    const event = removeFromRoster(setKeptApart(seated, [gone, other], true), gone);
    expect(JSON.stringify(event)).not.toContain(gone);
    expectLegalRounds(event);
  });

  test('drops a plan that nobody has been told, but not for a check-in', async () => {
    const planned = await createPlannedEvent({ players: 8 });
    expect(isPlanned(addToRoster(planned, NELL))).toBe(false);
    expect(checkInEveryone(planned).rounds).toBe(planned.rounds);
  });

  test('can’t grow once the event is finished', async () => {
    const event = finishEvent(await playRounds(draftEvent({ players: 8 }), 1));
    expect(() => addToRoster(event, NELL)).toThrow('Reopen it first');
  });
});

describe('comings and goings', () => {
  const startWithLatePlayer = async (players) => {
    const draft = draftEvent({ players });
    const late = draft.players[0].id;
    return { late, seated: await seatUpcomingRound(markLate(draft, [late])) };
  };

  test('a late arrival joins from the next unseated round, or takes an empty chair now', async () => {
    const { late, seated } = await startWithLatePlayer(12);
    const arrived = checkIn(beginPlay(seated, 1), late);
    expect(playerOf(arrived, late)).toMatchObject({ status: 'active', joinedRound: 2 });
    expect(getRoundsWithPlayer(arrived, late)).toEqual([2, 3, 4]);

    const event = seatNow(arrived, late);
    expect(getTableSizes(event.rounds[0])).toEqual([4, 4, 4]);
    expect(previewMoves(arrived, event, [late]).summary).toBe('Nobody else moves.');
  });

  test('room is made for an arrival only until play starts', async () => {
    const { late, seated } = await startWithLatePlayer(13);
    expect(getTableSizes(seatNow(checkIn(seated, late), late).rounds[0]).sort()).toEqual([
      3, 3, 3, 4,
    ]);
    const tooLate = checkIn(beginPlay(seated, 1), late);
    expect(seatNow(tooLate, late)).toBe(tooLate);
  });

  test('a withdrawal takes effect from the first round that hasn’t started', async () => {
    const seated = await seatUpcomingRound(draftEvent({ players: 16 }));
    const { id } = seated.players[0];
    expect(getRoundsWithPlayer(withdraw(seated, id), id)).toEqual([]);
    const event = withdraw(beginPlay(seated, 1), id);
    expect(playerOf(event, id).leftRound).toBe(2);
    expect(getRoundsWithPlayer(event, id)).toEqual([1]);
  });

  test('a round whose cards are still to be typed is left alone once the next is seated', async () => {
    const seated = await seatUpcomingRound(await seatUpcomingRound(draftEvent({ players: 14 })));
    expect(withdraw(seated, seated.players[0].id).rounds[0]).toBe(seated.rounds[0]);
  });

  test('re-entry turns the rounds away into missed rounds', async () => {
    const played = await playRounds(draftEvent({ players: 16 }), 1);
    const { id } = played.players[0];
    const event = reEnter(await playRounds(withdraw(played, id), 1), id);
    expect(playerOf(event, id)).toMatchObject({ status: 'active', leftRound: null });
    expect(missedRound(event, playerOf(event, id), event.rounds[1])).toBe(true);
    expect(event.rounds[2].seats).toEqual(played.rounds[2].seats);
  });
});

describe('a substitute', () => {
  async function addSubstituteCover(cover) {
    const played = await playRounds(draftEvent({ players: 14 }), 1);
    const joined = enrol(played, NELL);
    const ids = { playerId: played.players[0].id, substituteId: joined.players.at(-1).id };
    return { played, ...ids, event: substitute(joined, { ...ids, ...cover }) };
  }

  test('for the rest of the day withdraws the player and moves nobody else', async () => {
    const { played, event, playerId, substituteId } = await addSubstituteCover({
      number: 2,
      forTheRest: true,
    });
    expect(playerOf(event, playerId)).toMatchObject({ status: 'withdrawn', leftRound: 2 });
    expect(getRoundsWithPlayer(event, substituteId)).toEqual([2, 3, 4]);
    expect(previewMoves(played, await seatUpcomingRound(event)).othersMoved).toBe(0);
  });

  test('from a later round leaves the player their seats until then, even in a new plan', async () => {
    const { event, playerId, substituteId } = await addSubstituteCover({
      number: 3,
      forTheRest: true,
    });
    const replanned = await replan(event, FAST_PLANNING);
    expect(getRoundsWithPlayer(replanned, playerId)).toEqual([1, 2]);
    expect(getRoundsWithPlayer(replanned, substituteId)).toEqual([3, 4]);
    expectLegalRounds(replanned);
  });

  test('for one later round survives a new plan, and can be cancelled', async () => {
    const { played, event, playerId, substituteId } = await addSubstituteCover({ number: 3 });
    const replanned = await replan(event, FAST_PLANNING);
    expect(getRoundsWithPlayer(replanned, playerId)).toEqual([1, 2, 4]);
    expect(getRoundsWithPlayer(replanned, substituteId)).toEqual([3]);
    expect(cancelSubstitute(event, playerId, 3).rounds).toEqual(played.rounds);
  });

  test('can’t take over a round that the player has scored in', async () => {
    await expect(addSubstituteCover({ number: 1 })).rejects.toThrow('no unscored seat in round 1');
  });
});

describe('seating a round', () => {
  test('starts the event, and unseating round 1 takes that back', async () => {
    const seated = await seatUpcomingRound(draftEvent({ players: 8 }));
    expect(seated.state).toBe('running');
    const event = unseatRound(beginPlay(seated, 1), 1);
    expect(event.state).toBe('draft');
    expect(event.rounds[0]).toEqual({ ...seated.rounds[0], state: 'pending' });
  });

  test('is refused with fewer than three players', async () => {
    await expect(seatUpcomingRound(draftEvent({ players: 2 }))).rejects.toThrow(
      'at least 3 players',
    );
  });

  test('can’t be taken back once it has a score', async () => {
    const event = await playRounds(draftEvent({ players: 8 }), 1);
    expect(() => unseatRound(event, 1)).toThrow('no scores');
  });

  test('taken back, lets in whoever arrived meanwhile', async () => {
    const seated = await seatUpcomingRound(await playRounds(draftEvent({ players: 11 }), 1));
    const event = unseatRound(addToRoster(seated, NELL), 2);
    expect(getRoundsWithPlayer(event, event.players.at(-1).id)).toEqual([2, 3, 4]);
  });

  test('plans an added round without touching printed ones', async () => {
    const printed = printAllSlips(await createPlannedEvent({ players: 16 }));
    const longer = { ...printed, roundCount: 5, rounds: [...printed.rounds, createRound(5)] };
    const event = await completePlan(longer, FAST_PLANNING);
    expect(event.rounds.slice(0, 4)).toEqual(printed.rounds);
    expect(getTableSizes(event.rounds[4])).toEqual([4, 4, 4, 4]);
  });

  test('plans afresh after a change of settings', async () => {
    const played = await playRounds(draftEvent({ players: 15 }), 1);
    const changed = dropPlan({ ...withdraw(played, played.players[0].id), oddMode: 'sitOut' });
    const event = await seatUpcomingRound(changed);
    expect(getTableSizes(event.rounds[1])).toEqual([4, 4, 4]);
    expect(event.rounds[1].repairs).toEqual([]);
  });
});

// Runs random command sequences and checks the seating and score invariants after each command.
import fc from 'fast-check';
import {
  checkIn,
  markLate,
  reEnter,
  seatNow,
  withdraw,
} from '../../../src/domain/changes/attendance.js';
import {
  firstUnstarted,
  hasAnyScore,
  playersDueIn,
  roundsFrom,
} from '../../../src/domain/changes/lineup.js';
import { emptyChairsAt } from '../../../src/domain/changes/places.js';
import { replan } from '../../../src/domain/changes/plan.js';
import {
  addToRoster,
  enrol,
  removeFromRoster,
  setKeptApart,
  setStationary,
} from '../../../src/domain/changes/roster.js';
import { unseatRound } from '../../../src/domain/changes/seatRound.js';
import { substitute } from '../../../src/domain/changes/substitutes.js';
import { swapSeats } from '../../../src/domain/changes/swaps.js';
import { withMadeUpScores } from '../../../src/domain/event/madeUpScores.js';
import { closeRound, currentRound } from '../../../src/domain/event/rounds.js';
import { sitOutsOf, tableOf, tablesOf } from '../../../src/domain/event/tables.js';
import { readBackup, writeBackup } from '../../../src/domain/files/backup.js';
import { seededRandom } from '../../../src/domain/random.js';
import { Refusal } from '../../../src/domain/refusal.js';
import { enteredScores } from '../../../src/domain/scoring/card.js';
import {
  expectLegalRounds,
  createPlannedEvent,
  FAST_PLANNING,
  seatUpcomingRound,
  printAllSlips,
} from '../../support/eventSteps.js';

function createCommands(random) {
  const pickRandom = (items) => items[Math.floor(random() * items.length)];
  const pickPlayerId = (event, status) => {
    const player = pickRandom(event.players.filter((each) => !status || each.status === status));
    if (!player) throw new Refusal('Nobody fits.');
    return player.id;
  };
  const getLatestRoundNumber = (event) => currentRound(event)?.number ?? 1;
  const maybeSeatNow = (event, id) => (random() < 0.5 ? seatNow(event, id) : event);
  return {
    add: (event) =>
      addToRoster(
        event,
        Array.from({ length: pickRandom([1, 1, 2, 5]) }, () => ({ name: 'Nell Ward' })),
      ),
    late: (event, id = pickPlayerId(event, 'active')) =>
      hasAnyScore(event, id) ? event : markLate(event, [id]),
    arrive: (event, id = pickPlayerId(event, 'late')) => maybeSeatNow(checkIn(event, id), id),
    withdraw: (event) => withdraw(event, pickPlayerId(event, 'active')),
    reEnter: (event, id = pickPlayerId(event, 'withdrawn')) => maybeSeatNow(reEnter(event, id), id),
    remove: (event) => removeFromRoster(event, pickPlayerId(event)),
    stay: (event) =>
      setStationary(event, pickPlayerId(event), {
        stationary: true,
        table: pickRandom([null, 1, 3]),
      }),
    part: (event) => setKeptApart(event, [pickPlayerId(event), pickPlayerId(event)], true),
    seat: seatUpcomingRound,
    unseat: (event) => unseatRound(event, getLatestRoundNumber(event)),
    replan: (event) => replan(event, FAST_PLANNING),
    score: (event) =>
      withMadeUpScores(event, getLatestRoundNumber(event), random, [pickRandom([1, 2, 3])]),
    close: (event) => closeRound(event, getLatestRoundNumber(event)),
    swap(event) {
      const round = pickRandom(roundsFrom(event, getLatestRoundNumber(event)).slice(0, 2));
      if (round.seats.length === 0) return event;
      const target = pickRandom([...round.seats, ...tablesOf(round).flatMap(emptyChairsAt)]);
      return swapSeats(event, round.number, pickRandom(round.seats).playerId, target);
    },
    substitute(event) {
      const joined = random() < 0.6 ? enrol(event, [{ name: 'Sam Stone' }]) : event;
      return substitute(joined, {
        playerId: pickPlayerId(event),
        substituteId:
          joined === event ? pickPlayerId(event, 'withdrawn') : joined.players.at(-1).id,
        number: getLatestRoundNumber(event) + pickRandom([0, 1]),
        forTheRest: random() < 0.5,
      });
    },
  };
}

const STEPS = [...Object.keys(createCommands()), 'undo', 'seat', 'withdraw'];

// Manual overrides can be unfair, so the fairness property excludes them.
const MANUAL_OVERRIDES = ['swap', 'substitute'];

const createScenarioArbitrary = (steps) =>
  fc.record({
    seed: fc.nat(),
    players: fc.oneof(
      { weight: 6, arbitrary: fc.integer({ min: 3, max: 24 }) },
      fc.integer({ min: 25, max: 200 }),
    ),
    roundCount: fc.integer({ min: 1, max: 6 }),
    rotation: fc.constantFrom('fixed', 'variety'),
    oddMode: fc.constantFrom('threeHanded', 'sitOut'),
    scoreMode: fc.constantFrom('totals', 'hands'),
    printed: fc.boolean(),
    steps: fc.array(fc.constantFrom(...steps), { minLength: 15, maxLength: 30 }),
  });

async function runScenario({ printed, steps, ...fields }, check) {
  const planned = await createPlannedEvent(fields);
  const states = [printed ? printAllSlips(planned) : planned];
  const commands = createCommands(seededRandom(fields.seed));
  for (const step of steps) {
    const before = states.at(-1);
    try {
      if (step === 'undo') states.splice(Math.max(1, states.length - 1));
      else states.push(await commands[step](before));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    check(states.at(-1), before, step);
  }
  return states.at(-1);
}

function expectPastUntouched(event, before, step) {
  if (['undo', 'score', 'unseat'].includes(step)) return;
  before.rounds.forEach((round, index) => {
    const now = event.rounds[index];
    if (round.state === 'closed')
      expect([now.seats, now.cards]).toEqual([round.seats, round.cards]);
    if (now.cards === round.cards) return;
    expect(enteredScores(now, event.rules)).toEqual(enteredScores(round, event.rules));
    for (const { table, playerIds } of now.cards)
      expect(playerIds).toEqual(tableOf(now, table).playerIds);
  });
}

function expectFairSitOuts(event) {
  for (const round of roundsFrom(event, firstUnstarted(event))) {
    const out = sitOutsOf(round);
    if (out.length === 0 || playersDueIn(event, round).length < 3) continue;
    const earlier = event.rounds.slice(0, round.number - 1).flatMap(sitOutsOf);
    const countSitOuts = (id) => earlier.filter((each) => each === id).length;
    const playing = tablesOf(round).flatMap(({ playerIds }) => playerIds);
    expect(Math.max(...out.map(countSitOuts))).toBeLessThanOrEqual(
      Math.min(...playing.map(countSitOuts)),
    );
  }
}

const PROPERTY_OPTIONS = { seed: 2027, endOnFailure: true, numRuns: 120 };

test('any day keeps everyone placed once, tables legal, and played rounds and scores unchanged', () =>
  fc.assert(
    fc.asyncProperty(createScenarioArbitrary(STEPS), async (scenario) => {
      const event = await runScenario(scenario, (after, before, step) => {
        expectLegalRounds(after);
        expectPastUntouched(after, before, step);
      });
      const backup = writeBackup({ events: [event], seasons: [], clubPlayers: [] });
      expect(readBackup(backup).events).toEqual([event]);
    }),
    PROPERTY_OPTIONS,
  ));

test('nobody sits out ahead of someone who has sat out less', () =>
  fc.assert(
    fc.asyncProperty(
      createScenarioArbitrary(STEPS.filter((step) => !MANUAL_OVERRIDES.includes(step))),
      async (scenario) => {
        await runScenario({ ...scenario, oddMode: 'sitOut' }, expectFairSitOuts);
      },
    ),
    PROPERTY_OPTIONS,
  ));

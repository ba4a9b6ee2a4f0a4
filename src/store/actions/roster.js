// Changes to the roster. Once the plan stands, each says who would move before it happens.
import * as attendance from '../../domain/changes/attendance.js';
import { firstUnseated } from '../../domain/changes/lineup.js';
import { planStands } from '../../domain/changes/plan.js';
import { previewMoves } from '../../domain/changes/preview.js';
import * as roster from '../../domain/changes/roster.js';
import * as substitutes from '../../domain/changes/substitutes.js';
import { displayName, playerOf } from '../../domain/event/players.js';
import { currentRound } from '../../domain/event/rounds.js';
import { placeOf } from '../../domain/event/tables.js';
import { countOf, tidy } from '../../domain/text.js';
import { changeEvent } from '../changeEvent';
import { ask, confirm } from '../notices';
import { linkEntries } from './clubPlayers';
import { withEventAndHistory } from './seating';

// The result that the director was shown is the one saved, unless the event has changed meanwhile.
const commit = (event, shown, { apply, ...change }) =>
  changeEvent(event.id, { ...change, apply: (state) => (state === event ? shown : apply(state)) });

/** Asks first if others would move or, with `always`, whenever the plan stands. */
async function changeAfterAsking(event, { subjectIds, always, title, text, confirmLabel }, change) {
  const changed = change.apply(event);
  const { othersMoved, summary, lines } = previewMoves(event, changed, subjectIds);
  const question = { title, text: text ? `${text} ${summary}` : summary, lines, confirmLabel };
  const asks = othersMoved > 0 || (always && planStands(event));
  return !asks || (await confirm(question)) ? commit(event, changed, change) : null;
}

/** As `changeAfterAsking`, for one arrival, who may be offered a seat in the round that is open. */
async function arrive(event, { idIn, ...question }, change, history) {
  const later = change.apply(event);
  const playerId = idIn(later);
  const now = attendance.seatNow(later, playerId, history);
  if (now === later) {
    const apply = (state) => (state === event ? later : change.apply(state));
    return changeAfterAsking(event, { ...question, subjectIds: [playerId] }, { ...change, apply });
  }

  const round = currentRound(now);
  const next = firstUnseated(event);
  const { summary, lines } = previewMoves(event, now, [playerId]);
  const chosen = await ask({
    title: question.title,
    text: `There is a seat at table ${placeOf(round, playerId).table} in round ${round.number}. ${summary}`,
    lines,
    choices: [
      { label: 'Seat now', value: now },
      {
        label: next > event.rounds.length ? 'Don’t seat' : `Join from round ${next}`,
        value: later,
      },
    ],
  });
  const apply = (state) => {
    const arrived = change.apply(state);
    return chosen === now ? attendance.seatNow(arrived, idIn(arrived), history) : arrived;
  };
  return chosen && commit(event, chosen, { ...change, apply });
}

/** `newEntries` is `[{ name, clubId, clubPlayerId }]`. Returns the event, or null if cancelled. */
export const addPlayers = (eventId, newEntries) =>
  withEventAndHistory(eventId, async (event, history) => {
    const entries = await linkEntries(event, newEntries);
    if (!entries) return null;
    const who = entries.length === 1 ? tidy(entries[0].name) : countOf(entries.length, 'player');
    const question = { title: `Add ${who}?`, confirmLabel: 'Add to the roster' };
    const change = {
      name: 'addPlayers',
      label: `${who} added`,
      apply: (state) => roster.addToRoster(state, entries, history),
    };
    return entries.length === 1
      ? arrive(event, { ...question, idIn: ({ players }) => players.at(-1).id }, change, history)
      : changeAfterAsking(event, question, change);
  });

/** Makes an action `(eventId, playerId, details)` from `act({ event, playerId, who, history }, details)`. */
const playerAction = (act) => (eventId, playerId, details) =>
  withEventAndHistory(eventId, (event, history) =>
    act({ event, playerId, history, who: displayName(event, playerId) }, details),
  );

export const removePlayer = playerAction(({ event, playerId, who, history }) =>
  changeAfterAsking(
    event,
    { title: `Remove ${who}?`, confirmLabel: 'Remove', always: true },
    {
      name: 'removePlayer',
      label: `${who} removed`,
      apply: (state) => roster.removeFromRoster(state, playerId, history),
    },
  ),
);

export const setCheckedIn = playerAction(({ event, playerId, who, history }, here) => {
  const change = {
    name: 'checkIn',
    label: here ? `${who} checked in` : `${who} no longer checked in`,
    apply: (state) =>
      (here ? attendance.checkIn : attendance.undoCheckIn)(state, playerId, history),
  };
  const question = { title: `Check in ${who}?`, confirmLabel: 'Check in', always: true };
  return playerOf(event, playerId).status === 'late'
    ? arrive(event, { ...question, idIn: () => playerId }, change, history)
    : changeEvent(event.id, { ...change, quiet: true });
});

export const checkInEveryone = (eventId) =>
  changeEvent(eventId, {
    name: 'checkInEveryone',
    label: 'Everyone checked in',
    apply: attendance.checkInEveryone,
  });

export const markLate = playerAction(({ event, playerId, who, history }) =>
  changeAfterAsking(
    event,
    {
      title: `Mark ${who} late?`,
      text: 'They get a seat again when you check them in.',
      confirmLabel: 'Mark late',
      always: true,
    },
    {
      name: 'markLate',
      label: `${who} marked late`,
      apply: (state) => attendance.markLate(state, [playerId], history),
    },
  ),
);

export const withdrawPlayer = playerAction(({ event, playerId, who, history }) =>
  changeAfterAsking(
    event,
    {
      title: `Withdraw ${who}?`,
      text: 'Their scores stay, and they are left out of every round that hasn’t started.',
      confirmLabel: 'Withdraw',
      always: true,
    },
    {
      name: 'withdraw',
      label: `${who} withdrawn`,
      apply: (state) => attendance.withdraw(state, playerId, history),
    },
  ),
);

export const reEnterPlayer = playerAction(({ event, playerId, who, history }) =>
  arrive(
    event,
    { title: `Re-enter ${who}?`, confirmLabel: 'Re-enter', always: true, idIn: () => playerId },
    {
      name: 'reEnter',
      label: `${who} re-entered`,
      apply: (state) => attendance.reEnter(state, playerId, history),
    },
    history,
  ),
);

export const setFillIn = playerAction(({ event, playerId, who }, fillIn) =>
  changeEvent(event.id, {
    name: 'setFillIn',
    label: fillIn ? `${who} is a fill-in` : `${who} is ranked again`,
    apply: (state) => roster.setFillIn(state, playerId, fillIn),
  }),
);

/** `need` is `{ stationary, table }`. */
export const setStationary = playerAction(({ event, playerId, who, history }, need) => {
  const where = need.table ? `table ${need.table}` : 'one table';
  return changeAfterAsking(
    event,
    {
      title: `Keep ${who} at ${where}?`,
      confirmLabel: 'Change the seats',
      subjectIds: [playerId],
      always: need.stationary,
    },
    {
      name: 'setStationary',
      label: need.stationary ? `${who} stays at ${where}` : `${who} moves with everyone else`,
      apply: (state) => roster.setStationary(state, playerId, need, history),
    },
  );
});

export const setKeptApart = playerAction(
  ({ event, playerId, who, history }, { otherId, apart }) => {
    const both = `${who} and ${displayName(event, otherId)}`;
    return changeAfterAsking(
      event,
      { title: `Keep ${both} apart?`, confirmLabel: 'Change the seats' },
      {
        name: 'setKeptApart',
        label: apart ? `${both} kept apart` : `${both} may meet`,
        apply: (state) => roster.setKeptApart(state, [playerId, otherId], apart, history),
      },
    );
  },
);

/** `cover` is `{ number, forTheRest }`, with a `substituteId` or a `newcomer` for the roster. */
export const addSubstitute = playerAction(
  async ({ event, playerId, who }, { newcomer, ...cover }) => {
    const entries = newcomer ? await linkEntries(event, [newcomer]) : [];
    if (!entries) return null;
    const name = newcomer ? tidy(newcomer.name) : displayName(event, cover.substituteId);
    return changeEvent(event.id, {
      name: 'substitute',
      label: `${name} plays for ${who} ${cover.forTheRest ? 'from' : 'in'} round ${cover.number}`,
      apply: (state) => {
        const joined = newcomer ? roster.enrol(state, entries) : state;
        const substituteId = newcomer ? joined.players.at(-1).id : cover.substituteId;
        return substitutes.substitute(joined, { ...cover, playerId, substituteId });
      },
    });
  },
);

export const cancelSubstitute = playerAction(({ event, playerId, who }, number) =>
  changeEvent(event.id, {
    name: 'cancelSubstitute',
    label: `${who} plays round ${number} after all`,
    apply: (state) => substitutes.cancelSubstitute(state, playerId, number),
  }),
);

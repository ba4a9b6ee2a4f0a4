// The life of a round (pending → seated → inPlay → closed) and of the event around it.
import { Refusal } from '../refusal.js';

export const roundOf = (event, number) => event.rounds[number - 1];

export const isOpen = ({ state }) => state === 'seated' || state === 'inPlay';

export const hasStarted = ({ state }) => state === 'inPlay' || state === 'closed';

export const hasScores = (event) => event.rounds.some(({ cards }) => cards.length > 0);

/** The latest round that has been seated, if any. */
export const currentRound = (event) => event.rounds.findLast(({ state }) => state !== 'pending');

export const nextPendingRound = (event) => event.rounds.find(({ state }) => state === 'pending');

/** Changes fields of one round and shares the rest, which is how saving knows what to write. */
export const withRound = (event, number, fields) => ({
  ...event,
  rounds: event.rounds.map((round) => (round.number === number ? { ...round, ...fields } : round)),
});

export function seatedRound(event, number) {
  const round = roundOf(event, number);
  if (!round || round.state === 'pending') throw new Refusal(`Seat round ${number} first.`);
  return round;
}

/** A round is in play from its first score or the start of its clock. */
export const beginPlay = (event, number) =>
  seatedRound(event, number).state === 'seated'
    ? withRound({ ...event, state: 'running' }, number, { state: 'inPlay' })
    : event;

export const closeRound = (event, number) =>
  withRound(beginPlay(event, number), number, { state: 'closed' });

export const reopenEvent = (event) => ({
  ...event,
  state: 'running',
  board: { ...event.board, showWinners: false },
});

export const reopenRound = (event, number) =>
  withRound(reopenEvent(event), seatedRound(event, number).number, { state: 'inPlay' });

/** Scored rounds close. An open round with no card was never played, so it counts for nobody. */
export function finishEvent(event) {
  if (!hasScores(event)) throw new Refusal('Enter at least one score before finishing.');
  const settle = (round) => {
    const played = round.cards.length > 0 || round.adjustments.length > 0;
    return isOpen(round) ? { ...round, state: played ? 'closed' : 'seated' } : round;
  };
  return { ...event, state: 'finished', rounds: event.rounds.map(settle) };
}

// Putting cards and adjustments into a round.
import { beginPlay, seatedRound, withRound } from '../event/rounds.js';
import { cardOf, placeOf, tableOf } from '../event/tables.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { lengthOf } from '../text.js';
import { cardScores, hasHands } from './card.js';
import { pointsProblem, scoreProblem } from './checks.js';
import { handProblem } from './hand.js';

function refuseAny(problems) {
  const problem = problems.find(Boolean);
  if (problem) throw new Refusal(problem);
}

/** Who a table's card is for: those who played it, or those seated there if it has no card yet. */
export function playersOnCard(round, table) {
  const source = cardOf(round, table) ?? tableOf(round, table);
  if (!source) throw new Refusal(`Round ${round.number} has no table ${table}.`);
  return source.playerIds;
}

/** Sets a table's card, or removes it when `card` is null. Every way of scoring ends here. */
export function putCard(event, number, table, card) {
  const round = seatedRound(event, number);
  const others = round.cards.filter((other) => other.table !== table);
  if (!card) return withRound(event, number, { cards: others });

  const expected = playersOnCard(round, table);
  const { playerIds } = card;
  if (playerIds.length !== expected.length || expected.some((id) => !playerIds.includes(id))) {
    throw new Refusal(`The players at table ${table} have changed, so these scores no longer fit.`);
  }
  refuseAny(cardScores(card, event.rules).map(scoreProblem));
  const cards = [...others, card].sort((first, second) => first.table - second.table);
  return withRound(beginPlay(event, number), number, { cards });
}

const newCard = (table, playerIds, fields) => ({
  table,
  playerIds,
  source: 'director',
  approvedAt: null,
  partial: false,
  ...fields,
});

/** `scores` is `[{ playerId, points, mahjonggs }]`. A card that is all blank is no card. */
export function saveTotals(event, number, table, scores, origin) {
  refuseAny(scores.map(scoreProblem));
  const playerIds = scores.map(({ playerId }) => playerId);
  const blank = scores.every(({ points }) => points === null);
  const card = blank ? null : newCard(table, playerIds, { ...origin, scores });
  return putCard(event, number, table, card);
}

export function saveHands(event, number, table, hands) {
  if (hands.length > LIMITS.handsPerCard) {
    throw new Refusal(`A table can have at most ${LIMITS.handsPerCard} hands in a round.`);
  }
  const playerIds = playersOnCard(seatedRound(event, number), table);
  refuseAny(hands.map((hand) => handProblem(hand, playerIds)));
  const card = hands.length === 0 ? null : newCard(table, playerIds, { hands });
  return putCard(event, number, table, card);
}

/** A table's scores in seat order, blank where it has no card. */
export function scoresAt(event, round, table) {
  const card = cardOf(round, table);
  const saved = card ? cardScores(card, event.rules) : [];
  return playersOnCard(round, table).map(
    (playerId) =>
      saved.find((score) => score.playerId === playerId) ?? {
        playerId,
        points: null,
        mahjonggs: 0,
      },
  );
}

/** The scores of a player's table once their own card is added to them. */
export function scoresWithPlayer(event, round, score) {
  const table = placeOf(round, score.playerId)?.table;
  if (!table) throw new Refusal(`That player isn’t at a table in round ${round.number}.`);
  const scores = scoresAt(event, round, table).map((other) =>
    other.playerId === score.playerId ? score : other,
  );
  return { table, scores };
}

/** One player's own card. Their table stays owed (`partial`) until all its cards are in. */
export function savePlayerScore(event, number, score) {
  const round = seatedRound(event, number);
  const { table, scores } = scoresWithPlayer(event, round, score);
  if (hasHands(cardOf(round, table))) {
    throw new Refusal(`Table ${table} was entered hand by hand. Open the table to change it.`);
  }
  const partial = scores.some(({ points }) => points === null);
  return saveTotals(event, number, table, scores, { partial });
}

export function adjustmentErrors({ points, reason }) {
  const tooLong = lengthOf(reason) > LIMITS.reasonLength;
  return {
    points: pointsProblem(points) ?? (points ? null : 'Enter the points.'),
    reason: tooLong ? `Use at most ${LIMITS.reasonLength} characters.` : !reason && 'Say why.',
  };
}

/** `adjustment` is `{ playerId, points, reason }`; a penalty has negative points. */
export function addAdjustment(event, number, adjustment) {
  refuseAny(Object.values(adjustmentErrors(adjustment)));
  const adjustments = [...seatedRound(event, number).adjustments, adjustment];
  return withRound(event, number, { adjustments });
}

export function removeAdjustment(event, number, adjustment) {
  const adjustments = seatedRound(event, number).adjustments.filter((each) => each !== adjustment);
  return withRound(event, number, { adjustments });
}

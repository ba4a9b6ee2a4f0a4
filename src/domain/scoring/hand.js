// What one hand is worth to each player at the table.
import { LIMITS } from '../limits.js';
import { fullRules } from './rules.js';

export const HAND_TYPES = {
  discard: 'Discard',
  selfPick: 'Self-pick',
  wallGame: 'Wall game',
  unfinished: 'Unfinished',
};

export const NO_WINNER_TYPES = ['wallGame', 'unfinished'];

export const isWin = ({ type }) => type === 'discard' || type === 'selfPick';

// Singles and Pairs can never hold a joker, so its card value already allows for that.
const earnsJokerless = (hand) => hand.jokerless && !hand.singlesAndPairs;

const throwerPenalty = (hand, rules) => rules.throwerByExposures[hand.exposures ?? 0];

function settlePayouts(points, hand, playerIds, rules) {
  const winnerIndex = playerIds.indexOf(hand.winnerId);
  const isSelfPick = hand.type === 'selfPick';
  const throwerIndex = isSelfPick ? -1 : playerIds.indexOf(hand.throwerId);
  const value = hand.value * (earnsJokerless(hand) ? rules.jokerlessTimes : 1);
  const basePayment = value * (isSelfPick ? rules.selfPickTimes : rules.othersTimes);
  for (let index = 0; index < points.length; index += 1) {
    if (index === winnerIndex) continue;
    const payment =
      index === throwerIndex
        ? value * rules.throwerTimes + throwerPenalty(hand, rules)
        : basePayment;
    points[index] -= payment;
    points[winnerIndex] += payment;
  }
}

function awardPoints(points, hand, playerIds, rules) {
  const winnerIndex = playerIds.indexOf(hand.winnerId);
  points[winnerIndex] += hand.value + (earnsJokerless(hand) ? rules.jokerlessBonus : 0);
  if (hand.type === 'selfPick') points[winnerIndex] += rules.selfPickBonus;
  else points[playerIds.indexOf(hand.throwerId)] -= throwerPenalty(hand, rules);
}

/** Adds one hand's result to `points`, an array parallel to `playerIds`. `rules` must be complete. */
export function addHandPoints(points, hand, playerIds, rules) {
  if (!isWin(hand)) {
    playerIds.forEach((id, index) => {
      if (!hand.deadIds?.includes(id)) points[index] += rules[hand.type];
    });
  } else if (rules.system === 'payouts') settlePayouts(points, hand, playerIds, rules);
  else awardPoints(points, hand, playerIds, rules);
}

/**
 * @example
 * scoreHand({ type: 'selfPick', winnerId: 'a', value: 25 }, ['a', 'b', 'c'], { system: 'payouts' })
 * // → { a: 100, b: -50, c: -50 }
 */
export function scoreHand(hand, playerIds, rules) {
  const points = playerIds.map(() => 0);
  addHandPoints(points, hand, playerIds, fullRules(rules));
  return Object.fromEntries(playerIds.map((id, index) => [id, points[index]]));
}

/** A whole hand from the answers given, without those that don't apply to its type. */
export function completeHand(answers) {
  const won = isWin(answers);
  const thrown = answers.type === 'discard';
  const singlesAndPairs = won && Boolean(answers.singlesAndPairs);
  return {
    type: answers.type,
    winnerId: won ? (answers.winnerId ?? null) : null,
    throwerId: thrown ? (answers.throwerId ?? null) : null,
    value: won ? (answers.value ?? 0) : 0,
    exposures: thrown && !singlesAndPairs ? (answers.exposures ?? 0) : 0,
    jokerless: won && !singlesAndPairs && Boolean(answers.jokerless),
    singlesAndPairs,
    deadIds: answers.deadIds ?? [],
  };
}

/** Why this hand can't have happened at this table, or null. */
export function handProblem(hand, playerIds) {
  if (hand.deadIds.some((id) => !playerIds.includes(id))) return 'A dead hand isn’t at this table.';
  if (!isWin(hand)) return Object.hasOwn(HAND_TYPES, hand.type) ? null : 'Choose how it ended.';
  if (!playerIds.includes(hand.winnerId)) return 'Choose the winner.';
  if (hand.deadIds.includes(hand.winnerId)) return 'A dead hand can’t win.';
  if (hand.type === 'discard') {
    if (!playerIds.includes(hand.throwerId)) return 'Choose who threw the winning tile.';
    if (hand.throwerId === hand.winnerId) return 'The winner can’t also be the thrower.';
    if (hand.deadIds.includes(hand.throwerId)) return 'A dead hand can’t throw a tile.';
  }
  if (![0, 1, 2, 3, 4].includes(hand.exposures)) return 'A hand has 0 to 4 exposures.';
  if (hand.singlesAndPairs && hand.exposures > 0) return 'Singles and Pairs has no exposures.';
  if (!Number.isInteger(hand.value) || hand.value < 1 || hand.value > LIMITS.cardValue) {
    return `Enter a card value from 1 to ${LIMITS.cardValue}.`;
  }
  return null;
}

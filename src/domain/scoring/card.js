// A card is one table's result for one round: typed totals, or hands from which totals follow.
import { cacheByIdentity } from '../cache.js';
import { addHandPoints, isWin } from './hand.js';
import { fullRules } from './rules.js';

export const hasHands = (card) => card?.hands?.length > 0;

export function sumHands(hands, playerIds, rules) {
  const completeRules = fullRules(rules);
  const points = playerIds.map(() => 0);
  const winCounts = [...points];
  for (const hand of hands) {
    addHandPoints(points, hand, playerIds, completeRules);
    if (isWin(hand)) winCounts[playerIds.indexOf(hand.winnerId)] += 1;
  }
  return playerIds.map((playerId, index) => ({
    playerId,
    points: points[index],
    mahjonggs: winCounts[index],
  }));
}

const handScoresUnder = cacheByIdentity((rules) =>
  cacheByIdentity((card) => sumHands(card.hands, card.playerIds, rules)),
);

/** `[{ playerId, points, mahjonggs }]` in seat order. Points are null where the seat is blank. */
export const cardScores = (card, rules) =>
  hasHands(card) ? handScoresUnder(rules)(card) : (card.scores ?? []);

const enteredScoresUnder = cacheByIdentity((rules) =>
  cacheByIdentity((cards) => {
    const byPlayer = new Map();
    for (const card of cards) {
      for (const score of cardScores(card, rules)) {
        if (score.points !== null) byPlayer.set(score.playerId, score);
      }
    }
    return byPlayer;
  }),
);

/** The round's entered scores, as a Map by player id. Blanks aren't in it. */
export const enteredScores = (round, rules) => enteredScoresUnder(rules)(round.cards);

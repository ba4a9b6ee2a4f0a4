// A card is one table's result for one round: typed totals, or hands from which totals follow.
import { cacheByIdentity } from '../cache.js';
import { isWin, scoreHand } from './hand.js';

export const hasHands = (card) => card?.hands?.length > 0;

export function scoresFromHands(hands, playerIds, rules) {
  const scores = playerIds.map((playerId) => ({ playerId, points: 0, mahjonggs: 0 }));
  for (const hand of hands) {
    const points = scoreHand(hand, playerIds, rules);
    for (const score of scores) {
      score.points += points[score.playerId];
      if (hand.winnerId === score.playerId && isWin(hand)) score.mahjonggs += 1;
    }
  }
  return scores;
}

const handScoresUnder = cacheByIdentity((rules) =>
  cacheByIdentity((card) => scoresFromHands(card.hands, card.playerIds, rules)),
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

// The podium, and side prizes, each only where the scores entered can support it. Fill-ins win none.
import { displayName, playerOf } from '../event/players.js';
import { enteredScores, hasHands } from '../scoring/card.js';
import { isWin, scoreHand } from '../scoring/hand.js';
import { countOf } from '../text.js';
import { eventStandings } from './event.js';

const MAX_NAMES_PER_STEP = 4;

const winningHands = (event) =>
  event.rounds
    .flatMap((round) => round.cards.filter(hasHands))
    .flatMap((card) =>
      card.hands.filter(isWin).map((hand) => ({
        playerId: hand.winnerId,
        points: scoreHand(hand, card.playerIds, event.rules)[hand.winnerId],
      })),
    );

/** `[{ title, playerIds, figure }]`, where everyone level at the top shares the prize. */
export function sidePrizes(event) {
  function prize(title, entries, measure, unit) {
    const eligible = entries.filter(({ playerId }) => !playerOf(event, playerId).fillIn);
    const best = eligible.reduce((most, entry) => Math.max(most, entry[measure]), 0);
    const winners = eligible.filter((entry) => entry[measure] === best);
    const playerIds = [...new Set(winners.map(({ playerId }) => playerId))];
    return best > 0 && { title, playerIds, figure: countOf(best, unit) };
  }

  const highScore = (round) => {
    const scores = [...enteredScores(round, event.rules).values()];
    return prize(`Round ${round.number} high score`, scores, 'points', 'point');
  };

  return [
    prize('Most mah-jonggs', eventStandings(event), 'mahjonggs', 'mah-jongg'),
    prize('Biggest hand', winningHands(event), 'points', 'point'),
    ...event.rounds.map(highScore),
  ].filter(Boolean);
}

/** `[{ rank, tied, total, names }]`, left to right as a podium stands: second, first, third. */
export function getPodiumSteps(event) {
  return [2, 1, 3].flatMap((rank) => {
    const rows = eventStandings(event).filter((row) => row.rank === rank);
    const names = rows.map(({ playerId }) => displayName(event, playerId));
    if (names.length > MAX_NAMES_PER_STEP) {
      names.splice(
        MAX_NAMES_PER_STEP - 1,
        Infinity,
        `and ${names.length - MAX_NAMES_PER_STEP + 1} more`,
      );
    }
    return rows.slice(0, 1).map(({ tied, total }) => ({ rank, tied, total, names }));
  });
}

// Likely-looking play for the practice event, scored by the event's own rules.
import { shuffled } from '../random.js';
import { sumHands } from '../scoring/card.js';
import { saveHands, saveTotals } from '../scoring/entry.js';
import { completeHand } from '../scoring/hand.js';
import { roundOf } from './rounds.js';
import { tablesOf } from './tables.js';

const TYPES = ['discard', 'discard', 'discard', 'selfPick', 'selfPick', 'wallGame'];
const VALUES = [25, 25, 25, 25, 30, 30, 35, 40, 45];

function madeUpHand(playerIds, random) {
  const pick = (options) => options[Math.floor(random() * options.length)];
  const [winnerId, throwerId] = shuffled(playerIds, random);
  return completeHand({
    type: pick(TYPES),
    winnerId,
    throwerId,
    value: pick(VALUES),
    exposures: pick([0, 1, 2, 3]),
    jokerless: random() < 0.1,
  });
}

/** Enters a card for each table of a seated round, but for the table numbers in `except`. */
export function withMadeUpScores(event, number, random, except = []) {
  return tablesOf(roundOf(event, number))
    .filter(({ table }) => !except.includes(table))
    .reduce((scored, { table, playerIds }) => {
      const hands = Array.from({ length: event.gamesPerRound }, () =>
        madeUpHand(playerIds, random),
      );
      return event.scoreMode === 'hands'
        ? saveHands(scored, number, table, hands)
        : saveTotals(scored, number, table, sumHands(hands, playerIds, event.rules));
    }, event);
}

// An event's History: what changed and when, with each changed card's old and new figures.
import { cardOf } from './tables.js';

// History is kept in pages so that a save rewrites only the last of them.
const PAGE_LENGTH = 40;

/** `[{ round, table, before, after }]`, where a card that isn't there is null. */
export function changedCards(before, after) {
  return after.rounds.flatMap((round, index) => {
    const earlier = before.rounds[index];
    if (!earlier || earlier.cards === round.cards) return [];
    const tables = new Set([...earlier.cards, ...round.cards].map(({ table }) => table));
    return [...tables]
      .map((table) => ({
        round: round.number,
        table,
        before: cardOf(earlier, table) ?? null,
        after: cardOf(round, table) ?? null,
      }))
      .filter((change) => change.before !== change.after);
  });
}

export function withEntry(pages, entry) {
  const last = pages.at(-1);
  if (!last || last.length >= PAGE_LENGTH) return [...pages, [entry]];
  return [...pages.slice(0, -1), [...last, entry]];
}

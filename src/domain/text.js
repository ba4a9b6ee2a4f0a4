// How names, counts and points are worded, so that screens, paper and the live page agree.

export const BLANK = '–';

const collator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

export const compareNames = collator.compare;

/** Trims a typed line and closes up runs of spaces, tabs and line breaks. */
export const tidy = (text) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** The form in which names are matched: "José  O’Hara" → "jose o'hara". */
export const searchKey = (text) =>
  tidy(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

/** Length in code points, so that an emoji or a rare ideograph counts once. */
export const lengthOf = (text) => [...text].length;

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** countOf(1, 'table') → "1 table"; countOf(2, 'person', 'people') → "2 people". */
export const countOf = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** listOf([2, 5, 7]) → "2, 5 and 7". Past `most` items it ends "and 4 more". */
export function listOf(items, most = Infinity) {
  const shown =
    items.length > most ? [...items.slice(0, most), `${items.length - most} more`] : items;
  return shown.length < 2 ? shown.join('') : `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}`;
}

/** A blank is a dash, never 0. Negatives take a true minus sign, which is easier to see. */
export const formatPoints = (points) =>
  points === null || points === undefined ? BLANK : String(points).replace('-', '−');

export const signed = (points) => (points > 0 ? `+${points}` : formatPoints(points));

export const formatRank = ({ rank, tied }) => (rank === null ? BLANK : `${tied ? 'T' : ''}${rank}`);

// Reads a roster as directors bring it: typed, copied from an email, or exported from elsewhere.
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { requireAtMost } from './damage.js';
import { listEntries } from './roster/list.js';
import { splitRoster } from './roster/split.js';
import { tableEntries } from './roster/table.js';
import { requireTextWithin } from './size.js';

// Well past any sheet's empty slots and notes, so that a huge file is refused before it is studied.
const MOST_LINES = LIMITS.players * 5;

const isAnotherFormat = (text) =>
  text.includes('\0') ||
  /^(?:%PDF|\{\\rtf|\[?\s*\{\s*"|<[!?a-z][^@>]*>)/i.test(text.slice(0, 500).trim());

/**
 * `players` is `[{ name, clubId }]`. For the preview, `entries` also has the lines `leftOut`, and a
 * roster in columns has `table: { columns, choices, unclear, unusedLines }`. Pass `columns` back,
 * changed, to read it another way.
 */
export function readRoster(text, columns) {
  requireTextWithin(text, LIMITS.rosterBytes, 'roster');
  if (isAnotherFormat(text)) {
    throw new Refusal(
      'This kind of file can’t be read. Save it as Excel (.xlsx) or “CSV UTF-8”, or paste the names.',
    );
  }
  const { rows, lines } = splitRoster(text);
  const { length } = rows ?? lines;
  if (length > MOST_LINES) requireAtMost(length, LIMITS.players, 'line', 'This list');

  const { entries, table = null } = rows
    ? tableEntries(rows, columns)
    : { entries: listEntries(lines) };
  const players = entries
    .filter(({ leftOut }) => !leftOut)
    .map(({ name, clubId }) => ({ name, clubId }));
  requireAtMost(players.length, LIMITS.players, 'player', 'This list');
  return { players, entries, table };
}

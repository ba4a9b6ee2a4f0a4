// Cutting pasted or loaded text into rows of cells.
import Papa from 'papaparse';
import { tidyCell } from './cells.js';
import { findHeader, filledCount } from './columns.js';

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 40;

function parse(text, delimiter, preview = 0) {
  const options = { delimiter, newline: '\n', skipEmptyLines: 'greedy' };
  const { data, errors } = Papa.parse(text, { ...options, preview });
  // A stray quotation mark would swallow every name after it, so then each line is read alone.
  const rows =
    errors.length === 0
      ? data
      : text.split('\n', preview || undefined).flatMap((line) => {
          const alone = Papa.parse(line, options);
          return alone.errors.length === 0 ? alone.data : [line.split(delimiter)];
        });
  return rows.map((cells) => cells.map(tidyCell)).filter((cells) => filledCount(cells) > 0);
}

// People type "Adler, Ruth" and "Ruth; Mei" with a space, where programs write none.
function looksTyped(text, delimiter) {
  const [, ...pieces] = text.slice(0, 5000).split(delimiter);
  const spaced = pieces.filter((piece) => piece.startsWith(' '));
  return ',;'.includes(delimiter) && spaced.length * 2 > pieces.length;
}

function delimiterOf(text) {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = parse(text, delimiter, SAMPLE_ROWS);
    const split = rows.filter((cells) => cells.length > 1).length;
    const headings = rows[findHeader(rows)]?.length ?? 0;
    return {
      delimiter,
      headings,
      regular: split * 2 > rows.length && !looksTyped(text, delimiter),
    };
  });
  const [widest] = [...candidates].sort((first, second) => second.headings - first.headings);
  return (widest.headings > 1 ? widest : candidates.find(({ regular }) => regular))?.delimiter;
}

/** `{ rows }` for text in columns, or `{ lines }` for a list. Neither has empty entries. */
export function splitRoster(given) {
  const text = given
    .replace(/^\uFEFF?(?:sep=.(?=[\r\n]))?/i, '')
    .replace(/[\r\n\v\f\u0085\u2028\u2029]+/g, '\n');
  const delimiter = delimiterOf(text);
  if (delimiter) return { rows: parse(text, delimiter) };
  const unquoted = (line) =>
    /^"(?:[^"]|""){0,300}"$/.test(line) ? parse(line, ',')[0]?.[0] : line;
  return { lines: text.split('\n').map(tidyCell).map(unquoted).filter(Boolean) };
}

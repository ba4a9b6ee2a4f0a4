// Working out which columns of a table hold the players.
import { bareName, hasLetter, isCode, isOneWord } from './cells.js';
import { readHeading } from './headings.js';

const HEADER_DEPTH = 25;
const SAMPLE_ROWS = 200;
const MOST_COLUMNS = 100;

/** As the `name` column: every cell is a player, as in a list of tables. */
export const EVERY_COLUMN = 'all';

export const filledCount = (cells) => cells.filter(Boolean).length;

const headingsOf = (cells) =>
  cells.slice(0, MOST_COLUMNS).flatMap((cell, column) => {
    const heading = readHeading(cell);
    return heading ? [{ ...heading, column }] : [];
  });

const namesSomeone = ({ role }) => role !== 'clubId';

/** The index of the row of headings, or −1. A title such as "Players" gives way to a fuller row. */
export function findHeader(rows) {
  const candidates = rows
    .slice(0, HEADER_DEPTH)
    .filter((cells) => headingsOf(cells).some(namesSomeone));
  const isTitle = (cells) =>
    filledCount(cells) === 1 ||
    (filledCount(cells) === 2 &&
      /^[^:]+:$/.test(cells.find(Boolean)) &&
      !cells.findLast(Boolean).endsWith(':'));
  return rows.indexOf(candidates.find((cells) => !isTitle(cells)) ?? candidates[0]);
}

const valuesIn = (rows, column) =>
  rows
    .slice(0, SAMPLE_ROWS)
    .map((cells) => cells[column])
    .filter(Boolean);

const mostly = (values, holds) => values.filter(holds).length * 2 > values.length;

const countsRows = (values) => values.every((value, index) => value === String(index + 1));

const isAnswer = (value) => /^(?:yes|no|y|n|x|true|false|paid|unpaid)$/i.test(value);

export const couldBeName = (value) =>
  hasLetter(bareName(value)) && !isCode(value) && !isAnswer(value);

/** The columns that hold anything: `[{ column, heading, example }]`. */
export function usedColumns(header, rows) {
  const width = rows.slice(0, SAMPLE_ROWS).reduce((most, cells) => Math.max(most, cells.length), 0);
  return Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, column) => ({
    column,
    heading: header?.[column] || `Column ${column + 1}`,
    example: valuesIn(rows, column)[0],
  })).filter(({ example }) => example);
}

function columnsByHeading(header, rows) {
  const headings = headingsOf(header)
    .filter(({ column }) => valuesIn(rows, column).some((value) => !isAnswer(value)))
    .sort((first, second) => second.strength - first.strength);
  const [name, given, surname, id] = ['name', 'given', 'surname', 'clubId'].map((wanted) =>
    headings.find(({ role }) => role === wanted),
  );
  const strengthOf = (heading) => heading?.strength ?? 0;
  const isWhole = name && !mostly(valuesIn(rows, name.column), isOneWord);
  const pair = Math.min(strengthOf(given), strengthOf(surname));
  // Beside "Surname" alone, a column of single words headed "Name" holds given names.
  const besideSurname = surname && !given && !isWhole;
  const whole = name && strengthOf(name) >= pair && !besideSurname && (isWhole || !pair);
  const chosen = (whole ? [name] : [given ?? name, surname]).filter(Boolean);
  if (chosen.length === 0) return null;

  const [first, second] = chosen;
  const rivals = headings.filter(
    ({ role, strength }) => role === first.role && strength === first.strength,
  );
  const isRowNumber = id?.strength === 1 && countsRows(valuesIn(rows, id.column));
  return {
    columns: {
      name: first.column,
      surname: second?.column ?? null,
      clubId: id && !isRowNumber ? id.column : null,
    },
    unclear: rivals.length > 1 || first.strength === 1,
  };
}

function columnsByContent(rows) {
  const used = usedColumns(null, rows).map(({ column }) => ({
    column,
    values: valuesIn(rows, column),
  }));
  const varies = ({ values }) => values.length < 3 || new Set(values).size > 1;
  const named = used.filter((each) => varies(each) && mostly(each.values, couldBeName));
  const whole = named.filter(({ values }) => !mostly(values.map(bareName), isOneWord));
  const [first = used[0], second] = named;
  const unclear = used.filter(({ values }) => !countsRows(values)).length > 1;
  if (
    whole.length === named.length &&
    (whole.length > 2 || (whole.length === 2 && rows.length === 1))
  ) {
    return { columns: { name: EVERY_COLUMN, surname: null, clubId: null }, unclear };
  }
  const inTwo =
    second &&
    !whole.includes(first) &&
    !whole.includes(second) &&
    second.values.length * 2 > rows.length;
  const name = (inTwo ? first : (whole[0] ?? first)).column;
  const code = used.find(
    ({ column, values }) =>
      column !== name &&
      values.every(isCode) &&
      new Set(values).size === values.length &&
      !countsRows(values),
  );
  return {
    columns: { name, surname: inTwo ? second.column : null, clubId: code?.column ?? null },
    unclear,
  };
}

/** `{ columns: { name, surname, clubId }, unclear }`, where `unclear` asks the director to look. */
export const guessColumns = (header, rows) =>
  (header && columnsByHeading(header, rows)) ?? columnsByContent(rows);

// The measures of a sheet of paper. Every length under src/print is in millimetres.

const PAPERS = { letter: [215.9, 279.4], a4: [210, 297] };

/** Wider than the edge that a home printer can't reach. */
export const MARGIN = 12;

export const FOOTER = 5;

/** A row to write in: 10 mm clear of its rules. */
export const WRITING_ROW = 10.5;

/** Body type: a little over 11 points, and 16 in large print. */
const BODY_TYPE = { usual: 4, large: 5.65 };

/** `width` and `height` are what is left for content, and `em` is the size of body type. */
export function sheetOf({ paper, largePrint }, landscape = false) {
  const [short, long] = PAPERS[paper];
  const size = landscape ? { width: long, height: short } : { width: short, height: long };
  return {
    size,
    width: size.width - 2 * MARGIN,
    height: size.height - 2 * MARGIN - FOOTER,
    em: largePrint ? BODY_TYPE.large : BODY_TYPE.usual,
  };
}

export const numbersTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

export const inGroupsOf = (size, items) =>
  numbersTo(Math.ceil(items.length / size)).map((group) =>
    items.slice((group - 1) * size, group * size),
  );

/** The fewest groups of at most `most`, near equal in size: 12 by at most 10 is 6 and 6. */
export const inEvenGroups = (most, items) =>
  items.length === 0
    ? [[]]
    : inGroupsOf(Math.ceil(items.length / Math.ceil(items.length / most)), items);

// Arithmetic shared by event and season standings. Figures are whole hundredths, so ties are exact.

export const toHundredths = (points) => Math.round(points * 100);

/** The mean as a whole number, halves away from zero. */
export const roundedMean = (sum, count) =>
  Math.sign(sum) * Math.floor((Math.abs(sum) * 2 + count) / (count * 2)) + 0;

/** Sorts rows and numbers them 1, T2, T2, 4. Rows that compare equal keep their order. */
export function assignRanks(rows, compare) {
  rows.sort(compare);
  rows.forEach((row, index) => {
    const above = rows[index - 1];
    const level = index > 0 && compare(above, row) === 0;
    row.rank = level ? above.rank : index + 1;
    row.tied = level;
    if (level) above.tied = true;
  });
  return rows;
}

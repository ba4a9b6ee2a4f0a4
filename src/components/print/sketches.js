// Thumbnail SVG paths per document kind, on an 85 × 110 page. Keys match STROKE_STYLES in
// Thumbnail.js.

const repeatPath = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const drawLine = (x, y, length) => `M${x} ${y}h${length}`;

const drawBox = (x, y, width, height, r = 0) =>
  `M${x + r} ${y}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - 2 * r}q0 ${r} ${-r} ${r}` +
  `h${2 * r - width}q${-r} 0 ${-r} ${-r}v${2 * r - height}q0 ${-r} ${r} ${-r}z`;

const drawRules = (x, y, width, rows, step) =>
  repeatPath(rows, (row) => drawLine(x, y + row * step, width));

const LINE_WIDTH_RATIOS = [1, 0.7, 0.88, 0.6, 0.8];

const drawTextLines = (x, y, width, rows, step) =>
  repeatPath(rows, (row) =>
    drawLine(x, y + row * step, width * LINE_WIDTH_RATIOS[row % LINE_WIDTH_RATIOS.length]),
  );

const drawTable = (x, y, width, rows, step, dividers) =>
  drawBox(x, y, width, rows * step) +
  drawRules(x, y, width, rows, step) +
  dividers.map((at) => `M${x + at} ${y}v${rows * step}`).join('');

const drawTwoColumns = (rows, [columnStep, rowStep], draw) =>
  repeatPath(2 * rows, (index) => draw((index % 2) * columnStep, Math.floor(index / 2) * rowStep));

const HEADING = drawLine(9, 12, 30);

const LIST = drawRules(8, 21, 69, 10, 9);

const drawCheckboxes = (rows) => repeatPath(rows, (row) => drawBox(9, 23.2 + row * 9, 4.6, 4.6, 1));

const QR_ROWS =
  '111010111 101001101 111010111 000110000 101101011 000010110 111011001 101001110 111010101'.split(
    ' ',
  );

export const SKETCHES = {
  checkInSheet: {
    rules: LIST + drawCheckboxes(9),
    titles: HEADING,
    words: drawTextLines(19, 25.5, 30, 9, 9) + drawRules(64, 25.5, 3, 9, 9),
    green: repeatPath(3, (row) => `M9.5 ${25 + row * 18}l2 2l4 -5`),
  },
  playerSlips: {
    rules: drawTwoColumns(3, [39, 34], (x, y) => drawTable(8 + x, 16 + y, 30, 4, 4.5, [6, 13])),
    cuts: `M42.5 4v102${drawRules(4, 38, 77, 2, 34)}`,
    titles: drawTwoColumns(3, [39, 34], (x, y) => drawLine(9 + x, 11 + y, 17)),
  },
  tableTents: {
    rules: repeatPath(
      4,
      (seat) => drawBox(14 + seat * 17, 97, 6, 7, 1.5) + drawBox(14 + seat * 17, 6, 6, 7, 1.5),
    ),
    cuts: drawLine(2, 55, 81),
    solid:
      'M43 63h8v18h4v6h-4v6h-7v-6h-14v-6zM44 72l-7 9h7zM42 47h-8v-18h-4v-6h4v-6h7v6h14v6zM41 38l7 -9h-7z',
  },
  rulesSheet: {
    rules: drawRules(8, 21, 69, 3, 28),
    titles: HEADING,
    words: repeatPath(
      3,
      (part) =>
        drawTextLines(9, 27 + part * 28, 13, 3, 7) + drawTextLines(30, 27 + part * 28, 46, 3, 7),
    ),
  },
  seatingChart: {
    rules: drawTwoColumns(3, [36, 28], (x, y) => drawBox(8 + x, 21 + y, 33, 25, 4)),
    titles: HEADING + drawTwoColumns(3, [36, 28], (x, y) => drawLine(13 + x, 26 + y, 9)),
    words: drawTwoColumns(3, [36, 28], (x, y) => drawTextLines(12.5 + x, 31 + y, 22, 4, 3.7)),
    cuts: drawBox(58, 7.5, 19, 9, 2.5),
  },
  scoreCards: {
    rules: repeatPath(2, (card) =>
      drawTable(8, 19 + card * 52, 69, 4, 6.5, [6, 27, 35, 43, 51, 60]),
    ),
    cuts: drawLine(2, 55, 81) + repeatPath(2, (card) => drawBox(58, 7 + card * 52, 19, 9, 2.5)),
    titles: drawRules(9, 12, 22, 2, 52),
    words: repeatPath(2, (card) => drawTextLines(17.5, 22.3 + card * 52, 14, 4, 6.5)),
  },
  penChanges: {
    rules: drawRules(8, 21, 69, 6, 9) + drawCheckboxes(5),
    titles: HEADING,
    words: drawTextLines(19, 25.5, 24, 5, 9),
    green: repeatPath(5, (row) => `M56 ${26.5 + row * 9}q2 -4 4 -1t4 -.5t4 0t6 -.5`),
  },
  livePoster: {
    titles: drawLine(22, 17, 41) + drawLine(27, 24, 31),
    cuts: drawBox(22, 86, 41, 12, 3),
    solid: repeatPath(81, (index) => {
      const [x, y] = [index % 9, Math.floor(index / 9)];
      return QR_ROWS[y][x] === '1' ? drawBox(20 + x * 5, 33 + y * 5, 5, 5) : '';
    }),
  },
  standings: {
    rules: LIST,
    titles: HEADING + drawRules(10, 25.5, 1, 9, 9) + drawRules(70, 25.5, 5, 9, 9),
    words:
      drawTextLines(17, 25.5, 24, 9, 9) +
      repeatPath(2, (round) => drawRules(50 + round * 9, 25.5, 4, 9, 9)),
    cuts: drawBox(58, 7.5, 19, 9, 2.5),
  },
  certificates: {
    landscape: true,
    rules: drawBox(8, 8, 94, 69, 3) + drawLine(38, 69, 34),
    green:
      drawBox(5, 5, 100, 75, 5) +
      'M55 14l2.5 6.5l6.5 2.5l-6.5 2.5l-2.5 6.5l-2.5 -6.5l-6.5 -2.5l6.5 -2.5z' +
      drawLine(44, 38, 22),
    solid: drawBox(29, 44, 52, 6, 3),
    words: drawLine(37, 56, 36),
  },
};

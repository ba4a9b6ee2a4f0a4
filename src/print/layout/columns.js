// Columns that several lists share.
import { formatRank } from '../../domain/text.js';
import { fit } from './fit.js';
import { html } from './html.js';
import { TICK_BOX } from './parts.js';

export const rankColumn = (em) => ({
  label: 'Rank',
  width: 3 * em,
  look: 'heavy',
  cell: formatRank,
});

export const numberColumn = (em) => ({
  label: 'No.',
  width: 2.5 * em,
  look: 'centre quiet',
  size: 0.88,
  cell: ({ number }) => number,
});

export const tickColumn = (label, width) => ({
  label,
  width,
  look: 'centre',
  cell: () => TICK_BOX,
});

/** A row's `name`, followed by `noteOf(row)` where it has one. */
export const nameColumn = (noteOf) => ({
  label: 'Player',
  look: 'strong',
  cell(row, box, size) {
    const note = noteOf?.(row);
    if (!note) return row.name;
    const marked = html`<bdi>${row.name}</bdi> <small class="light">· ${note}</small>`;
    return fit(`${row.name} · ${note}`, box, size, { marked });
  },
});

/** The `main` figure is the one that ranks. */
export const figureColumn = (label, width, cell, main = false) => ({
  label,
  width,
  cell,
  look: main ? 'right heavy' : 'right',
  size: main ? 1.05 : 0.9,
});

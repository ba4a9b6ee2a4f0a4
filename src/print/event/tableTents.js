import { placeOf, SEATS, tableOf } from '../../domain/event/tables.js';
import { fit } from '../layout/fit.js';
import { html, mm } from '../layout/html.js';
import { qrCode, seatTile, WRITING_LINE } from '../layout/parts.js';
import { MARGIN, sheetOf } from '../layout/sheet.js';
import { getTableNumbers } from './plan.js';

/** Returns `[{ seat, to }]` if every round moves each seat to the same table, otherwise `[]`. */
function getConstantMoves(event, table) {
  if (event.rotation !== 'fixed') return [];
  const moves = new Map();
  for (const [index, following] of event.rounds.slice(1).entries()) {
    for (const { seat, playerId } of tableOf(event.rounds[index], table)?.seats ?? []) {
      const next = placeOf(following, playerId);
      if (next?.seat !== seat || (moves.get(seat) ?? next.table) !== next.table) return [];
      moves.set(seat, next.table);
    }
  }
  return SEATS.filter((seat) => moves.has(seat)).map((seat) => ({ seat, to: moves.get(seat) }));
}

export function layOutTableTents(event, options) {
  const sheet = sheetOf(options);
  const { live } = options;
  const link =
    live &&
    html`<aside class="stack">
      ${qrCode(live.url, 36)}
      <b>Live scores</b>
      <p>Event code <b>${live.code}</b></p>
    </aside>`;

  function renderTent(table) {
    const renderMove = ({ seat, to }) =>
      html`<p>${seatTile(event, seat)} ${to === table ? 'stays here' : `to table ${to}`}</p>`;
    const moves = getConstantMoves(event, table);
    const face = html`<div class="row">
        <div class="stack">
          <p class="spaced">Table</p>
          <b class="figure ${live && table > 99 && 'long'}">${table ?? WRITING_LINE}</b>
        </div>
        ${link}
      </div>
      ${moves.length > 0 && html`<div class="moves strong">${moves.map(renderMove)}</div>`}
      ${fit(event.name, { width: sheet.width, height: 8 }, 1.15 * sheet.em)}`;
    return html`<div class="tent stack far">${face}</div>
      <div class="tent stack near">${face}</div>`;
  }

  const tables = [...new Set(event.rounds.flatMap((round) => getTableNumbers(event, round)))];
  tables.sort((first, second) => first - second);
  const pages = (tables.length > 0 ? tables : [null]).map((table) => ({
    draw: () => renderTent(table),
  }));
  return { title: 'Table tents', sheet, styles, pages };
}

const styles = html`<style>
  .tent {
    position: absolute;
    left: 0;
    width: 100%;
    height: 50%;
    padding: 6mm ${mm(MARGIN)} ${mm(MARGIN)};
    gap: 4.5mm;
  }
  .tent.far {
    top: 0;
    transform: rotate(180deg);
  }
  .tent.near {
    top: 50%;
    border-top: 0.3mm dashed #666;
  }
  .tent .row {
    display: flex;
    align-items: center;
    gap: 14mm;
  }
  .tent .spaced {
    font-size: 9mm;
  }
  .tent .figure {
    font-size: 88mm;
    line-height: 76mm;
    white-space: nowrap;
  }
  .tent .long {
    font-size: 64mm;
  }
  .tent .line {
    width: 70mm;
  }
  .tent aside {
    font-size: 4.6mm;
    white-space: nowrap;
  }
  .tent aside svg {
    margin-bottom: 4mm;
  }
  .tent .moves {
    display: flex;
    justify-content: space-evenly;
    width: 100%;
    font-size: 5.2mm;
    white-space: nowrap;
  }
  .tent .tile {
    margin-right: 0.8mm;
  }
</style>`;

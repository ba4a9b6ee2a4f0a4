// Pieces that several documents share.
import { create as createQr } from 'qrcode';
import { formatDay } from '../../domain/dates.js';
import { seatName } from '../../domain/event/tables.js';
import { fit } from './fit.js';
import { html, mm } from './html.js';

export const dotted = (...phrases) => phrases.filter(Boolean).join(' · ');

export const eventCaption = (event) => dotted(event.name, formatDay(event.date));

export const seatLetter = (event, seat) => seatName(event, seat)[0];

export const seatTile = (event, seat) => html`<b class="tile">${seatLetter(event, seat)}</b>`;

export const TICK_BOX = html`<i class="tick"></i>`;

export const WRITING_LINE = html`<i class="line"></i>`;

export const NAME_LINE = html`<span class="named">Name ${WRITING_LINE}</span>`;

export const mastheadHeight = (em) => 3.2 * em + 5;

/** A caption over a title, with a dashed stamp beside them. */
export function masthead({ caption, title, stamp }, { width, em }) {
  const box = (height) => ({ width: width - (stamp ? 11.5 * em : 0), height });
  const heading = typeof title === 'string' ? fit(title, box(2 * em), 1.65 * em) : title;
  return html`<header style="height:${mm(mastheadHeight(em))}">
    <div>
      ${caption && fit(caption, box(1.2 * em), 0.9 * em, { look: 'strong' })}
      <div class="title">${heading}</div>
    </div>
    ${stamp && html`<b class="stamp">${stamp}</b>`}
  </header>`;
}

/** The wind rose from the app's mark, with East in red. */
export function rose(size) {
  const point = (turn) => {
    const [shade, light] = turn === 90 ? ['#D92D20', '#F97066'] : ['#05603A', '#00BF63'];
    return html`<g transform="rotate(${turn})">
      <path d="M0 0L-9 -9L0 -34Z" fill="${shade}" />
      <path d="M0 0L9 -9L0 -34Z" fill="${light}" />
    </g>`;
  };
  return html`<svg viewBox="-34 -34 68 68" width="${mm(size)}" height="${mm(size)}">
    <circle r="21" fill="none" stroke="#05603A" stroke-width="2" />
    ${[0, 90, 180, 270].map(point)}
  </svg>`;
}

export function qrCode(url, size) {
  const { size: side, data } = createQr(url).modules;
  const squares = [...data].map(
    (dark, index) => dark === 1 && `M${index % side} ${Math.floor(index / side)}h1v1h-1z`,
  );
  return html`<svg viewBox="0 0 ${side} ${side}" width="${mm(size)}" height="${mm(size)}">
    <title>${url}</title>
    <path d="${squares}" shape-rendering="crispEdges" />
  </svg>`;
}

// The certificate, for events and seasons alike.
import { fit } from './fit.js';
import { html } from './html.js';
import { rose, WRITING_LINE } from './parts.js';
import { sheetOf } from './sheet.js';

const ORDINALS = 'First Second Third Fourth Fifth Sixth Seventh Eighth Ninth Tenth'.split(' ');

function ordinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  const ending = (!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th';
  return ORDINALS[number - 1] ?? `${number}${ending}`;
}

/** "First place", or "Tied for third place". */
export const placeTitle = ({ rank, tied }) =>
  tied ? `Tied for ${ordinal(rank).toLowerCase()} place` : `${ordinal(rank)} place`;

/** A page for each of `awards`, `[{ title, name, detail }]`. With none, one to fill in by hand. */
export function certificatesFor(awards, { occasion, role }, options) {
  const sheet = sheetOf(options, true);
  const { clubName, directorName } = options;
  const small = 0.5 * sheet.em + 3;
  const line = (text, height, size, look) =>
    text && fit(text, { width: sheet.width - 44, height }, size, { look });

  const draw = ({ title, name, detail }) =>
    html`<div class="frame">
      <div class="certificate stack">
        ${rose(30)} ${line(clubName, 8, small, 'club strong')}
        <p class="award spaced">${title}</p>
        <div class="winner serif stack">${name ? line(name, 32, 22) : WRITING_LINE}</div>
        ${line(occasion, 15, 9, 'serif')} ${line(detail, 8, small, 'detail quiet')}
        <div class="signature">
          ${directorName && fit(directorName, { width: 84, height: 8 }, small, { look: 'strong' })}
          ${role}
        </div>
      </div>
    </div>`;

  const shown = awards.length > 0 ? awards : [{ title: 'Awarded to' }];
  const pages = shown.map((award) => ({ draw: () => draw(award) }));
  return { title: 'Certificates', sheet, styles, pages };
}

const styles = html`<style>
  .frame {
    height: 100%;
    padding: 2.4mm;
    border: 1.1mm solid #05603a;
    border-radius: 9mm;
  }
  .certificate {
    height: 100%;
    border: 0.3mm solid #05603a;
    border-radius: 6mm;
  }
  .serif {
    font-family: Fraunces, Georgia, serif;
    font-weight: 600;
  }
  .club {
    margin-top: 3mm;
  }
  .award {
    margin-top: 8mm;
    font-size: 6.4mm;
    color: #05603a;
  }
  .winner {
    height: 38mm;
  }
  .winner .line {
    width: 170mm;
    margin-top: 20mm;
  }
  .detail {
    margin-top: 3mm;
  }
  .signature {
    width: 86mm;
    margin-top: 21mm;
    padding-top: 2mm;
    border-top: 0.3mm solid;
  }
</style>`;

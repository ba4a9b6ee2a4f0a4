import { fit } from '../layout/fit.js';
import { html } from '../layout/html.js';
import { noticePage } from '../layout/pages.js';
import { eventCaption, qrCode, rose } from '../layout/parts.js';
import { sheetOf } from '../layout/sheet.js';

export function layOutLivePoster(event, { live, ...options }) {
  const sheet = sheetOf(options);
  const title = 'Live link poster';
  if (!live) {
    const text = 'The live link is off. Switch it on in Live share, then print this again.';
    return {
      title,
      sheet,
      pages: [noticePage(sheet, { caption: eventCaption(event), title }, text)],
    };
  }
  const box = { width: sheet.width - 20, height: 14 };
  const renderPoster = () =>
    html`<div class="poster stack">
      ${rose(20)} ${fit(event.name, box, 7.5, { look: 'strong' })}
      <h1>Follow the day on your phone</h1>
      <p>
        Point your camera at the square to see your table, the clock and the standings. There is
        nothing to install.
      </p>
      <figure>${qrCode(live.url, 88)}</figure>
      <b class="stamp">Event code ${live.code}</b>
      ${fit(live.url, box, sheet.em, { look: 'quiet' })}
    </div>`;
  return { title, sheet, styles, pages: [{ draw: renderPoster }] };
}

const styles = html`<style>
  .poster {
    height: 100%;
    padding: 0 10mm;
    gap: 5mm;
    font-size: 5.8mm;
  }
  .poster h1 {
    max-width: 130mm;
    font-size: 16mm;
    font-weight: 800;
    line-height: 1.05;
  }
  .poster figure {
    margin: 6mm;
  }
  .poster .stamp {
    font-size: 10mm;
  }
</style>`;

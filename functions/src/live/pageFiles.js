// Serves the player page from the `player/` directory next to the functions bundle.
import { readdirSync, readFileSync } from 'node:fs';
import { extname } from 'node:path';
import { gzipSync } from 'node:zlib';

const PAGE_DIRECTORY = new URL('player/', import.meta.url);

let assets = null;

function readAssets() {
  const entries = readdirSync(new URL('assets', PAGE_DIRECTORY)).map((name) => {
    const plain = readFileSync(new URL(`assets/${name}`, PAGE_DIRECTORY));
    return [name, { plain, gzipped: gzipSync(plain, { level: 9 }) }];
  });
  return new Map(entries);
}

/** Asset names contain a content hash, so responses are immutable. */
export function sendAsset(request, response, name) {
  assets ??= readAssets();
  const asset = assets.get(name);
  if (!asset) return response.sendStatus(404);
  response.type(extname(name)).vary('Accept-Encoding');
  response.set('Cache-Control', 'public, max-age=31536000, immutable');
  if (!request.acceptsEncodings('gzip')) return response.send(asset.plain);
  return response.set('Content-Encoding', 'gzip').send(asset.gzipped);
}

/** The HTML is identical for every link. Firestore rules control access to the event. */
export function sendPage(response, settings) {
  const page = readFileSync(new URL('index.html', PAGE_DIRECTORY), 'utf8');
  return response
    .set('Content-Security-Policy', "script-src 'self'; base-uri 'none'; object-src 'none'")
    .set('Referrer-Policy', 'no-referrer')
    .send(page.replace('{{settings}}', encodeURIComponent(JSON.stringify(settings))));
}

// `npm run build` writes the web app to dist/, with the service worker that lets it open offline.
// Any arguments go on to `expo export`.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { generateSW } from 'workbox-build';
import { expo } from './expo.js';

const options = { 'output-dir': { type: 'string', default: 'dist' } };
const folder = parseArgs({ options, strict: false }).values['output-dir'];

expo('export', '--platform', 'web', ...process.argv.slice(2));

// The app registers a service worker only when its page names one.
const page = join(folder, 'index.html');
const tag = '<meta name="service-worker" content="/sw.js" />';
writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tag}</head>`));

const { count, size, warnings } = await generateSW({
  swDest: join(folder, 'sw.js'),
  globDirectory: folder,
  globPatterns: ['**/*'],
  // The default would leave out the fonts, which are exported under assets/node_modules.
  globIgnores: ['metadata.json', '**/*.map', '**/*.hbc'],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  // The app's addresses are queries on its one page.
  ignoreURLParametersMatching: [/.*/],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`Kept for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB`);

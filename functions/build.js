// `node build.js <entry> <folder>` bundles the functions with the rules that they share with the app.
import { build } from 'esbuild';
import { buildPlayerPage } from '../player/build.js';

const [entry, outdir] = process.argv.slice(2);

await build({
  entryPoints: [entry],
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
});

await buildPlayerPage(`${outdir}/player`);

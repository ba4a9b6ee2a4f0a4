// Builds the players' page into a folder, from which the `live` function serves it.
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { DARK, LIGHT } from '../src/theme/colors.js';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));

/** `{ seats: { A: 'red' } }` → "--seats-A:red;" */
const cssVariables = (colors, prefix = '-') =>
  Object.entries(colors)
    .map(([name, value]) =>
      typeof value === 'string'
        ? `${prefix}-${name}:${value};`
        : cssVariables(value, `${prefix}-${name}`),
    )
    .join('');

const themeRule = (selector, { name, ...colors }) =>
  `${selector}{color-scheme:${name};${cssVariables(colors)}}`;

const THEMES = [
  themeRule(':root', LIGHT),
  `@media (prefers-color-scheme:dark){${themeRule(':root', DARK)}}`,
  themeRule('.board', DARK),
].join('');

export async function buildPlayerPage(outdir) {
  await rm(outdir, { recursive: true, force: true });
  await mkdir(outdir, { recursive: true });
  const { metafile } = await build({
    entryPoints: { page: here('index.js') },
    outdir: join(outdir, 'assets'),
    entryNames: '[name]-[hash]',
    bundle: true,
    minify: true,
    metafile: true,
    legalComments: 'linked',
    target: ['chrome90', 'safari15.4', 'firefox100'],
    jsx: 'automatic',
    jsxImportSource: 'preact',
    loader: { '.js': 'jsx', '.svg': 'dataurl', '.woff2': 'file' },
    banner: { css: THEMES },
  });
  const built = (ending) => basename(Object.keys(metafile.outputs).find((n) => n.endsWith(ending)));
  const logo = await readFile(here('../src/assets/logo.svg'), 'base64');
  const page = (await readFile(here('index.html'), 'utf8'))
    .replace('{{icon}}', `data:image/svg+xml;base64,${logo}`)
    .replace('{{styles}}', built('.css'))
    .replace('{{script}}', built('.js'));
  await writeFile(join(outdir, 'index.html'), page);
}

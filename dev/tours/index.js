// A tour walks through one subject's screens and states: `tour(page, stop)` awaits `stop(name)` at
// each, or `stop(name, otherPage)`. Screenshots and the accessibility test both take these walks.
import { readdirSync } from 'node:fs';

const files = readdirSync(new URL('.', import.meta.url)).filter((name) => name !== 'index.js');

export const TOURS = await Promise.all(
  files.map(async (name) => [name.replace('.js', ''), await import(`./${name}`)]),
);

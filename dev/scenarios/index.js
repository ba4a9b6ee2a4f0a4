// A scenario visits one feature's screens for the screenshots and the accessibility test. It exports
// `runScenario(page, captureScreen)` and awaits `captureScreen(name, otherPage?)` at each state.
import { readdirSync } from 'node:fs';

const fileNames = readdirSync(new URL('.', import.meta.url)).filter((name) => name !== 'index.js');

export const SCENARIOS = await Promise.all(
  fileNames.map(async (name) => [name.replace('.js', ''), await import(`./${name}`)]),
);

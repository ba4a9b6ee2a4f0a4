// `node dev/expo.js start --web`, or any other Expo command, on the dev entry point.
import { cpSync } from 'node:fs';
import { expo } from '../scripts/expo.js';

// Expo serves a public folder only from inside the project that it runs.
cpSync('public', 'dev/public', { recursive: true });

expo(...process.argv.slice(2), 'dev');

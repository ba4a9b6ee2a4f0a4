// Builds what the emulators run. Running emulators pick the result up: `node dev/functions/build.js`.
import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';

const FOLDER = 'dev/functions/lib';

execFileSync(process.execPath, ['functions/build.js', 'dev/functions/index.js', FOLDER]);

// The Firebase CLI reads nothing outside the folder of its config.
copyFileSync('firestore.rules', `${FOLDER}/firestore.rules`);

// `node dev/with-emulators.js <command>` runs a command beside the Firebase emulators. With no
// command, they run until they are interrupted.
import { spawn } from 'node:child_process';
import { CLI_WITHOUT_NETWORK, PROJECT_ID } from './emulators.js';
import './functions/build.js';

const command = process.argv.slice(2).join(' ');

const firebase = spawn(
  'firebase',
  [
    ...(command ? ['emulators:exec', command] : ['emulators:start']),
    ...['--config', 'dev/firebase.json', '--project', PROJECT_ID],
    ...['--only', 'auth,firestore,functions', '--log-verbosity', 'QUIET'],
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, ...CLI_WITHOUT_NETWORK, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
  },
);

// An interrupt reaches the CLI too. Waiting for it means that the ports are free on exit.
process.on('SIGINT', () => {});
firebase.on('exit', (status) => process.exit(status ?? 1));
firebase.on('error', ({ message }) => {
  console.error(`The emulators need the Firebase CLI on PATH (${message}).`);
  process.exit(1);
});

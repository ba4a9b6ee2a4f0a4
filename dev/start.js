// `npm run dev`: the web app, and the emulators and test logins that Windrose Plus needs.
import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { CLI_WITHOUT_NETWORK } from './emulators.js';

const env = { ...process.env, ...CLI_WITHOUT_NETWORK };

const runs = (command) => spawnSync(command, { shell: true, env }).status === 0;

const expoOptions = process.argv.slice(2).join(' ');
const commands = [{ name: 'app', command: `node dev/expo.js start --web ${expoOptions}` }];

if (runs('java -version') && runs('firebase --version')) {
  commands.push(
    { name: 'emulators', command: 'node dev/with-emulators.js' },
    { name: 'logins', command: 'node dev/logins.js' },
  );
} else {
  console.log('Windrose Plus needs the Firebase CLI and Java, so only the free app is starting.');
}

await concurrently(commands, { prefixColors: 'auto' }).result.catch(() => process.exit(1));

import { fileURLToPath } from 'node:url';
import { FUNCTIONS_URL } from '../../../dev/emulators.js';

export const DEV_BUILD_URL = 'http://127.0.0.1:4180';

export const PRODUCTION_URL = process.env.PRODUCTION_URL ?? 'http://127.0.0.1:4181';

const server = (command, url) => ({
  command,
  url,
  cwd: fileURLToPath(new URL('../../..', import.meta.url)),
  timeout: 900_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
});

const built = (build, folder, url) =>
  server(`${build} && sirv ${folder} --quiet --host 127.0.0.1 --port ${new URL(url).port}`, url);

/** What browser tests need, started in this order. */
export const SERVERS = [
  built('node dev/expo.js export --platform web --output-dir build', 'dev/build', DEV_BUILD_URL),
  built('npm run build', 'dist', PRODUCTION_URL),
  {
    ...server('node dev/with-emulators.js', `${FUNCTIONS_URL}/readEntitlement`),
    reuseExistingServer: true,
  },
];

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name));

/** For Playwright: the Chromium on PATH, or the one that CHROMIUM names. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    ['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath).find(existsSync),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
  ],
};

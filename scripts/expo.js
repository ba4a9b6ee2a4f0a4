import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line with no need of a network, and stops the script if it fails. */
export function expo(...args) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
  const { status } = spawnSync(process.execPath, [CLI, ...args], { env, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

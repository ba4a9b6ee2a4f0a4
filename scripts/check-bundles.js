// Exports the production bundles and fails if one contains a module from dev/ or test/.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo } from './expo.js';

const OUTPUT_DIRECTORY = 'build/bundles';

function listBundledModules(platform) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources);
}

// The Hermes compiler has no Linux Arm build.
const bytecodeOptions =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
expo(
  'export',
  '--platform',
  'all',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...bytecodeOptions,
);

for (const platform of ['web', 'ios', 'android']) {
  const modules = listBundledModules(platform);
  if (!modules.includes('/App.js'))
    throw new Error(`The ${platform} source map does not list /App.js`);
  const forbidden = modules.filter((path) => /^\/(dev|test)\//.test(path));
  if (forbidden.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbidden.join(', ')}`);
  console.log(`${platform}: ${modules.length} modules, none from dev/ or test/`);
}

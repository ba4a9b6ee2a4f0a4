// Regenerates src/assets/licences.json from the runtime dependencies: `node dev/list-licences.js`.
import { readFileSync, writeFileSync } from 'node:fs';

const readManifest = (directory) => JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));

const packagesByLicence = {};
for (const name of Object.keys(readManifest('.').dependencies)) {
  const { license } = readManifest(`node_modules/${name}`);
  packagesByLicence[license] ??= [];
  packagesByLicence[license].push(name);
}
writeFileSync('src/assets/licences.json', `${JSON.stringify(packagesByLicence, null, 2)}\n`);

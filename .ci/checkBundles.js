// Fails if a production bundle's source map lists a file from dev/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const appMapPaths = readdirSync('mobile/dist', { recursive: true })
  .filter((path) => path.endsWith('.map'))
  .map((path) => `mobile/dist/${path}`);
assert.equal(appMapPaths.length, 2, 'Expected one source map each for iOS and Android');

for (const mapPath of ['server/dist/main.js.map', ...appMapPaths]) {
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  const devSources = projectSources.filter((source) => /(^|\/)dev\//.test(source));
  assert.deepEqual(devSources, [], `${mapPath} lists files from dev/`);
  console.log(`${mapPath}: ${projectSources.length} project files, none from dev/`);
}

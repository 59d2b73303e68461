import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The protocol workspace is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@tern/protocol'),
});

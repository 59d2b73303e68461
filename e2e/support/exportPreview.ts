import { once } from 'node:events';

import { PREVIEW_DIRECTORY, spawnExpo } from '@tern/dev/spawnExpo';

/** With REUSE_PREVIEW set, the previous export is tested again. */
export default async function exportPreview(): Promise<void> {
  if (process.env.REUSE_PREVIEW) {
    return;
  }
  const exportProcess = spawnExpo(PREVIEW_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
  await once(exportProcess, 'exit');
  if (exportProcess.exitCode !== 0) {
    throw new Error(`expo export exited with code ${exportProcess.exitCode}`);
  }
}

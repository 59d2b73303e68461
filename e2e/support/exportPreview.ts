import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { PREVIEW_DIRECTORY, spawnExpo } from '@tern/dev/spawnExpo';

export const EXPORT_DIRECTORY = process.env.PREVIEW_EXPORT_DIRECTORY ?? path.join(PREVIEW_DIRECTORY, 'dist');

/** Skipped when PREVIEW_EXPORT_DIRECTORY names an existing export. */
export default async function exportPreview(): Promise<void> {
  if (process.env.PREVIEW_EXPORT_DIRECTORY) {
    return;
  }
  const exportProcess = spawnExpo(PREVIEW_DIRECTORY, [
    'export',
    '--platform=web',
    '--no-minify',
    `--max-workers=${availableParallelism()}`,
  ]);
  await once(exportProcess, 'exit');
  if (exportProcess.exitCode !== 0) {
    throw new Error(`expo export exited with code ${exportProcess.exitCode}`);
  }
}

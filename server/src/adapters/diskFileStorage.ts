import { mkdirSync } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { FileStore } from '@tus/file-store';

import type { FileStorage } from './fileStorage';

export function createDiskFileStorage(directory: string): FileStorage {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  return {
    uploadStore: new FileStore({ directory }),
    async flushUpload(key) {
      const file = await open(path.join(directory, key), 'r+');
      await file.sync().finally(() => file.close());
    },
    writeFile: (key, content) => writeFile(path.join(directory, key), content, { flush: true }),
    async readRange(key, { start, end }) {
      const file = await open(path.join(directory, key));
      return file.createReadStream({ start, end });
    },
    async deleteFile(key) {
      await Promise.all([key, `${key}.json`].map((name) => rm(path.join(directory, name), { force: true })));
    },
  };
}

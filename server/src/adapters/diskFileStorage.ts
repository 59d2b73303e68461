import { mkdirSync } from 'node:fs';
import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FileStorage } from './fileStorage';

export function createDiskFileStorage(directory: string): FileStorage {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  return {
    writeFile: (key, content) => writeFile(path.join(directory, key), content, { flush: true }),
    async readFile(key) {
      const file = await open(path.join(directory, key));
      return file.createReadStream();
    },
  };
}

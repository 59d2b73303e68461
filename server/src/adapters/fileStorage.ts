import type { Readable } from 'node:stream';

/** Stores bytes under keys that the server generates. A key never contains a user's text. */
export interface FileStorage {
  writeFile: (key: string, content: Buffer) => Promise<void>;
  readFile: (key: string) => Promise<Readable>;
}

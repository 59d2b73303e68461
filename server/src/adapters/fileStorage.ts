import type { Readable } from 'node:stream';

import type { DataStore } from '@tus/server';

/** Both bounds are inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Stores bytes under keys that the server generates. A key never contains a user's text. */
export interface FileStorage {
  /** Receives resumable uploads. A tus upload's id is its key, under which the finished file is read and deleted. */
  uploadStore: DataStore;
  /** Resolves when a finished upload would survive a power loss. */
  flushUpload: (key: string) => Promise<void>;
  writeFile: (key: string, content: Buffer) => Promise<void>;
  readRange: (key: string, range: ByteRange) => Promise<Readable>;
  /** Deletes a file or an unfinished upload, with the upload's metadata. Does nothing for a missing key. */
  deleteFile: (key: string) => Promise<void>;
}

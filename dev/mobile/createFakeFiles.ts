import { randomUUID } from 'node:crypto';

import { DEFAULT_MIME_TYPE } from '@tern/protocol';

import type { Files, LocalFile } from '@/adapters/Files';

const DIRECTORY_URI = 'memory://attachments/';

export interface FakeFiles extends Files {
  /** Creates a file outside the app's directory, as a picker or the recorder does. */
  createLocalFile: (content: Uint8Array | string, fields?: Partial<LocalFile>) => LocalFile;
  readContent: (uri: string) => Buffer;
  /** The names in the app's directory. */
  listNames: () => string[];
  /** The next `pickDocuments` takes these. */
  pickedDocuments: LocalFile[];
  openedFiles: LocalFile[];
  sharedFiles: LocalFile[];
  savedFiles: LocalFile[];
  isGalleryAllowed: boolean;
}

/** Keeps files in memory, as lists of chunks. */
export function createFakeFiles(): FakeFiles {
  const chunksByUri = new Map<string, Buffer[]>();

  function getChunks(name: string): Buffer[] {
    return chunksByUri.get(files.getUri(name)) ?? [];
  }

  const files: FakeFiles = {
    openDirectory: async () => undefined,
    getUri: (name) => DIRECTORY_URI + name,
    getFileSize: (name) => getChunks(name).reduce((size, chunk) => size + chunk.length, 0),
    async moveFile(sourceUri, name) {
      chunksByUri.set(files.getUri(name), [files.readContent(sourceUri)]);
      chunksByUri.delete(sourceUri);
    },
    readBytes: async (name, offset, length) =>
      new Uint8Array(files.readContent(files.getUri(name)).subarray(offset, offset + length)),
    appendBytes: async (name, bytes) =>
      void chunksByUri.set(files.getUri(name), [...getChunks(name), Buffer.from(bytes)]),
    deleteFile: async (name) => void chunksByUri.delete(files.getUri(name)),
    deleteAllFiles: async () => chunksByUri.clear(),

    pickDocuments: async () => files.pickedDocuments.splice(0),
    inspectVideo: async () => ({ width: 160, height: 90, durationMs: 5000 }),
    openFile: async (file) => void files.openedFiles.push(file),
    shareFile: async (file) => void files.sharedFiles.push(file),
    async saveToGallery(file) {
      if (!files.isGalleryAllowed) {
        return 'denied';
      }
      files.savedFiles.push(file);
      return 'saved';
    },

    createLocalFile(content, fields) {
      const uri = `memory://picked/${randomUUID()}`;
      const bytes = Buffer.from(content);
      chunksByUri.set(uri, [bytes]);
      return { uri, fileName: 'notes.bin', mimeType: DEFAULT_MIME_TYPE, sizeBytes: bytes.length, ...fields };
    },
    readContent(uri) {
      const chunks = chunksByUri.get(uri);
      if (!chunks) {
        throw new Error(`File ${uri} does not exist`);
      }
      // An upload reads its file once for each chunk that it sends, which must not copy the whole file.
      const [firstChunk] = chunks;
      return firstChunk && chunks.length === 1 ? firstChunk : Buffer.concat(chunks);
    },
    listNames: () =>
      [...chunksByUri.keys()]
        .filter((uri) => uri.startsWith(DIRECTORY_URI))
        .map((uri) => uri.slice(DIRECTORY_URI.length)),
    pickedDocuments: [],
    openedFiles: [],
    sharedFiles: [],
    savedFiles: [],
    isGalleryAllowed: true,
  };
  return files;
}

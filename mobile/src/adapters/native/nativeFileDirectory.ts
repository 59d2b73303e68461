import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { FileDirectory } from '../Files';

const DIRECTORY_NAME = 'attachments';
const EXPORT_DIRECTORY_NAME = 'exports';
/** Where Expo's pickers, image manipulator and recorder leave their files in the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Audio', 'ExpoAudio'];

/** In the document directory, because the system may empty the cache directory while an upload is unfinished. */
function getFile(name: string): File {
  return new File(Paths.document, DIRECTORY_NAME, name);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Holds the copy that was last handed to another app. */
export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
}

function runWithHandle<Result>(file: File, mode: FileMode, operation: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

/* eslint-disable @typescript-eslint/require-await -- expo-file-system is synchronous; `async` turns its exceptions into rejections. */
export const nativeFileDirectory: FileDirectory = {
  async openDirectory() {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    deleteIfExists(getExportDirectory());
  },
  getUri: (name) => getFile(name).uri,
  getFileSize(name) {
    const file = getFile(name);
    return file.exists ? file.size : 0;
  },
  moveFile: (sourceUri, name) => new File(sourceUri).move(getFile(name)),
  readBytes: async (name, offset, length) =>
    runWithHandle(getFile(name), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
  async appendBytes(name, bytes) {
    const file = getFile(name);
    if (!file.exists) {
      file.create();
    }
    runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },
  deleteFile: async (name) => deleteIfExists(getFile(name)),
  async deleteAllFiles() {
    deleteIfExists(new Directory(Paths.document, DIRECTORY_NAME));
    for (const name of [EXPORT_DIRECTORY_NAME, ...TEMPORARY_DIRECTORY_NAMES]) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },
};

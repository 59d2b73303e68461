import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import { getExportName } from '@/utils/fileNames';

import type { FileDirectory, LocalFile } from '../Files';

const DIRECTORY_NAME = 'attachments';
const EXPORT_DIRECTORY_NAME = 'exports';
// Where Expo's modules write their files in the cache directory.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];
const RECORDER_DIRECTORY_NAMES = ['Audio', 'ExpoAudio'];

/** In the document directory, because the system may empty the cache directory while an upload is unfinished. */
function getFile(name: string): File {
  return new File(Paths.document, DIRECTORY_NAME, name);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function deleteCacheDirectories(names: string[]): void {
  names.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
}

/** Holds the exported copy of the stored file `name`. */
function getExportDirectory(name: string): Directory {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, name);
}

/** Other apps show a file under its name on disk, so they get a copy that has the sender's file name. */
export async function exportFile({ uri, fileName }: LocalFile): Promise<File> {
  deleteCacheDirectories([EXPORT_DIRECTORY_NAME]);
  const storedFile = new File(uri);
  const directory = getExportDirectory(storedFile.name);
  directory.create({ intermediates: true });
  const copy = new File(directory, getExportName(fileName));
  await storedFile.copy(copy);
  return copy;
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
    // Recordings stay, because a session that closes while Android recreates the activity may still be saving one.
    deleteCacheDirectories([EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]);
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
  async deleteFile(name) {
    deleteIfExists(getFile(name));
    deleteIfExists(getExportDirectory(name));
  },
  async deleteAllFiles() {
    deleteIfExists(new Directory(Paths.document, DIRECTORY_NAME));
    deleteCacheDirectories([EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES, ...RECORDER_DIRECTORY_NAMES]);
  },
};

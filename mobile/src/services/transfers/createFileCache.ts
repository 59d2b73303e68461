import { getAttachmentPath, isVideo, type Attachment } from '@tern/protocol';
import { compact, omit } from 'es-toolkit';

import { storedFilesTable, type FileCategory, type StoredFile } from '@/database/storedFiles';
import type { FileStore } from '@/stores/fileStore';
import { getFileExtension } from '@/utils/fileNames';

import type { TransferRunner } from './createTransferRunner';
import type { SessionCore } from '../session/SessionCore';

export type FileLocation = Pick<StoredFile, 'path' | 'name' | 'category'>;

/** Keeps the directory, the `stored_files` table and the store in step. */
export interface FileCache {
  store: FileStore;
  saveRecord: (file: StoredFile) => Promise<void>;
  /** Also aborts the transfers of these paths. */
  deleteFiles: (paths: string[]) => Promise<void>;
}

function getCategory(attachment: Attachment): FileCategory {
  if (attachment.kind !== 'file') {
    return attachment.kind;
  }
  return isVideo(attachment) ? 'video' : 'document';
}

/** The system's players recognise a format by its extension. */
function getStoredName(path: string, extension: string): string {
  return `${path.slice(1).replace(/[^\w-]/g, '-')}.${extension}`;
}

export function getAttachmentLocation(attachment: Attachment): FileLocation {
  const path = getAttachmentPath(attachment.id);
  const extension = getFileExtension(attachment.fileName) || (isVideo(attachment) ? 'mp4' : 'bin');
  return { path, name: getStoredName(path, extension), category: getCategory(attachment) };
}

export function getImageLocation(path: string): FileLocation {
  return { path, name: getStoredName(path, 'jpg'), category: 'photo' };
}

export function listAttachmentPaths(attachmentId: string): string[] {
  return [getAttachmentPath(attachmentId), getAttachmentPath(attachmentId, 'thumbnail')];
}

export function createFileCache(
  { adapters, database }: SessionCore,
  store: FileStore,
  runner: TransferRunner,
): FileCache {
  return {
    store,
    async saveRecord(file) {
      store.setState(({ files }) => ({ files: { ...files, [file.path]: file } }));
      await database.write((connection) => storedFilesTable.saveValues(connection, { [file.path]: file }));
    },
    async deleteFiles(paths) {
      const { files, transfers } = store.getState();
      paths.filter((path) => path in transfers).forEach(runner.abortTransfer);
      store.setState({ files: omit(files, paths) });
      const names = compact(paths.map((path) => files[path]?.name));
      // Inside the database's queue, so that a new download of the same path starts after the deletion.
      await database.write(async (connection) => {
        await Promise.all(names.map(adapters.files.deleteFile));
        await storedFilesTable.deleteValues(connection, paths);
      });
    },
  };
}

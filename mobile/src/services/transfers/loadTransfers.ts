import { getAttachmentPath, type Attachment, type AttachmentKind } from '@tern/protocol';
import { difference } from 'es-toolkit';

import type { LocalFile } from '@/adapters/Files';
import type { StoredFile } from '@/database/storedFiles';
import { isFileClearable, loadFileStore, type FileStore } from '@/stores/fileStore';

import { createDownloads, type Downloads } from './createDownloads';
import { createFileCache, listAttachmentPaths } from './createFileCache';
import { createTransferRunner } from './createTransferRunner';
import { createUploads, type Uploads } from './createUploads';
import { loadUnsentPaths } from './loadUnsentPaths';
import { watchReleasedAttachments } from './watchReleasedAttachments';
import type { SessionCore } from '../session/SessionCore';

/** Every upload and download, and the files that they leave on the phone. */
export interface Transfers extends Uploads, Downloads {
  store: FileStore;
  /** Imports and uploads `file` in one step. A failure deletes it. */
  uploadFile: (file: LocalFile, kind: AttachmentKind) => Promise<Attachment>;
  /** Deletes an unfinished upload or download, whose promise rejects with TransferCancelledError. */
  cancelTransfer: (attachmentId: string) => void;
  /** Deletes the phone's copy, also a kept one. */
  deleteFile: (attachmentId: string) => Promise<void>;
  /** Deletes the files at `paths`, except kept ones and those of an unsent message or a draft. */
  releaseFiles: (paths: string[]) => Promise<void>;
  /** Deletes every file that can be downloaded again, except those of a transfer in progress. */
  clearCache: () => Promise<void>;
}

export async function loadTransfers(core: SessionCore): Promise<Transfers> {
  const { adapters, database, http, scope } = core;
  await adapters.files.openDirectory();
  const store = await loadFileStore(database);
  const runner = createTransferRunner(core, store);
  const cache = createFileCache(core, store, runner);
  const uploads = createUploads(core, cache, runner);
  watchReleasedAttachments(core, releaseFiles);

  function getStatus(attachmentId: string): StoredFile['status'] | undefined {
    const path = getAttachmentPath(attachmentId);
    const { files, transfers } = store.getState();
    // A retried message uploads its complete file again if the server's copy has expired.
    return transfers[path]?.direction === 'upload' ? 'imported' : files[path]?.status;
  }

  async function deleteFile(attachmentId: string): Promise<void> {
    const isUploadUnfinished = getStatus(attachmentId) === 'imported';
    await cache.deleteFiles(listAttachmentPaths(attachmentId));
    if (isUploadUnfinished) {
      // If this request fails, the server deletes the upload when it expires.
      scope.runInBackground(http.delete(`/uploads/${attachmentId}`));
    }
  }

  async function releaseFiles(paths: string[]): Promise<void> {
    const unusedPaths = difference(paths, await loadUnsentPaths(core));
    await cache.deleteFiles(unusedPaths.filter((path) => !store.getState().files[path]?.isKept));
  }

  function cancelTransfer(attachmentId: string): void {
    if (getStatus(attachmentId) !== 'complete' && !scope.signal.aborted) {
      scope.runInBackground(deleteFile(attachmentId));
    }
  }

  return {
    ...uploads,
    ...createDownloads(core, cache, runner),
    store,
    cancelTransfer,
    deleteFile,
    releaseFiles,
    async uploadFile(file, kind) {
      const attachment = await uploads.importFile(file, kind);
      try {
        return await uploads.uploadAttachment(attachment);
      } catch (error) {
        cancelTransfer(attachment.id);
        throw error;
      }
    },
    async clearCache() {
      const { files, transfers } = store.getState();
      const clearablePaths = Object.values(files)
        .filter(isFileClearable)
        .map((file) => file.path);
      await releaseFiles(clearablePaths.filter((path) => !transfers[path] || transfers[path].status === 'failed'));
    },
  };
}

import { hasErrorCode, type Attachment } from '@tern/protocol';

import type { LocalFile } from '@/adapters/Files';
import type { StoredFile } from '@/database/storedFiles';
import { selectWholeFile } from '@/stores/fileStore';

import { getAttachmentLocation, getImageLocation, type FileCache, type FileLocation } from './createFileCache';
import type { TransferRunner } from './createTransferRunner';
import { downloadContent } from './downloadContent';
import { TransferCancelledError } from './TransferCancelledError';
import type { SessionCore } from '../session/SessionCore';

export interface Downloads {
  /** Resolves at once if the file is on the phone, and waits while offline. `isKept` exempts it from cache clearing. */
  downloadAttachment: (attachment: Attachment, options?: { isKept?: boolean }) => Promise<LocalFile>;
  /** Downloads the image at `path` on the API in the background, unless it is on the phone. */
  requestImage: (path: string) => void;
}

export function createDownloads(core: SessionCore, cache: FileCache, runner: TransferRunner): Downloads {
  const { adapters, scope } = core;
  const { store } = cache;

  async function downloadFile(location: FileLocation, attachment?: Attachment): Promise<StoredFile> {
    const { path } = location;
    const wholeFile = selectWholeFile(store.getState(), path);
    if (wholeFile) {
      return wholeFile;
    }

    const isDocument = attachment?.kind === 'file';
    const file: StoredFile = store.getState().files[path] ?? {
      ...location,
      status: 'partial',
      sizeBytes: 0,
      resumableAttachment: isDocument ? attachment : undefined,
      createdAt: adapters.clock.now(),
    };
    const download = runner.runTransfer({
      path,
      direction: 'download',
      totalBytes: attachment?.sizeBytes ?? 0,
      isDocument,
      async runAttempt(job) {
        job.assertActive();
        await cache.saveRecord(file);
        const sizeBytes = await downloadContent(core, job, file);
        const completeFile: StoredFile = { ...file, status: 'complete', sizeBytes, resumableAttachment: undefined };
        await cache.saveRecord(completeFile);
        return completeFile;
      },
    });
    return download.catch((error: unknown) => {
      if (!(error instanceof TransferCancelledError)) {
        // The partial file stays for a retry, so it counts towards the storage usage.
        scope.runInBackground(cache.saveRecord({ ...file, sizeBytes: adapters.files.getFileSize(file.name) }));
      }
      throw error;
    });
  }

  function downloadInBackground(location: FileLocation, attachment?: Attachment): void {
    scope.runInBackground(
      downloadFile(location, attachment).catch(async (error: unknown) => {
        if (hasErrorCode(error, 'not_found')) {
          await cache.deleteFiles([location.path]);
        } else if (!(error instanceof TransferCancelledError)) {
          throw error;
        }
      }),
    );
  }

  for (const file of Object.values(store.getState().files)) {
    if (file.resumableAttachment) {
      downloadInBackground(file, file.resumableAttachment);
    }
  }

  return {
    async downloadAttachment(attachment, { isKept } = {}) {
      const file = await downloadFile(getAttachmentLocation(attachment), attachment);
      if (isKept && !file.isKept) {
        await cache.saveRecord({ ...file, isKept });
      }
      return { ...attachment, uri: adapters.files.getUri(file.name) };
    },
    requestImage: (path) => downloadInBackground(getImageLocation(path)),
  };
}

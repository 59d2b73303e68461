import {
  ApiError,
  assertUploadSize,
  attachmentSchema,
  FILE_NAME_MAX_LENGTH,
  getAttachmentPath,
  isVideo,
  normalizeName,
  truncateGraphemes,
  type Attachment,
  type AttachmentKind,
} from '@tern/protocol';

import type { LocalFile, VideoDescription } from '@/adapters/Files';
import { throwLocalStorageError } from '@/utils/LocalStorageError';

import { getAttachmentLocation, type FileCache } from './createFileCache';
import type { TransferRunner } from './createTransferRunner';
import { uploadContent } from './uploadContent';
import type { SessionCore } from '../session/SessionCore';

export interface Uploads {
  /**
   * Moves `file` into the app's directory, and returns the attachment that it will be, with its final id. The result
   * can be shown at once, and stored to resume the upload after a restart. Throws an ApiError for a size out of limits.
   */
  importFile: (file: LocalFile, kind: AttachmentKind) => Promise<Attachment>;
  /** Starts or resumes the upload of an imported file, and waits while offline. Repeating it is safe. */
  uploadAttachment: (attachment: Attachment) => Promise<Attachment>;
}

export function createUploads(core: SessionCore, cache: FileCache, runner: TransferRunner): Uploads {
  const { clock, crypto, files } = core.adapters;

  /** A video that this phone cannot decode is still sent, without a preview. */
  function describeVideo(name: string): Promise<VideoDescription> {
    return files.inspectVideo(files.getUri(name)).catch(() => ({}));
  }

  return {
    async importFile(file, kind) {
      const id = crypto.createUuid();
      const fileName = truncateGraphemes(normalizeName(file.fileName), FILE_NAME_MAX_LENGTH) || id;
      const attachment = attachmentSchema.parse({ ...file, id, kind, fileName });
      const location = getAttachmentLocation(attachment);
      const record = { ...location, status: 'imported', createdAt: clock.now() } as const;
      try {
        // Recorded before the move, so that the next start finds the file if the app exits during the import.
        await cache.saveRecord({ ...record, sizeBytes: 0 });
        await files.moveFile(file.uri, location.name).catch(throwLocalStorageError);
        // Some document providers report no size, or a wrong one.
        const sizeBytes = files.getFileSize(location.name);
        assertUploadSize({ kind, sizeBytes });
        const videoDescription = isVideo(attachment) ? await describeVideo(location.name) : {};
        await cache.saveRecord({ ...record, sizeBytes });
        return attachmentSchema.parse({ ...attachment, ...videoDescription, sizeBytes });
      } catch (error) {
        await cache.deleteFiles([location.path]);
        throw error;
      }
    },

    async uploadAttachment(attachment) {
      const file = cache.store.getState().files[getAttachmentPath(attachment.id)];
      if (!file) {
        throw new ApiError('not_found', `attachmentId ${attachment.id} has no file on this device`);
      }
      return runner.runTransfer({
        path: file.path,
        direction: 'upload',
        totalBytes: attachment.sizeBytes,
        isDocument: attachment.kind === 'file',
        async runAttempt(job) {
          const uploadedAttachment = await uploadContent(core, job, { name: file.name, attachment });
          await cache.saveRecord({ ...file, status: 'complete' });
          return uploadedAttachment;
        },
      });
    },
  };
}

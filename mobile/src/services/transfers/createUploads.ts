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

import { getAttachmentLocation, type FileCache } from './createFileCache';
import type { TransferRunner } from './createTransferRunner';
import { throwLocalStorageError } from './LocalStorageError';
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
      try {
        await files.moveFile(file.uri, location.name).catch(throwLocalStorageError);
        // Some document providers report no size, or a wrong one.
        const sizeBytes = files.getFileSize(location.name);
        assertUploadSize({ kind, sizeBytes });
        const videoDescription = isVideo(attachment) ? await describeVideo(location.name) : {};
        await cache.saveRecord({ ...location, status: 'imported', sizeBytes, createdAt: clock.now() });
        return attachmentSchema.parse({ ...attachment, ...videoDescription, sizeBytes });
      } catch (error) {
        await files.deleteFile(location.name);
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

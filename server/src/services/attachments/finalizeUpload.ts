import { ApiError, type Attachment } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { cancelUpload } from './cancelUpload';
import { matchUnfinishedUpload, requireOwnUpload } from './ownUploads';
import { requireAttachmentAccess, type AttachmentKey } from './requireAttachmentAccess';
import { serializeAttachment } from './serializeAttachment';
import { awaitStorage } from './storageErrors';
import { storePhotoCopies } from './storePhotoCopies';
import { attachments, fileDeletions, type AttachmentRow } from '../../database/schema/attachments';
import type { ServiceContext } from '../context';

async function finalizePhoto(context: ServiceContext, key: AttachmentKey, upload: AttachmentRow): Promise<void> {
  const { database, fileStorage, logger } = context;
  const { storageKey } = upload;
  const photoColumns = await storePhotoCopies(context, upload).catch(async (error: unknown) => {
    await cancelUpload(context, key);
    throw error;
  });
  await database
    .update(attachments)
    .set({ ...photoColumns, status: 'uploaded' })
    .where(matchUnfinishedUpload(key));

  // A cancellation during the encoding deleted the row before the copies existed.
  if ((await database.$count(attachments, eq(attachments.id, upload.id))) === 0) {
    await database.insert(fileDeletions).values({ storageKey }).onConflictDoNothing();
  }
  // The original may contain a location.
  await awaitStorage(logger, fileStorage.deleteFile(storageKey));
}

async function finalizeFile(context: ServiceContext, key: AttachmentKey, upload: AttachmentRow): Promise<void> {
  await awaitStorage(context.logger, context.fileStorage.flushUpload(upload.storageKey));
  await context.database.update(attachments).set({ status: 'uploaded' }).where(matchUnfinishedUpload(key));
}

/** Turns a complete upload into an attachment. Repeating it returns the same attachment. */
export async function finalizeUpload(context: ServiceContext, key: AttachmentKey): Promise<Attachment> {
  const { database, fileStorage, logger } = context;
  const upload = await requireOwnUpload(database, key);
  if (upload.status === 'uploading') {
    const { offset } = await awaitStorage(logger, fileStorage.uploadStore.getUpload(upload.storageKey));
    if (offset !== upload.sizeBytes) {
      throw new ApiError('upload_offset_conflict', `The upload has ${offset} of ${upload.sizeBytes} bytes`);
    }
    await (upload.kind === 'photo' ? finalizePhoto(context, key, upload) : finalizeFile(context, key, upload));
  }
  return serializeAttachment(await requireAttachmentAccess(database, key, 'read'));
}

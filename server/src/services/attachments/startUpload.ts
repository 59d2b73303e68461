import { assertUploadSize, type Attachment, type UploadStatus } from '@tern/protocol';
import { ERRORS, Upload } from '@tus/server';
import { and, eq, ne } from 'drizzle-orm';

import { createAttachmentNotFoundError } from './requireAttachmentAccess';
import { awaitStorage } from './storageErrors';
import type { FileStorage } from '../../adapters/fileStorage';
import { attachments, type AttachmentRow } from '../../database/schema/attachments';
import type { ServiceContext } from '../context';

/** How long after its last start or resumption an upload may stay without a reference. */
export const UPLOAD_LIFETIME_MS = 24 * 60 * 60_000;

/** Returns the number of stored bytes. The row is written first, so the upload may not be in the store yet. */
async function openStoredUpload(
  { uploadStore }: FileStorage,
  { storageKey, sizeBytes }: AttachmentRow,
): Promise<number> {
  try {
    return (await uploadStore.getUpload(storageKey)).offset;
  } catch (error) {
    if (error !== ERRORS.FILE_NOT_FOUND && error !== ERRORS.FILE_NO_LONGER_EXISTS) {
      throw error;
    }
    await uploadStore.create(new Upload({ id: storageKey, size: sizeBytes, offset: 0 }));
    return 0;
  }
}

/** Creates an upload, or finds the user's existing one with the same id, and returns the offset to continue from. */
export async function startUpload(
  context: ServiceContext,
  userId: string,
  attachment: Attachment,
): Promise<UploadStatus> {
  assertUploadSize(attachment);
  await context.rateLimiter.consumePoints('uploads', userId);

  const createdAt = context.clock.now();
  const expiresAt = new Date(createdAt.getTime() + UPLOAD_LIFETIME_MS);
  const [upload] = await context.database
    .insert(attachments)
    .values({ ...attachment, ownerId: userId, createdAt, expiresAt })
    .onConflictDoUpdate({
      target: attachments.id,
      set: { expiresAt },
      setWhere: and(eq(attachments.ownerId, userId), ne(attachments.status, 'released')),
    })
    .returning();
  if (!upload) {
    throw createAttachmentNotFoundError({ userId, attachmentId: attachment.id });
  }

  if (upload.status === 'uploaded') {
    return { offset: attachment.sizeBytes };
  }
  return { offset: await awaitStorage(context.logger, openStoredUpload(context.fileStorage, upload)) };
}

import { ApiError } from '@tern/protocol';
import { and, eq, or } from 'drizzle-orm';

import { matchVisibleReference, type AttachmentUse } from './attachmentReferences';
import type { Database } from '../../database/connectDatabase';
import { attachments, type AttachmentRow } from '../../database/schema/attachments';

export interface AttachmentKey {
  userId: string;
  attachmentId: string;
}

/** A file that the user may not read answers like one that does not exist. */
export function createAttachmentNotFoundError({ userId, attachmentId }: AttachmentKey): ApiError {
  return new ApiError('not_found', `attachmentId ${attachmentId} does not exist for userId ${userId}`);
}

/** The only rule for reading a file, and for storing a new reference to it. */
export async function requireAttachmentAccess(
  database: Database,
  key: AttachmentKey,
  use: AttachmentUse,
): Promise<AttachmentRow> {
  const isOwnUpload = and(eq(attachments.ownerId, key.userId), eq(attachments.status, 'uploaded'));
  const [attachment] = await database
    .select()
    .from(attachments)
    .where(and(eq(attachments.id, key.attachmentId), or(isOwnUpload, matchVisibleReference(key.userId, use))));
  if (!attachment) {
    throw createAttachmentNotFoundError(key);
  }
  return attachment;
}

/** For profile pictures and moments, which must not give the photo of another user a wider audience. */
export async function requireOwnPhoto(database: Database, key: AttachmentKey): Promise<void> {
  const { kind, ownerId } = await requireAttachmentAccess(database, key, 'read');
  if (kind !== 'photo' || ownerId !== key.userId) {
    throw new ApiError('invalid_request', `attachmentId ${key.attachmentId} is not a photo uploaded by the caller`);
  }
}

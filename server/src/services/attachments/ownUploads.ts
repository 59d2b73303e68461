import { ApiError } from '@tern/protocol';
import { and, eq, type SQL } from 'drizzle-orm';

import { createAttachmentNotFoundError, type AttachmentKey } from './requireAttachmentAccess';
import type { Database } from '../../database/connectDatabase';
import { attachments, type AttachmentRow } from '../../database/schema/attachments';

function matchOwnUpload({ userId, attachmentId }: AttachmentKey): SQL | undefined {
  return and(eq(attachments.id, attachmentId), eq(attachments.ownerId, userId));
}

export function matchUnfinishedUpload(key: AttachmentKey): SQL | undefined {
  return and(matchOwnUpload(key), eq(attachments.status, 'uploading'));
}

/** Returns an upload that the user started, finished or not. */
export async function requireOwnUpload(database: Database, key: AttachmentKey): Promise<AttachmentRow> {
  const [upload] = await database.select().from(attachments).where(matchOwnUpload(key));
  if (!upload) {
    throw createAttachmentNotFoundError(key);
  }
  return upload;
}

/** Returns an upload to which the user may still write. */
export async function requireUnfinishedUpload(database: Database, key: AttachmentKey): Promise<AttachmentRow> {
  const upload = await requireOwnUpload(database, key);
  if (upload.status !== 'uploading') {
    throw new ApiError('upload_offset_conflict', `attachmentId ${upload.id} is finalised`);
  }
  return upload;
}

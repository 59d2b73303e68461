import { ApiError } from '@tern/protocol';
import { and, eq, exists, or } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { users } from '../../database/schema/accounts';
import { attachments, type AttachmentRow } from '../../database/schema/attachments';

interface AttachmentAccessInput {
  userId: string;
  attachmentId: string;
}

/** The only rule for reading a file. A file that the user may not read answers like one that does not exist. */
export async function requireAttachmentAccess(
  database: Database,
  { userId, attachmentId }: AttachmentAccessInput,
): Promise<AttachmentRow> {
  const isProfilePicture = exists(
    database
      .select({ id: users.id })
      .from(users)
      .where(or(eq(users.avatarId, attachmentId), eq(users.coverId, attachmentId))),
  );
  const [attachment] = await database
    .select()
    .from(attachments)
    .where(and(eq(attachments.id, attachmentId), isProfilePicture));
  if (!attachment) {
    throw new ApiError('not_found', `attachmentId ${attachmentId} does not exist for userId ${userId}`);
  }
  return attachment;
}

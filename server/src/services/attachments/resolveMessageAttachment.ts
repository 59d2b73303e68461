import { ApiError } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { requireAttachmentAccess } from './requireAttachmentAccess';
import { serializeAttachment } from './serializeAttachment';
import type { Database } from '../../database/connectDatabase';
import { messages } from '../../database/schema/messages';
import type { NewMessage } from '../messages/insertMessages';

/** Checks that the sender may send the file, and replaces the client's description of it with the stored one. */
export async function resolveMessageAttachment(
  database: Database,
  newMessage: NewMessage,
  attachmentId: string,
): Promise<NewMessage> {
  // A duplicate is never inserted, and must be acknowledged even if a recall has deleted its file.
  if ((await database.$count(messages, eq(messages.id, newMessage.id))) > 0) {
    return newMessage;
  }

  const attachment = await requireAttachmentAccess(database, { userId: newMessage.senderId, attachmentId }, 'forward');
  if (attachment.kind !== newMessage.kind) {
    throw new ApiError(
      'invalid_request',
      `attachmentId ${attachmentId} has kind ${attachment.kind}, not ${newMessage.kind}`,
    );
  }
  return {
    ...newMessage,
    attachmentId,
    details: { ...newMessage.details, attachment: serializeAttachment(attachment) },
  };
}

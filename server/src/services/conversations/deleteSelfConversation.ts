import { and, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { lockConversation } from './lockConversation';
import { findConversationIdByMembers } from './memberKey';
import type { Database } from '../../database/connectDatabase';
import { conversations, memberships } from '../../database/schema/conversations';
import { hiddenMessages, messages } from '../../database/schema/messages';
import { releaseAttachments } from '../attachments/releaseAttachments';

/** Deletes the Saved messages of an account that is being deleted. */
export async function deleteSelfConversation(transaction: Database, userId: string): Promise<void> {
  const conversationId = await findConversationIdByMembers(transaction, [userId]);
  if (!conversationId) {
    return;
  }
  await lockConversation(transaction, { conversationId, userId });

  const deletedMessages = await transaction
    .delete(messages)
    .where(eq(messages.conversationId, conversationId))
    .returning({ attachmentId: messages.attachmentId });
  await releaseAttachments(transaction, compact(deletedMessages.map((message) => message.attachmentId)));
  await transaction
    .delete(hiddenMessages)
    .where(and(eq(hiddenMessages.userId, userId), eq(hiddenMessages.conversationId, conversationId)));
  await transaction.delete(memberships).where(eq(memberships.conversationId, conversationId));
  await transaction.delete(conversations).where(eq(conversations.id, conversationId));
}

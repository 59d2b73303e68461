import { eq, sql } from 'drizzle-orm';

import { requireConversationAccess, type ConversationAccess, type MembershipKey } from './conversationAccess';
import type { Database } from '../../database/connectDatabase';
import { conversations } from '../../database/schema/conversations';

/**
 * Takes the conversation's row lock, then checks the user's access. Every transaction that changes the
 * conversation's messages, or who may send or see them, starts with it.
 */
export async function lockConversation(transaction: Database, key: MembershipKey): Promise<ConversationAccess> {
  await transaction
    .update(conversations)
    .set({ lockVersion: sql`${conversations.lockVersion} + 1` })
    .where(eq(conversations.id, key.conversationId));
  return requireConversationAccess(transaction, key);
}

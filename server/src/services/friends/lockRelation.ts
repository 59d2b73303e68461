import { lockUserPair } from './lockUserPair';
import type { Database } from '../../database/connectDatabase';
import { lockConversation } from '../conversations/lockConversation';
import { findConversationIdByMembers } from '../conversations/memberKey';

/** Locks the pair and their direct conversation, so that no message is inserted by the rules that are being changed. */
export async function lockRelation(transaction: Database, userId: string, otherUserId: string): Promise<void> {
  await lockUserPair(transaction, userId, otherUserId);
  const conversationId = await findConversationIdByMembers(transaction, [userId, otherUserId]);
  if (conversationId) {
    await lockConversation(transaction, { conversationId, userId });
  }
}

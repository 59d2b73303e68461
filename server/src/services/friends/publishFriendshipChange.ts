import type { ServiceContext } from '../context';
import { findConversationIdByMembers } from '../conversations/memberKey';

/** Notifies both users of a started or ended friendship, which also changes `canSend` in their conversation. */
export async function publishFriendshipChange(context: ServiceContext, userIds: [string, string]): Promise<void> {
  context.events.publishToUsers(userIds, 'contacts:changed');

  const conversationId = await findConversationIdByMembers(context.database, userIds);
  if (conversationId) {
    context.events.publishToUsers(userIds, 'conversation:changed', { conversationId });
  }
}

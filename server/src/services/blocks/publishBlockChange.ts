import type { ServiceContext } from '../context';
import { findConversationIdByMembers } from '../conversations/memberKey';
import { publishProfileChange } from '../users/publishProfileChange';

/** The blocked user gets exactly the events that a change of the blocker's privacy settings causes. */
export async function publishBlockChange(context: ServiceContext, blockerId: string, blockedId: string): Promise<void> {
  context.events.publishToUsers([blockerId], 'contacts:changed');
  const conversationId = await findConversationIdByMembers(context.database, [blockerId, blockedId]);
  if (conversationId) {
    context.events.publishToUsers([blockerId], 'conversation:changed', { conversationId });
  }
  await publishProfileChange(context, blockerId, blockedId);
}

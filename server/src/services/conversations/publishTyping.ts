import type { Caller, ServiceContext } from '../context';
import { assertCanSend, requireConversationAccess } from './conversationAccess';
import { listMemberIds } from './listMemberIds';

export async function publishTyping(
  { database, events, rateLimiter }: ServiceContext,
  { userId, deviceId }: Caller,
  conversationId: string,
): Promise<void> {
  await rateLimiter.consumePoints('typingEvents', deviceId);
  assertCanSend(await requireConversationAccess(database, { conversationId, userId }));

  const memberIds = await listMemberIds(database, conversationId);
  const recipientIds = memberIds.filter((memberId) => memberId !== userId);
  events.publishToUsers(recipientIds, 'conversation:typing', { conversationId, userId });
}

import { and, eq, isNull, ne, not } from 'drizzle-orm';

import { memberships } from '../../database/schema/conversations';
import { matchBlock } from '../blocks/blockConditions';
import type { Caller, ServiceContext } from '../context';
import { assertCanSend, requireConversationAccess } from './conversationAccess';

export async function publishTyping(
  { database, events, rateLimiter }: ServiceContext,
  { userId, deviceId }: Caller,
  conversationId: string,
): Promise<void> {
  await rateLimiter.consumePoints('typingEvents', deviceId);
  assertCanSend(await requireConversationAccess(database, { conversationId, userId }));

  const recipients = await database
    .select({ id: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.conversationId, conversationId),
        isNull(memberships.historyEndSeq),
        ne(memberships.userId, userId),
        not(matchBlock(memberships.userId, userId)),
      ),
    );
  const recipientIds = recipients.map((recipient) => recipient.id);
  events.publishToUsers(recipientIds, 'conversation:typing', { conversationId, userId });
}

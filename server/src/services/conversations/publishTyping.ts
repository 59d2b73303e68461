import { and, ne, not, sql } from 'drizzle-orm';

import { definePreparedStatement } from '../../database/definePreparedStatement';
import { memberships } from '../../database/schema/conversations';
import { matchBlock } from '../blocks/blockConditions';
import type { Caller, ServiceContext } from '../context';
import { assertCanSend, matchCurrentMembers, requireConversationAccess } from './conversationAccess';

const selectRecipients = definePreparedStatement('select_typing_recipients', (database) =>
  database
    .select({ id: memberships.userId })
    .from(memberships)
    .where(
      and(
        matchCurrentMembers(sql.placeholder('conversationId')),
        ne(memberships.userId, sql.placeholder('userId')),
        not(matchBlock(memberships.userId, sql.placeholder('userId'))),
      ),
    ),
);

export async function publishTyping(
  { database, events, rateLimiter }: ServiceContext,
  { userId, deviceId }: Caller,
  conversationId: string,
): Promise<void> {
  await rateLimiter.consumePoints('typingEvents', deviceId);
  assertCanSend(await requireConversationAccess(database, { conversationId, userId }));

  const recipients = await selectRecipients(database, { conversationId, userId });
  const recipientIds = recipients.map((recipient) => recipient.id);
  events.publishToUsers(recipientIds, 'conversation:typing', { conversationId, userId });
}

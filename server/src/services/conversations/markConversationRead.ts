import type { ReadPosition } from '@tern/protocol';
import { and, eq, lt, sql } from 'drizzle-orm';

import { definePreparedStatement } from '../../database/definePreparedStatement';
import { memberships } from '../../database/schema/conversations';
import { messages } from '../../database/schema/messages';
import type { ServiceContext } from '../context';
import { isRequestedMembership, requireConversationAccess } from './conversationAccess';
import { matchSharing } from '../users/privacyConditions';

const advanceReadPosition = definePreparedStatement('advance_read_position', (database) =>
  database
    .update(memberships)
    .set({ lastReadSeq: sql`${sql.placeholder('seq')}` })
    .where(and(isRequestedMembership, lt(memberships.lastReadSeq, sql.placeholder('seq')))),
);

const selectReceiptRecipient = definePreparedStatement('select_receipt_recipient', (database) =>
  database
    .select({ senderId: messages.senderId })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, sql.placeholder('conversationId')),
        eq(messages.seq, sql.placeholder('seq')),
        matchSharing('sharesReadReceipts', sql.placeholder('userId'), messages.senderId),
      ),
    ),
);

/** Advances the member's read position. It never falls, and never passes the last seq. */
export async function markConversationRead(
  { database, events, rateLimiter }: ServiceContext,
  userId: string,
  position: ReadPosition,
): Promise<void> {
  await rateLimiter.consumePoints('readEvents', userId);
  const { conversationId } = position;
  const { conversation, membership } = await requireConversationAccess(database, { conversationId, userId });
  const seq = Math.min(position.seq, membership.historyEndSeq ?? conversation.lastSeq);

  const { rowCount } = await advanceReadPosition(database, { conversationId, userId, seq });
  if (rowCount === 0) {
    return;
  }
  events.publishToUsers([userId], 'conversation:changed', { conversationId });

  // Sending marks everything earlier as read, so only the latest sender can have messages that nobody has read.
  const [latestMessage] = await selectReceiptRecipient(database, { conversationId, userId, seq: conversation.lastSeq });
  if (latestMessage && latestMessage.senderId !== userId) {
    events.publishToUsers([latestMessage.senderId], 'conversation:peer-read', { conversationId, seq });
  }
}

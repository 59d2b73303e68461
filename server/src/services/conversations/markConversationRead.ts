import type { ReadPosition } from '@tern/protocol';
import { and, eq, lt } from 'drizzle-orm';

import { memberships } from '../../database/schema/conversations';
import { messages } from '../../database/schema/messages';
import type { ServiceContext } from '../context';
import { matchMembership, requireConversationAccess } from './conversationAccess';
import { matchSharing } from '../users/privacyConditions';

/** Advances the member's read position. It never falls, and never passes the last seq. */
export async function markConversationRead(
  { database, events }: ServiceContext,
  userId: string,
  position: ReadPosition,
): Promise<void> {
  const { conversationId } = position;
  const { conversation, membership } = await requireConversationAccess(database, { conversationId, userId });
  const seq = Math.min(position.seq, membership.historyEndSeq ?? conversation.lastSeq);

  const { rowCount } = await database
    .update(memberships)
    .set({ lastReadSeq: seq })
    .where(and(matchMembership({ conversationId, userId }), lt(memberships.lastReadSeq, seq)));
  if (rowCount === 0) {
    return;
  }
  events.publishToUsers([userId], 'conversation:changed', { conversationId });

  // Sending marks everything earlier as read, so only the latest sender can have messages that nobody has read.
  const [latestMessage] = await database
    .select({ senderId: messages.senderId })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        eq(messages.seq, conversation.lastSeq),
        matchSharing('sharesReadReceipts', userId, messages.senderId),
      ),
    );
  if (latestMessage && latestMessage.senderId !== userId) {
    events.publishToUsers([latestMessage.senderId], 'conversation:peer-read', { conversationId, seq });
  }
}

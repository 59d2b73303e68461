import type { ClearHistoryRequest } from '@tern/protocol';
import { and, eq, lte, sql } from 'drizzle-orm';
import { clamp } from 'es-toolkit';

import { memberships } from '../../database/schema/conversations';
import { hiddenMessages, messages } from '../../database/schema/messages';
import type { ServiceContext } from '../context';
import { matchMembership, type MembershipKey } from './conversationAccess';
import { lockConversation } from './lockConversation';
import { defineMessageQuery } from '../messages/selectMessages';
import { deleteUnusedTranslations } from '../translations/deleteTranslations';

const selectLastClearedMessage = defineMessageQuery('select_last_cleared_message', {
  filter: lte(messages.seq, sql.placeholder('lastSeq')),
  limit: 1,
});

/** Hides the messages up to `throughSeq` from one member, on all of their devices. */
export async function clearHistory(
  { database, events }: ServiceContext,
  key: MembershipKey,
  { throughSeq, hidesConversation }: ClearHistoryRequest,
): Promise<void> {
  const { conversationId, userId } = key;
  await database.transaction(async (transaction) => {
    const { conversation, membership } = await lockConversation(transaction, key);
    const lastSeq = clamp(throughSeq, membership.historyStartSeq, membership.historyEndSeq ?? conversation.lastSeq);
    const [lastMessage] = await selectLastClearedMessage(transaction, key, { lastSeq });

    await transaction
      .update(memberships)
      .set({
        historyStartSeq: lastSeq,
        historyVersion: membership.historyVersion + 1,
        lastReadSeq: sql`greatest(${memberships.lastReadSeq}, ${lastSeq})`,
        lastClearedMessageAt: lastMessage && new Date(lastMessage.createdAt),
        isMarkedUnread: false,
        isHidden: hidesConversation || conversation.lastSeq === 0,
        ...(hidesConversation && { isPinned: false }),
      })
      .where(matchMembership(key));
    await transaction
      .delete(hiddenMessages)
      .where(
        and(
          eq(hiddenMessages.userId, userId),
          eq(hiddenMessages.conversationId, conversationId),
          lte(hiddenMessages.seq, lastSeq),
        ),
      );
    await deleteUnusedTranslations(transaction, { conversationId, firstSeq: membership.historyStartSeq + 1, lastSeq });
  });

  events.publishToUsers([userId], 'conversation:changed', { conversationId });
}

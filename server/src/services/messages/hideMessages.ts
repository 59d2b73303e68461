import { and, inArray } from 'drizzle-orm';

import { memberships } from '../../database/schema/conversations';
import { hiddenMessages, messages } from '../../database/schema/messages';
import type { ServiceContext } from '../context';
import { isMessageVisible, matchMembership, type MembershipKey } from '../conversations/conversationAccess';
import { lockConversation } from '../conversations/lockConversation';
import { deleteUnusedTranslations } from '../translations/deleteTranslations';

/** Deletes messages for one member. Returns their new `historyVersion`, or null if they could see none of `seqs`. */
export async function hideMessages(
  context: ServiceContext,
  key: MembershipKey,
  seqs: number[],
): Promise<number | null> {
  const { conversationId, userId } = key;
  const newHistoryVersion = await context.database.transaction(async (transaction) => {
    const { membership } = await lockConversation(transaction, key);
    const { rowCount } = await transaction.insert(hiddenMessages).select(
      transaction
        .select({ userId: memberships.userId, conversationId: messages.conversationId, seq: messages.seq })
        .from(memberships)
        .innerJoin(messages, isMessageVisible)
        .where(and(matchMembership(key), inArray(messages.seq, seqs))),
    );
    if (rowCount === 0) {
      return null;
    }

    const historyVersion = membership.historyVersion + 1;
    await transaction.update(memberships).set({ historyVersion }).where(matchMembership(key));
    await deleteUnusedTranslations(transaction, {
      conversationId,
      firstSeq: Math.min(...seqs),
      lastSeq: Math.max(...seqs),
    });
    return historyVersion;
  });

  if (newHistoryVersion !== null) {
    context.events.publishToUsers([userId], 'conversation:changed', { conversationId });
  }
  return newHistoryVersion;
}

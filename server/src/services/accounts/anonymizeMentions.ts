import { formatMention } from '@tern/protocol';
import { and, eq, like, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { conversations } from '../../database/schema/conversations';
import { hasMention, messages } from '../../database/schema/messages';
import type { ServiceContext } from '../context';
import type { StoredMessage } from '../messages/findStoredMessage';
import { updateMessage } from '../messages/updateMessage';
import { deleteSegmentsFrom } from '../search/segmentWrites';
import { deleteMessageTranslations } from '../translations/deleteTranslations';

// The app shows a mention under its own text for a deleted user. This label is only what is stored.
const ANONYMOUS_NAME = 'Deleted user';

function matchMentionsOf(userId: string): SQL | undefined {
  return and(hasMention, like(messages.body, `%](tern://users/${userId})%`));
}

/** A mention stores the name that the user had when it was written. Uses one transaction a conversation. */
export async function anonymizeMentions({ database, events }: ServiceContext, userId: string): Promise<void> {
  const mentioningConversations = await database
    .selectDistinct({ id: messages.conversationId })
    .from(messages)
    .where(matchMentionsOf(userId));

  for (const { id } of mentioningConversations) {
    const changes = await database.transaction((transaction) => rewriteMentions(transaction, id, userId));
    for (const { message, viewerIds } of changes) {
      events.publishToUsers(viewerIds, 'messages:changed', [message]);
    }
  }
}

async function rewriteMentions(
  transaction: Database,
  conversationId: string,
  userId: string,
): Promise<StoredMessage[]> {
  // A forwarded mention can be in a conversation to which `lockConversation` would refuse the user access.
  await transaction.select().from(conversations).where(eq(conversations.id, conversationId)).for('no key update');

  const pattern = String.raw`\[[^\[\]\n]+\]\(tern://users/${userId}\)`;
  const replacement = formatMention({ userId, name: ANONYMOUS_NAME });
  const rows = await transaction
    .select({
      id: messages.id,
      seq: messages.seq,
      body: sql<string>`regexp_replace(${messages.body}, ${pattern}, ${replacement}, 'g')`,
    })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), matchMentionsOf(userId)));

  const changes: StoredMessage[] = [];
  for (const { id, seq, body } of rows) {
    changes.push(await updateMessage(transaction, { id, conversationId, seq }, { body }));
    await deleteMessageTranslations(transaction, { conversationId, seq });
    await deleteSegmentsFrom(transaction, conversationId, seq);
  }
  return changes;
}

import { and, eq, gte, sql } from 'drizzle-orm';

import { findStoredMessage, type StoredMessage } from './findStoredMessage';
import type { Database } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { conversations, memberships } from '../../database/schema/conversations';
import { messages, type MessageRow } from '../../database/schema/messages';

export type MessageUpdate = Partial<
  Pick<MessageRow, 'kind' | 'body' | 'details' | 'attachmentId' | 'reactions' | 'editedAt' | 'recalledAt'>
>;

/**
 * Writes `update` with the conversation's next `changeVersion`. The transaction must hold the conversation's lock,
 * and its caller must publish the result as `messages:changed` after the commit.
 */
export async function updateMessage(
  transaction: Database,
  { id, conversationId, seq }: Pick<MessageRow, 'id' | 'conversationId' | 'seq'>,
  update: MessageUpdate,
): Promise<StoredMessage> {
  const versions = await transaction
    .update(conversations)
    .set({ changeVersion: sql`${conversations.changeVersion} + 1` })
    .where(eq(conversations.id, conversationId))
    .returning({ changeVersion: conversations.changeVersion });
  const { changeVersion } = requireRow(versions);
  await transaction
    .update(messages)
    .set({ ...update, changeVersion })
    .where(eq(messages.id, id));
  await transaction
    .update(memberships)
    .set({ lastChangeVersion: changeVersion })
    .where(and(eq(memberships.conversationId, conversationId), gte(memberships.historyEndSeq, seq)));

  const storedMessage = await findStoredMessage(transaction, id);
  if (!storedMessage) {
    throw new Error(`Message id ${id} does not exist`);
  }
  return storedMessage;
}

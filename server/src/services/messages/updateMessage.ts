import { eq, sql } from 'drizzle-orm';

import { findStoredMessage, type StoredMessage } from './findStoredMessage';
import type { Database } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { conversations } from '../../database/schema/conversations';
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
  { id, conversationId }: Pick<MessageRow, 'id' | 'conversationId'>,
  update: MessageUpdate,
): Promise<StoredMessage> {
  const versions = await transaction
    .update(conversations)
    .set({ changeVersion: sql`${conversations.changeVersion} + 1` })
    .where(eq(conversations.id, conversationId))
    .returning({ changeVersion: conversations.changeVersion });
  await transaction
    .update(messages)
    .set({ ...update, ...requireRow(versions) })
    .where(eq(messages.id, id));

  const storedMessage = await findStoredMessage(transaction, id);
  if (!storedMessage) {
    throw new Error(`Message id ${id} does not exist`);
  }
  return storedMessage;
}

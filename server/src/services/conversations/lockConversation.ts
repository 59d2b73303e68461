import { sql } from 'drizzle-orm';

import { requireConversationAccess, type ConversationAccess, type MembershipKey } from './conversationAccess';
import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { conversations } from '../../database/schema/conversations';

/** Takes the lock of `lockConversation` without checking access. The id order avoids deadlocks with batches of sends. */
export async function lockConversationRows(transaction: Database, conversationIds: string[]): Promise<void> {
  await transaction.execute(sql`
    update conversations set lock_version = lock_version + 1
    where id = any(array(
      select id from conversations where ${matchAnyId(conversations.id, conversationIds)} order by id for no key update
    ))
  `);
}

/**
 * Takes the conversation's row lock, then checks the user's access. Every transaction that changes the
 * conversation's messages, or who may send or see them, starts with it.
 */
export async function lockConversation(transaction: Database, key: MembershipKey): Promise<ConversationAccess> {
  await lockConversationRows(transaction, [key.conversationId]);
  return requireConversationAccess(transaction, key);
}

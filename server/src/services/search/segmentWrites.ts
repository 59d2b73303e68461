import { and, eq, gte, max, sql } from 'drizzle-orm';
import { takeWhile } from 'es-toolkit';

import { packSegments } from './packSegments';
import type { Database } from '../../database/connectDatabase';
import { messages } from '../../database/schema/messages';
import { searchSegments } from '../../database/schema/search';
import { messageJson } from '../messages/messageJson';

// A batch must be larger than the largest segment, of 950 empty lines, in order to advance.
export const INDEXING_BATCH_SIZE = 2000;

/** An advisory lock, because the conversation's row lock would make sends wait for indexing. */
async function lockSegments(transaction: Database, conversationId: string): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext('search_segments'), hashtext(${conversationId}))`,
  );
}

/** Indexes one batch of messages older than `cutoff`, from the start of the last segment. Returns its size. */
export async function extendSegments(transaction: Database, conversationId: string, cutoff: Date): Promise<number> {
  await lockSegments(transaction, conversationId);
  const lastSegmentSeq = transaction
    .select({ seq: max(searchSegments.firstSeq) })
    .from(searchSegments)
    .where(eq(searchSegments.conversationId, conversationId));
  const rows = await transaction
    .select({ message: messageJson })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), gte(messages.seq, sql`coalesce(${lastSegmentSeq}, 1)`)))
    .orderBy(messages.seq)
    .limit(INDEXING_BATCH_SIZE);
  const batch = takeWhile(
    rows.map((row) => row.message),
    (message) => message.createdAt < cutoff.getTime(),
  );

  if (batch.length > 0) {
    await transaction
      .insert(searchSegments)
      .values(packSegments(conversationId, batch))
      .onConflictDoUpdate({
        target: [searchSegments.conversationId, searchSegments.firstSeq],
        set: {
          lastSeq: sql`excluded.last_seq`,
          oldestMessageAt: sql`excluded.oldest_message_at`,
          newestMessageAt: sql`excluded.newest_message_at`,
          fileNames: sql`excluded.file_names`,
          texts: sql`excluded.texts`,
        },
      });
  }
  return batch.length;
}

/** For a transaction that rewrites a message after its recall window. The worker indexes from `seq` on again. */
export async function deleteSegmentsFrom(transaction: Database, conversationId: string, seq: number): Promise<void> {
  await lockSegments(transaction, conversationId);
  await transaction
    .delete(searchSegments)
    .where(and(eq(searchSegments.conversationId, conversationId), gte(searchSegments.lastSeq, seq)));
}

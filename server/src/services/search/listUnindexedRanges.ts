import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { conversations } from '../../database/schema/conversations';
import { messages } from '../../database/schema/messages';
import { searchSegments } from '../../database/schema/search';

/** The messages of one conversation above `indexedSeq`, up to `lastSeq`. */
export interface UnindexedRange {
  conversationId: string;
  indexedSeq: number;
  lastSeq: number;
}

interface RangeQuery {
  /** A condition on `conversations`. */
  filter?: SQL;
  /** Keeps only the ranges whose first message is older. */
  startsBefore?: Date;
}

export async function listUnindexedRanges(
  database: Database,
  { filter, startsBefore }: RangeQuery,
): Promise<UnindexedRange[]> {
  const lastSegment = database
    .select({ lastSeq: searchSegments.lastSeq })
    .from(searchSegments)
    .where(eq(searchSegments.conversationId, conversations.id))
    .orderBy(desc(searchSegments.firstSeq))
    .limit(1)
    .as('last_segment');
  const indexedSeq = sql<number>`coalesce(${lastSegment.lastSeq}, 0)`;
  const startTime = sql`(
    select ${messages.createdAt} from ${messages}
    where ${messages.conversationId} = ${conversations.id} and ${messages.seq} = ${indexedSeq} + 1
  )`;

  return database
    .select({
      conversationId: conversations.id,
      indexedSeq,
      lastSeq: conversations.lastSeq,
    })
    .from(conversations)
    .leftJoinLateral(lastSegment, sql`true`)
    .where(and(lt(indexedSeq, conversations.lastSeq), filter, startsBefore && lt(startTime, startsBefore)));
}

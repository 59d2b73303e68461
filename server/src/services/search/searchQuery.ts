import { SEARCH_PAGE_SIZE, type SearchCursor, type SearchFields, type SearchHit } from '@tern/protocol';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { orderBy, uniqBy } from 'es-toolkit';

import type { Database } from '../../database/connectDatabase';
import { memberships } from '../../database/schema/conversations';
import { messages } from '../../database/schema/messages';
import { isMessageVisible, matchMembership } from '../conversations/conversationAccess';
import { messageJson } from '../messages/messageJson';

/** One more than a page shows whether another page follows. */
export const HIT_LIMIT = SEARCH_PAGE_SIZE + 1;

export interface SearchQuery {
  userId: string;
  terms: string[];
  fields: (keyof SearchFields)[];
  conversationId?: string;
  cursor?: SearchCursor;
}

/** Selects the `memberships` rows of the conversations to search. */
export function matchSearchedMemberships({ userId, conversationId }: SearchQuery): SQL {
  return conversationId ? matchMembership({ conversationId, userId }) : eq(memberships.userId, userId);
}

/** `strpos` has no wildcards. It skips further with a longer term, so that one is tested first. */
export function matchTerms(searchText: SQLWrapper, terms: string[]): SQL | undefined {
  const sortedTerms = terms.toSorted((first, second) => second.length - first.length);
  return and(...sortedTerms.map((term) => sql`strpos(${searchText}, ${term}) > 0`));
}

/**
 * Every hit passes through here. Returns the newest candidates after the cursor that the user may see.
 * `candidates` selects `conversation_id`, `seq` and `translated_text`.
 */
export async function selectVisibleHits(
  database: Database,
  { userId, cursor }: SearchQuery,
  candidates: SQL,
): Promise<SearchHit[]> {
  const isAfterCursor =
    cursor &&
    sql`(${messages.createdAt}, ${messages.conversationId}, ${messages.seq})
      < (${new Date(cursor.createdAt)}, ${cursor.conversationId}, ${cursor.seq})`;

  // `limit 1` keeps the planner from turning the key lookups into a scan of all the user's messages.
  const { rows } = await database.execute<SearchHit>(sql`
    select ${messageJson} as message, candidate.translated_text as "translatedText"
    from (${candidates}) candidate
    cross join lateral (
      select * from ${messages} where conversation_id = candidate.conversation_id and seq = candidate.seq limit 1
    ) as ${messages}
    join ${memberships} on ${and(eq(memberships.userId, userId), isMessageVisible, isAfterCursor)}
    order by ${messages.createdAt} desc, ${messages.conversationId} desc, ${messages.seq} desc
    limit ${HIT_LIMIT}
  `);
  return rows;
}

/** Sorts like `selectVisibleHits`. Of several hits for one message, the first in `hits` stays. */
export function mergeHits(hits: SearchHit[]): SearchHit[] {
  return orderBy(
    uniqBy(hits, (hit) => hit.message.id),
    [(hit) => hit.message.createdAt, (hit) => hit.message.conversationId, (hit) => hit.message.seq],
    ['desc', 'desc', 'desc'],
  ).slice(0, HIT_LIMIT);
}

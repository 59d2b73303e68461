import { containsTerms, getSearchFields, type Message, type SearchHit } from '@tern/protocol';
import { sql } from 'drizzle-orm';

import type { UnindexedRange } from './listUnindexedRanges';
import { selectVisibleHits, type SearchQuery } from './searchQuery';
import type { Database } from '../../database/connectDatabase';

type UnindexedMessage = Pick<Message, 'conversationId' | 'seq' | 'kind' | 'body' | 'details'>;

async function selectUnindexedMessages(database: Database, ranges: UnindexedRange[]): Promise<UnindexedMessage[]> {
  // `offset 0` keeps one index scan for each range, which the planner would turn into a join over all messages.
  const { rows } = await database.execute<UnindexedMessage>(sql`
    select "conversationId", seq, kind, coalesce(body, '') as body, coalesce(details, '{}') as details
    from json_to_recordset(${JSON.stringify(ranges)}) as ("conversationId" uuid, "indexedSeq" int, "lastSeq" int),
      lateral (
        select * from messages
        where conversation_id = "conversationId" and seq > "indexedSeq" and seq <= "lastSeq"
        offset 0
      ) messages
  `);
  return rows;
}

/** Reads every message in `ranges`, because only TypeScript can remove markup and accents as the index does. */
export async function findUnindexedHits(
  database: Database,
  query: SearchQuery,
  ranges: UnindexedRange[],
): Promise<SearchHit[]> {
  const matches = (await selectUnindexedMessages(database, ranges)).filter((message) => {
    const searchFields = getSearchFields(message);
    return query.fields.some((field) => containsTerms(searchFields[field], query.terms));
  });

  const candidates = sql`
    select *, null as translated_text from unnest(
      ${sql.param(matches.map((message) => message.conversationId))}::uuid[],
      ${sql.param(matches.map((message) => message.seq))}::int[]
    ) as matches (conversation_id, seq)`;
  return selectVisibleHits(database, query, candidates);
}

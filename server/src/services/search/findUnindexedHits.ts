import { containsTerms, getSearchFields, type SearchHit } from '@tern/protocol';
import { sql } from 'drizzle-orm';

import type { UnindexedRange } from './listUnindexedRanges';
import { selectVisibleHits, type SearchQuery } from './searchQuery';
import type { Database } from '../../database/connectDatabase';

/** Reads every message in `ranges`, because only TypeScript can remove markup and accents as the index does. */
export async function findUnindexedHits(
  database: Database,
  query: SearchQuery,
  ranges: UnindexedRange[],
): Promise<SearchHit[]> {
  const candidates = sql`
    select "conversationId" as conversation_id, generate_series("indexedSeq" + 1, "lastSeq") as seq, null as translated_text
    from json_to_recordset(${JSON.stringify(ranges)}) as ("conversationId" uuid, "indexedSeq" int, "lastSeq" int)`;
  const visibleCandidates = await selectVisibleHits(database, query, candidates, null);

  return visibleCandidates.filter(({ message }) => {
    const searchFields = getSearchFields(message);
    return query.fields.some((field) => containsTerms(searchFields[field], query.terms));
  });
}

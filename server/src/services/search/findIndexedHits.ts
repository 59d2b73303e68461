import type { SearchFields, SearchHit } from '@tern/protocol';
import { and, eq, gt, gte, isNotNull, lt, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import {
  HIT_LIMIT,
  matchSearchedMemberships,
  matchTerms,
  mergeHits,
  selectVisibleHits,
  type SearchQuery,
} from './searchQuery';
import type { Database } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { memberships } from '../../database/schema/conversations';
import { searchSegments } from '../../database/schema/search';
import { MAX_SEQ } from '../conversations/conversationAccess';

const MAX_BATCH_SIZE = 500;
export const RECENT_PERIOD_MS = 14 * 24 * 60 * 60_000;

function matchFields({ fields, terms }: SearchQuery, columns: Record<keyof SearchFields, SQLWrapper>): SQL | undefined {
  // `is not null` lets a search for file names use the partial index.
  return or(...fields.map((field) => and(isNotNull(columns[field]), matchTerms(columns[field], terms))));
}

/** Scans the user's segments in a period. The ids are sorted by the segment's newest message, descending. */
async function listMatchingSegmentIds(database: Database, query: SearchQuery, isInPeriod: SQL): Promise<number[]> {
  const filter = and(
    matchSearchedMemberships(query),
    gt(searchSegments.lastSeq, memberships.historyStartSeq),
    lte(searchSegments.firstSeq, sql`coalesce(${memberships.historyEndSeq}, ${MAX_SEQ})`),
    isInPeriod,
    query.cursor && lte(searchSegments.oldestMessageAt, new Date(query.cursor.createdAt)),
    matchFields(query, { text: searchSegments.texts, fileName: searchSegments.fileNames }),
  );
  const rows = await database
    .select({
      ids: sql<number[] | null>`json_agg(${searchSegments.id} order by ${searchSegments.newestMessageAt} desc)`,
    })
    .from(memberships)
    .innerJoin(searchSegments, eq(searchSegments.conversationId, memberships.conversationId))
    .where(filter);
  return requireRow(rows).ids ?? [];
}

function selectSegmentHits(database: Database, query: SearchQuery, segmentIds: number[]): Promise<SearchHit[]> {
  const candidates = sql`
    select conversation_id, first_seq + line.number::int - 1 as seq, null as translated_text
    from ${searchSegments},
      unnest(string_to_array(texts, chr(10)), string_to_array(file_names, chr(10)))
        with ordinality as line (text, file_name, number)
    where id = any(${sql.param(segmentIds)}::bigint[])
      and ${matchFields(query, { text: sql`line.text`, fileName: sql`line.file_name` })}`;
  return selectVisibleHits(database, query, candidates);
}

async function getNewestMessageTime(database: Database, segmentId: number): Promise<number> {
  const [segment] = await database
    .select({ newestMessageAt: searchSegments.newestMessageAt })
    .from(searchSegments)
    .where(eq(searchSegments.id, segmentId));
  // A segment that was deleted after the scan gives no bound on the following ones.
  return segment?.newestMessageAt.getTime() ?? Infinity;
}

/** Splits the matching segments into messages, newest first, until no remaining segment can change the page. */
async function findHitsInPeriod(database: Database, query: SearchQuery, isInPeriod: SQL): Promise<SearchHit[]> {
  const segmentIds = await listMatchingSegmentIds(database, query, isInPeriod);
  let hits: SearchHit[] = [];
  let batchSize = HIT_LIMIT;

  while (segmentIds[0] !== undefined) {
    const lastHit = hits[HIT_LIMIT - 1];
    if (lastHit && lastHit.message.createdAt > (await getNewestMessageTime(database, segmentIds[0]))) {
      break;
    }
    hits = mergeHits([...hits, ...(await selectSegmentHits(database, query, segmentIds.splice(0, batchSize)))]);
    batchSize = Math.min(4 * batchSize, MAX_BATCH_SIZE);
  }
  return hits;
}

/** Scans the older segments only if the last RECENT_PERIOD_MS before the cursor, or before `now`, do not fill the page. */
export async function findIndexedHits(database: Database, query: SearchQuery, now: Date): Promise<SearchHit[]> {
  const periodStart = new Date((query.cursor?.createdAt ?? now.getTime()) - RECENT_PERIOD_MS);
  const recentHits = await findHitsInPeriod(database, query, gte(searchSegments.newestMessageAt, periodStart));
  const lastHit = recentHits[HIT_LIMIT - 1];
  if (lastHit && lastHit.message.createdAt >= periodStart.getTime()) {
    return recentHits;
  }

  // Unlike `newestMessageAt`, `oldestMessageAt` does not change when the worker extends a segment between the scans.
  const olderHits = await findHitsInPeriod(database, query, lt(searchSegments.oldestMessageAt, periodStart));
  return mergeHits([...recentHits, ...olderHits]);
}

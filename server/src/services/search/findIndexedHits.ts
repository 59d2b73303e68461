import type { SearchFields, SearchHit } from '@tern/protocol';
import { and, eq, gt, gte, isNotNull, lt, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';

import {
  HIT_LIMIT,
  matchSearchedMemberships,
  matchTerms,
  mergeHits,
  selectVisibleHits,
  type SearchQuery,
} from './searchQuery';
import type { Database } from '../../database/connectDatabase';
import { memberships } from '../../database/schema/conversations';
import { searchSegments } from '../../database/schema/search';
import { MAX_SEQ } from '../conversations/conversationAccess';

const MAX_BATCH_SIZE = 500;
const DAY_MS = 24 * 60 * 60_000;

/** The history is scanned in periods, newest first. Each reaches back to one of these ages. */
export const PERIOD_MAX_AGES_MS = [14 * DAY_MS, 90 * DAY_MS, Infinity];

// PostgreSQL scans a user's segments on one core. Conversation ids are random, so this id splits the work in two.
const MIDDLE_UUID = '80000000-0000-0000-0000-000000000000';
const SCAN_PARTITIONS = [lt(memberships.conversationId, MIDDLE_UUID), gte(memberships.conversationId, MIDDLE_UUID)];

interface MatchingSegment {
  id: number;
  newestMessageAt: Date;
}

function matchFields({ fields, terms }: SearchQuery, columns: Record<keyof SearchFields, SQLWrapper>): SQL | undefined {
  // `is not null` lets a search for file names use the partial index.
  return or(...fields.map((field) => and(isNotNull(columns[field]), matchTerms(columns[field], terms))));
}

async function scanSegments(database: Database, query: SearchQuery, scanFilter?: SQL): Promise<MatchingSegment[]> {
  const filter = and(
    matchSearchedMemberships(query),
    gt(searchSegments.lastSeq, memberships.historyStartSeq),
    lte(searchSegments.firstSeq, sql`coalesce(${memberships.historyEndSeq}, ${MAX_SEQ})`),
    scanFilter,
    matchFields(query, { text: searchSegments.texts, fileName: searchSegments.fileNames }),
  );
  return database
    .select({ id: searchSegments.id, newestMessageAt: searchSegments.newestMessageAt })
    .from(memberships)
    .innerJoin(searchSegments, eq(searchSegments.conversationId, memberships.conversationId))
    .where(filter);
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

/** Whether `hits` fill the page with messages that are newer than `date`. */
function isPageFullAfter(hits: SearchHit[], date: Date): boolean {
  const lastHit = hits[HIT_LIMIT - 1];
  return lastHit !== undefined && lastHit.message.createdAt > date.getTime();
}

/** Splits the period's matching segments into messages, newest first, until no remaining segment can change the page. */
async function addPeriodHits(
  database: Database,
  query: SearchQuery,
  isInPeriod: SQL | undefined,
  previousHits: SearchHit[],
): Promise<SearchHit[]> {
  const segmentLists = await Promise.all(
    SCAN_PARTITIONS.map((isInPartition) => scanSegments(database, query, and(isInPartition, isInPeriod))),
  );
  const segments = orderBy(segmentLists.flat(), ['newestMessageAt'], ['desc']);
  let hits = previousHits;
  let batchSize = HIT_LIMIT;

  while (segments[0] && !isPageFullAfter(hits, segments[0].newestMessageAt)) {
    const segmentIds = segments.splice(0, batchSize).map((segment) => segment.id);
    hits = mergeHits([...hits, ...(await selectSegmentHits(database, query, segmentIds))]);
    batchSize = Math.min(4 * batchSize, MAX_BATCH_SIZE);
  }
  return hits;
}

/** Scans a period only if the newer ones do not fill the page. Ages count from the cursor, or from `now`. */
export async function findIndexedHits(database: Database, query: SearchQuery, now: Date): Promise<SearchHit[]> {
  const referenceTime = query.cursor?.createdAt ?? now.getTime();
  let periodEnd = query.cursor && new Date(referenceTime);
  let hits: SearchHit[] = [];

  for (const maxAgeMs of PERIOD_MAX_AGES_MS) {
    const periodStart = new Date(Math.max(referenceTime - maxAgeMs, 0));
    // Unlike `newestMessageAt`, `oldestMessageAt` does not change when the worker extends a segment between the scans.
    const isInPeriod = and(
      gt(searchSegments.newestMessageAt, periodStart),
      periodEnd && lte(searchSegments.oldestMessageAt, periodEnd),
    );
    hits = await addPeriodHits(database, query, isInPeriod, hits);
    if (isPageFullAfter(hits, periodStart)) {
      break;
    }
    periodEnd = periodStart;
  }
  return hits;
}

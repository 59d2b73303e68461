import {
  ApiError,
  createSearchPage,
  getSearchTerms,
  SEARCH_FIELDS_BY_SCOPE,
  type SearchPage,
  type SearchRequest,
} from '@tern/protocol';
import { inArray } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { conversations, memberships } from '../../database/schema/conversations';
import type { ServiceContext } from '../context';
import { findIndexedHits } from './findIndexedHits';
import { findTranslationHits } from './findTranslationHits';
import { findUnindexedHits } from './findUnindexedHits';
import { indexMessages } from './indexMessages';
import { listUnindexedRanges, type UnindexedRange } from './listUnindexedRanges';
import { matchSearchedMemberships, mergeHits, type SearchQuery } from './searchQuery';
import { requireConversationAccess } from '../conversations/conversationAccess';

const BACKLOG_MESSAGE_COUNT = 2000;
const MAX_UNINDEXED_MESSAGE_COUNT = 20_000;

function countMessages(ranges: UnindexedRange[]): number {
  return sumBy(ranges, (range) => range.lastSeq - range.indexedSeq);
}

/** Returns the ranges to read directly. If the worker is far behind, it first indexes the searched conversations. */
async function prepareIndex(context: ServiceContext, query: SearchQuery): Promise<UnindexedRange[]> {
  const { database } = context;
  const filter = inArray(
    conversations.id,
    database.select({ id: memberships.conversationId }).from(memberships).where(matchSearchedMemberships(query)),
  );
  const ranges = await listUnindexedRanges(database, { filter });
  if (countMessages(ranges) <= BACKLOG_MESSAGE_COUNT) {
    return ranges;
  }

  await indexMessages(context, filter);
  const remainingRanges = await listUnindexedRanges(database, { filter });
  if (countMessages(remainingRanges) > MAX_UNINDEXED_MESSAGE_COUNT) {
    throw new ApiError('server_busy', `Over ${MAX_UNINDEXED_MESSAGE_COUNT} searched messages are not indexed yet`, 1);
  }
  return remainingRanges;
}

export async function searchMessages(
  context: ServiceContext,
  userId: string,
  { query: queryText, scope, conversationId, cursor }: SearchRequest,
): Promise<SearchPage> {
  const { clock, database, rateLimiter } = context;
  await rateLimiter.consumePoints('searches', userId);
  if (conversationId) {
    await requireConversationAccess(database, { conversationId, userId });
  }

  const query = {
    userId,
    terms: getSearchTerms(queryText),
    fields: SEARCH_FIELDS_BY_SCOPE[scope],
    conversationId,
    cursor,
  };
  // The ranges are read before the index, so that a message indexed in between is found twice instead of never.
  const unindexedRanges = await prepareIndex(context, query);
  const hitLists = await Promise.all([
    findIndexedHits(database, query, clock.now()),
    findUnindexedHits(database, query, unindexedRanges),
    findTranslationHits(database, query),
  ]);
  return createSearchPage(mergeHits(hitLists.flat()));
}

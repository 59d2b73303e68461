import { RECALL_WINDOW_MS } from '@tern/protocol';
import type { SQL } from 'drizzle-orm';
import { shuffle } from 'es-toolkit';

import type { ServiceContext } from '../context';
import { listUnindexedRanges } from './listUnindexedRanges';
import { extendSegments, INDEXING_BATCH_SIZE } from './segmentWrites';

/**
 * A message is indexed only once it can no longer be recalled or edited, so recalled text never enters the index.
 * The margin covers differences between the processes' clocks.
 */
export const INDEXING_DELAY_MS = RECALL_WINDOW_MS + 8 * 60_000;

// These limits keep a run from taking noticeable time from sends.
const MAX_MESSAGES_PER_RUN = 20_000;
const MAX_CONVERSATIONS_PER_RUN = 500;

/** Runs as a worker on all conversations, or on those that match `filter` when a search finds a backlog. */
export async function indexMessages({ database, clock }: ServiceContext, filter?: SQL): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - INDEXING_DELAY_MS);
  const ranges = await listUnindexedRanges(database, { filter, startsBefore: cutoff });
  let messageCount = 0;

  // A random order starves no conversation, and gives concurrent processes different ones.
  for (const { conversationId } of shuffle(ranges).slice(0, MAX_CONVERSATIONS_PER_RUN)) {
    let batchSize = INDEXING_BATCH_SIZE;
    while (batchSize === INDEXING_BATCH_SIZE && messageCount < MAX_MESSAGES_PER_RUN) {
      batchSize = await database.transaction((transaction) => extendSegments(transaction, conversationId, cutoff));
      messageCount += batchSize;
    }
  }
}

import type { QueryFunction, QueryKey } from '@tanstack/query-core';
import { hasErrorCode, type Moment } from '@tern/protocol';

import { getMomentKey, updateCachedMoment } from './momentCache';
import { fetchMoment } from '../api/moments';
import type { SessionCore } from '../session/SessionCore';

const DETAIL_CACHE_DURATION_MS = 5 * 60_000;

interface MomentQueryOptions {
  queryKey: QueryKey;
  queryFn: QueryFunction<Moment | null>;
  staleTime: number;
  gcTime: number;
}

export function ignoreNotFound(error: unknown): null {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
  return null;
}

/** Fetching one post also updates its copies in the feed and the timelines. */
export function getMomentQueryOptions({ http, queryClient }: SessionCore, momentId: string): MomentQueryOptions {
  return {
    queryKey: getMomentKey(momentId),
    async queryFn({ signal }) {
      const moment = await fetchMoment(http, momentId).catch(ignoreNotFound);
      if (!signal.aborted) {
        updateCachedMoment(queryClient, momentId, () => moment);
      }
      return moment;
    },
    staleTime: 0,
    gcTime: DETAIL_CACHE_DURATION_MS,
  };
}

/** Replaces any request in flight, whose response may predate the change. A failure leaves the cache as it is. */
export async function refreshMoment(core: SessionCore, momentId: string): Promise<void> {
  await core.queryClient.cancelQueries({ queryKey: getMomentKey(momentId) });
  await core.queryClient.prefetchQuery(getMomentQueryOptions(core, momentId));
}

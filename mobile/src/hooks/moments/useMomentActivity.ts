import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { MomentActivity, MomentActivityPage } from '@tern/protocol';
import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { fetchMomentActivityPage } from '@/services/api/moments';
import { MOMENT_ACTIVITY_QUERY_KEY } from '@/services/moments/momentCache';

import { useMarkMomentsRead, useMomentStatus } from './useMomentStatus';

interface MomentActivityState {
  query: UseInfiniteQueryResult<MomentActivity[]>;
  /** The read position when the list was opened. Later rows stay highlighted until it closes. */
  initialReadAt: number;
}

function listActivities({ pages }: InfiniteData<MomentActivityPage>): MomentActivity[] {
  return pages.flatMap((page) => page.activities);
}

/** Loads the activity list and marks it read. */
export function useMomentActivity(): MomentActivityState {
  const { http } = useSession();
  const [initialReadAt] = useState(useMomentStatus().activityReadAt);
  const query = useInfiniteQuery({
    queryKey: MOMENT_ACTIVITY_QUERY_KEY,
    queryFn: ({ pageParam }) => fetchMomentActivityPage(http, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listActivities,
  });
  useMarkMomentsRead('activityReadAt', query.data?.[0]?.createdAt);
  return { query, initialReadAt };
}

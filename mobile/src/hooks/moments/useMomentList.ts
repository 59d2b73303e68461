import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Moment, MomentPage } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { fetchMomentPage } from '@/services/api/moments';
import { getMomentListKey, MOMENT_STATUS_QUERY_KEY } from '@/services/moments/momentCache';

function listMoments({ pages }: InfiniteData<MomentPage>): Moment[] {
  return pages.flatMap((page) => page.moments);
}

/** The feed, or the timeline of `authorId`. */
export function useMomentList(authorId?: string): UseInfiniteQueryResult<Moment[]> {
  const { http } = useSession();
  return useInfiniteQuery({
    queryKey: getMomentListKey(authorId),
    queryFn: ({ pageParam }) => fetchMomentPage(http, authorId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listMoments,
    // No event reports that a friend has moved the user to another category.
    staleTime: 0,
  });
}

/** Replaces the list with its newest page. */
export function useRefreshMomentList(authorId?: string): UseMutationResult<void, Error, void> {
  const { http, queryClient } = useSession();
  return useMutation({
    async mutationFn() {
      const queryKey = getMomentListKey(authorId);
      const page = await fetchMomentPage(http, authorId, null);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<InfiniteData<MomentPage>>(queryKey, { pages: [page], pageParams: [null] });
      await queryClient.invalidateQueries({ queryKey: MOMENT_STATUS_QUERY_KEY });
    },
  });
}

import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/query-core';
import type { Moment, MomentPage, UserProfile } from '@tern/protocol';

export const MOMENTS_QUERY_KEY = ['moments'];
export const MOMENT_LISTS_QUERY_KEY = ['moments', 'lists'];
export const MOMENT_ACTIVITY_QUERY_KEY = ['moments', 'activity'];
export const MOMENT_STATUS_QUERY_KEY = ['moments', 'status'];

/** The key of the feed, or of the timeline of `authorId`. */
export function getMomentListKey(authorId?: string): QueryKey {
  return [...MOMENT_LISTS_QUERY_KEY, authorId ?? 'feed'];
}

/** Its data is null for a post that is deleted or hidden. It is also the key of the post's like mutation. */
export function getMomentKey(momentId: string): QueryKey {
  return [...MOMENTS_QUERY_KEY, 'detail', momentId];
}

export function findListedMoment(queryClient: QueryClient, momentId: string): Moment | undefined {
  return queryClient
    .getQueriesData<InfiniteData<MomentPage>>({ queryKey: MOMENT_LISTS_QUERY_KEY })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.moments) ?? [])
    .find((moment) => moment.id === momentId);
}

/** Changes every cached copy of a post. Returning null from `update` removes the post. */
export function updateCachedMoment(
  queryClient: QueryClient,
  momentId: string,
  update: (moment: Moment) => Moment | null,
): void {
  function updatePage(page: MomentPage): MomentPage {
    return {
      ...page,
      moments: page.moments.flatMap((moment) => (moment.id === momentId ? (update(moment) ?? []) : moment)),
    };
  }

  queryClient.setQueriesData<InfiniteData<MomentPage>>({ queryKey: MOMENT_LISTS_QUERY_KEY }, (list) =>
    list?.pages.some((page) => page.moments.some((moment) => moment.id === momentId))
      ? { ...list, pages: list.pages.map(updatePage) }
      : undefined,
  );
  queryClient.setQueryData<Moment | null>(getMomentKey(momentId), (moment) => moment && update(moment));
}

/** A refetch requests every cached page again, so long lists are cut before one. */
export function trimCachedPages(queryClient: QueryClient, queryKey: QueryKey, pageCount: number): void {
  queryClient.setQueriesData<InfiniteData<unknown>>({ queryKey }, (list) =>
    list && list.pages.length > pageCount
      ? { pages: list.pages.slice(0, pageCount), pageParams: list.pageParams.slice(0, pageCount) }
      : undefined,
  );
}

export function applyLike(moment: Moment, liker: UserProfile, isLiked: boolean): Moment {
  if (moment.isLiked === isLiked) {
    return moment;
  }
  const otherLikers = moment.likers.filter(({ id }) => id !== liker.id);
  return {
    ...moment,
    isLiked,
    likeCount: moment.likeCount + (isLiked ? 1 : -1),
    likers: isLiked ? [...otherLikers, liker] : otherLikers,
  };
}

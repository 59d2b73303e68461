import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/query-core';
import type { Moment, MomentActivityPage, MomentPage, UserProfile } from '@tern/protocol';
import { uniq } from 'es-toolkit';

export const MOMENTS_QUERY_KEY = ['moments'];
export const MOMENT_LISTS_QUERY_KEY = ['moments', 'lists'];
export const MOMENT_ACTIVITY_QUERY_KEY = ['moments', 'activity'];
export const MOMENT_STATUS_QUERY_KEY = ['moments', 'status'];
export const MOMENT_TIMELINES_QUERY_KEY = [...MOMENT_LISTS_QUERY_KEY, 'timelines'];
const MOMENT_DETAILS_QUERY_KEY = ['moments', 'detail'];

/** The key of the feed, or of the timeline of `authorId`. */
export function getMomentListKey(authorId?: string): QueryKey {
  return authorId ? [...MOMENT_TIMELINES_QUERY_KEY, authorId] : [...MOMENT_LISTS_QUERY_KEY, 'feed'];
}

/** Its data is null for a post that is deleted or hidden. It is also the key of the post's like mutation. */
export function getMomentKey(momentId: string): QueryKey {
  return [...MOMENT_DETAILS_QUERY_KEY, momentId];
}

function listPagedMoments(queryClient: QueryClient): Moment[] {
  return queryClient
    .getQueriesData<InfiniteData<MomentPage>>({ queryKey: MOMENT_LISTS_QUERY_KEY })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.moments) ?? []);
}

export function findListedMoment(queryClient: QueryClient, momentId: string): Moment | undefined {
  return listPagedMoments(queryClient).find((moment) => moment.id === momentId);
}

/** The photos of every cached list, opened post and activity row. */
export function listCachedPhotoIds(queryClient: QueryClient): string[] {
  const openedMoments = queryClient
    .getQueriesData<Moment | null>({ queryKey: MOMENT_DETAILS_QUERY_KEY })
    .flatMap(([, moment]) => moment ?? []);
  const activityList = queryClient.getQueryData<InfiniteData<MomentActivityPage>>(MOMENT_ACTIVITY_QUERY_KEY);
  const activities = activityList?.pages.flatMap((page) => page.activities) ?? [];
  const photos = [
    ...[...listPagedMoments(queryClient), ...openedMoments].flatMap((moment) => moment.photos),
    ...activities.flatMap((activity) => activity.moment.photo ?? []),
  ];
  return uniq(photos.map((photo) => photo.id));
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

import { useEffect } from 'react';

import { useMomentList, useRefreshMomentList } from './useMomentList';
import { useIsViewedOnline, useMarkMomentsRead, useMomentStatus } from './useMomentStatus';

/** Loads new posts and marks them read, but only while the feed `isAtTop`. Returns whether any post is unread. */
export function useNewMoments(isAtTop: boolean): boolean {
  const { newestUnreadAt } = useMomentStatus();
  const { data: moments } = useMomentList();
  const { mutate: refreshFeed } = useRefreshMomentList();
  const newestLoadedAt = moments?.[0]?.createdAt ?? 0;
  const isOutdated = moments !== undefined && newestUnreadAt !== null && newestUnreadAt > newestLoadedAt;
  const shouldRefresh = useIsViewedOnline() && isAtTop && isOutdated;

  useEffect(() => {
    if (shouldRefresh) {
      refreshFeed();
    }
  }, [newestUnreadAt, refreshFeed, shouldRefresh]);
  useMarkMomentsRead('feedReadAt', isAtTop ? newestLoadedAt : 0);
  return newestUnreadAt !== null;
}

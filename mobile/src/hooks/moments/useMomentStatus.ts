import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { MomentReadPosition, MomentStatus } from '@tern/protocol';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';
import { useIsForeground } from '@/hooks/app/useIsForeground';
import { fetchMomentStatus, markMomentsRead } from '@/services/api/moments';
import { MOMENT_STATUS_QUERY_KEY } from '@/services/moments/momentCache';

const INITIAL_STATUS: MomentStatus = { feedReadAt: 0, activityReadAt: 0, newestUnreadAt: null, unreadActivityCount: 0 };

export function useMomentStatus(): MomentStatus {
  const { http } = useSession();
  return useQuery({ queryKey: MOMENT_STATUS_QUERY_KEY, queryFn: () => fetchMomentStatus(http) }).data ?? INITIAL_STATUS;
}

/** Whether the user is looking at the calling screen while connected. */
export function useIsViewedOnline(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return useConnectionStatus() === 'online' && isFocused && isForeground;
}

/** Moves a read position to `newestShownAt` while the calling screen is viewed. */
export function useMarkMomentsRead(positionName: keyof MomentReadPosition, newestShownAt = 0): void {
  const { http, scope } = useSession();
  const isUnread = newestShownAt > useMomentStatus()[positionName];
  const isViewed = useIsViewedOnline();
  useEffect(() => {
    if (isUnread && isViewed) {
      scope.runInBackground(markMomentsRead(http, { [positionName]: newestShownAt }));
    }
  }, [http, isUnread, isViewed, newestShownAt, positionName, scope]);
}

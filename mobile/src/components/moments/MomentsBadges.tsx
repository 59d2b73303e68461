import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useMomentStatus } from '@/hooks/moments/useMomentStatus';

export function ActivityBadge(): ReactNode {
  const { t } = useTranslation();
  const { unreadActivityCount: count } = useMomentStatus();
  return <Badge count={count} label={t('moments.activity.unreadCount', { count })} />;
}

/** The number of unread likes and comments, or else a dot for unread posts. */
export function MomentsTabBadge(): ReactNode {
  const { t } = useTranslation();
  const { unreadActivityCount, newestUnreadAt } = useMomentStatus();
  if (unreadActivityCount === 0 && newestUnreadAt !== null) {
    return (
      <View
        role="img"
        aria-label={t('moments.newMoments')}
        className="ms-0.5 size-3.5 rounded-full border-2 border-surface bg-badge"
      />
    );
  }
  return <ActivityBadge />;
}

import { differenceInMinutes, minutesToHours } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useServerNow, useTimeFormatter } from '@/hooks/app/useTime';

/** "Just now", "25 min" and "2 h" during the first day, then the day. */
export function MomentAge({ createdAt }: { createdAt: number }): ReactNode {
  const { t } = useTranslation();
  const { formatListTime } = useTimeFormatter();
  const now = useServerNow();

  function formatAge(): string {
    const minuteCount = differenceInMinutes(now, createdAt);
    const hourCount = minutesToHours(minuteCount);
    if (minuteCount < 1) {
      return t('moments.age.now');
    }
    if (hourCount < 1) {
      return t('moments.age.minutes', { count: minuteCount });
    }
    return hourCount < 24 ? t('moments.age.hours', { count: hourCount }) : formatListTime(createdAt, now);
  }

  return (
    <Text variant="caption" color="text-secondary" className="shrink-0">
      {formatAge()}
    </Text>
  );
}

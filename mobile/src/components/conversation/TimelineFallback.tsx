import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';

import { TimelineSkeleton } from './TimelineSkeleton';

/** Shown for a conversation whose messages this device has not fetched yet. */
export function TimelineFallback({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (useConnectionStatus() === 'offline') {
    return <ErrorState description={t('errors.network')} onRetry={onRetry} />;
  }
  return (
    <View className="flex-1 pb-14">
      <TimelineSkeleton />
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';

const BUBBLE_CLASSES = [
  'h-10 w-1/2',
  'h-16 w-2/3',
  'h-10 w-2/5 self-end',
  'h-10 w-3/5',
  'h-16 w-2/3 self-end',
  'h-10 w-1/3',
];

/** Shown for a conversation whose messages this device has not fetched yet. */
export function TimelineFallback({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (useConnectionStatus() === 'offline') {
    return <ErrorState description={t('errors.network')} onRetry={onRetry} />;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 justify-end gap-2.5 px-3 pb-20"
    >
      {BUBBLE_CLASSES.map((bubbleClasses) => (
        <View key={bubbleClasses} className={`rounded-[18px] bg-pill ${bubbleClasses}`} />
      ))}
    </View>
  );
}

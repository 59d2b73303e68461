import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** The enlarged microphone under the finger, and the cancel target above it. */
export function RecordingHandle({ isCancelling }: { isCancelling: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden pointerEvents="none" className="absolute bottom-0 end-1 w-[88px] items-center">
      <View
        className={`mb-4 w-[76px] items-center rounded-2xl border border-border px-1.5 py-2.5 shadow-lg shadow-black/20 ${isCancelling ? 'bg-badge' : 'bg-card'}`}
      >
        <Icon name={isCancelling ? 'delete' : 'delete-outline'} color={isCancelling ? 'white' : 'danger'} />
        {!isCancelling && <Icon name="keyboard-double-arrow-up" size={20} />}
        <Text
          variant="caption"
          color={isCancelling ? 'white' : 'text-secondary'}
          maxFontSizeMultiplier={1.2}
          className="mt-0.5 text-center"
        >
          {t(isCancelling ? 'files.voice.releaseToCancel' : 'files.voice.slideToCancel')}
        </Text>
      </View>
      <View
        className={`size-[88px] items-center justify-center rounded-full ${isCancelling ? 'bg-badge/20' : 'bg-accent/25'}`}
      >
        <View
          className={`size-[68px] items-center justify-center rounded-full ${isCancelling ? 'bg-badge' : 'bg-primary'}`}
        >
          <Icon name="mic" size={32} color="white" />
        </View>
      </View>
    </View>
  );
}

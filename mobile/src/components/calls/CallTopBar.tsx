import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useCalls } from '@/hooks/calls/useCallState';

import { CallStatusText } from './CallStatusText';

/** The minimise button, which Android's back button also presses, and with a `title` the call's status. */
export function CallTopBar({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation();
  const { setMinimized } = useCalls();
  useBackButton(() => setMinimized(true));
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2.5 px-4 py-2">
      <View className={`rounded-full ${title === undefined ? 'bg-white/20' : 'bg-call-panel/70'}`}>
        <IconButton
          icon="close-fullscreen"
          size={22}
          color="white"
          label={t('calls.minimize')}
          onPress={() => setMinimized(true)}
        />
      </View>
      {title !== undefined && (
        <View className="min-h-11 shrink flex-row items-center gap-2.5 rounded-full bg-call-panel/70 px-4">
          <Text
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            role="heading"
            weight="bold"
            color="white"
            numberOfLines={1}
            className="shrink"
          >
            {title}
          </Text>
          <CallStatusText maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} className="shrink-0" />
        </View>
      )}
    </View>
  );
}

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { useCalls } from '@/hooks/calls/useCallState';
import { useCallTitle } from '@/hooks/calls/useCallText';
import type { CurrentCall } from '@/stores/callStore';

import { CallStatusText } from './CallStatusText';

export const CALL_BAR_HEIGHT = 44;

/** A minimised voice call. */
export function CallBar({ current }: { current: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { setMinimized, hangUp } = useCalls();
  const title = useCallTitle(current.conversationId);
  return (
    <View
      className="absolute inset-x-0 top-0 bg-call-bar"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <StatusBar style="light" />
      <View className="w-full max-w-content flex-row self-center pe-1.5" style={{ height: CALL_BAR_HEIGHT }}>
        <Pressable
          accessible={false}
          onPress={() => setMinimized(false)}
          className="flex-1 flex-row items-center gap-2.5 pe-4 ps-1.5 active:opacity-70"
        >
          <IconButton
            icon={current.isMuted ? 'mic-off' : 'call'}
            size={20}
            color="white"
            label={t('calls.restore')}
            onPress={() => setMinimized(false)}
          />
          <Text
            variant="callout"
            weight="bold"
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="-ms-2.5 shrink"
          >
            {title}
          </Text>
          <CallStatusText
            variant="callout"
            color="white"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="shrink-0"
          />
        </Pressable>
        {!current.endReason && <IconButton icon="call-end" color="white" label={t('calls.end')} onPress={hangUp} />}
      </View>
    </View>
  );
}

import { VOICE_MAX_DURATION_MS } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { Text } from '@/components/ui/Text';
import { usePulse } from '@/hooks/app/usePulse';
import { useVoiceState } from '@/hooks/voice/useVoiceState';
import { formatMediaTime } from '@/i18n/describeFile';

import { Waveform } from './Waveform';

const BAR_COUNT = 40;
const SILENT_LEVELS = new Array<number>(BAR_COUNT).fill(0);
const COUNTDOWN_SECONDS = 10;
const PULSE_DURATION_MS = 600;

/** Covers the composer's bar with the timer and the live waveform. */
export function RecordingBar({ isCancelling }: { isCancelling: boolean }): ReactNode {
  const { t } = useTranslation();
  const { elapsedMs = 0, levels = [] } = useVoiceState((state) => state.recording) ?? {};
  const pulse = usePulse(PULSE_DURATION_MS);
  const dotStyle = useAnimatedStyle(() => ({ opacity: 1 - 0.6 * pulse.get() }));
  const remainingSeconds = Math.ceil((VOICE_MAX_DURATION_MS - elapsedMs) / 1000);
  const isCountingDown = remainingSeconds <= COUNTDOWN_SECONDS;
  return (
    <View className="absolute inset-0 flex-row items-center gap-3 bg-header-background pe-[104px] ps-5">
      <Animated.View style={dotStyle}>
        <View className="size-2.5 rounded-full bg-badge" />
      </Animated.View>
      <Text
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        role="timer"
        weight="medium"
        color={isCountingDown ? 'danger' : 'text-primary'}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {isCountingDown ? t('files.voice.secondsLeft', { seconds: remainingSeconds }) : formatMediaTime(elapsedMs)}
      </Text>
      <View className="max-w-[280px] flex-1">
        <Waveform
          levels={[...SILENT_LEVELS, ...levels].slice(-BAR_COUNT)}
          activeBarCount={BAR_COUNT}
          color={isCancelling ? 'danger' : 'link'}
        />
      </View>
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { VoicePlayback } from '@/hooks/voice/useVoicePlayback';
import { formatMediaTime } from '@/i18n/describeFile';
import { useLayoutDirection } from '@/i18n/LanguageContext';

import { Waveform } from './Waveform';

const ACCESSIBILITY_STEP_MS = 5000;
// Less than the distance that starts a swipe to reply, so that a drag here seeks instead.
const DRAG_THRESHOLD = 4;

interface SeekableWaveformProps {
  levels?: number[];
  playback: VoicePlayback;
}

export function SeekableWaveform({ levels = [], playback }: SeekableWaveformProps): ReactNode {
  const { t } = useTranslation();
  const { durationMs, positionMs = 0, playFrom } = playback;
  const direction = useLayoutDirection();
  const [width, setWidth] = useState(1);
  const [draggedProgress, setDraggedProgress] = useState<number>();
  const progress = draggedProgress ?? positionMs / durationMs;

  function getProgressAt(x: number): number {
    return direction === 'rtl' ? 1 - x / width : x / width;
  }

  function seekToTouch({ x }: { x: number }, isSuccessful: boolean): void {
    if (isSuccessful) {
      playFrom(getProgressAt(x) * durationMs);
    }
  }

  const tap = Gesture.Tap().runOnJS(true).onEnd(seekToTouch);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDraggedProgress(getProgressAt(x)))
    .onEnd(seekToTouch)
    .onFinalize(() => setDraggedProgress(undefined));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // iOS maps `role="slider"` to no trait, so VoiceOver would not offer the actions below.
        accessibilityRole="adjustable"
        aria-label={t('files.voice.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs)}
        aria-valuenow={Math.round(positionMs)}
        aria-valuetext={t('files.voice.positionValue', {
          position: formatMediaTime(positionMs),
          duration: formatMediaTime(durationMs),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          playFrom(
            positionMs + (nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        collapsable={false}
        className="-my-2.5 py-2.5"
      >
        <Waveform levels={levels} activeBarCount={Math.ceil(progress * levels.length)} />
      </View>
    </GestureDetector>
  );
}

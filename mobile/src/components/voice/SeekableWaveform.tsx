import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { VoicePlayback } from '@/hooks/voice/useVoicePlayback';
import { formatMediaTime } from '@/i18n/describeFile';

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
  const [width, setWidth] = useState(1);
  const [draggedProgress, setDraggedProgress] = useState<number>();
  const progress = draggedProgress ?? positionMs / durationMs;

  function seekToTouch({ x }: { x: number }, isSuccessful: boolean): void {
    if (isSuccessful) {
      playFrom((x / width) * durationMs);
    }
  }

  const tap = Gesture.Tap().runOnJS(true).onEnd(seekToTouch);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDraggedProgress(x / width))
    .onEnd(seekToTouch)
    .onFinalize(() => setDraggedProgress(undefined));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('files.voice.position')}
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

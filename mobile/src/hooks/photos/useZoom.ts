import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type { Size } from '@/utils/imageSize';

const MIN_PINCH_SCALE = 0.6;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;
const DOUBLE_TAP_DELAY_MS = 250;
export const TAP_MAX_DISTANCE = 20;

export interface Zoom {
  pinch: PinchGesture;
  /** Moves a magnified photo. */
  pan: PanGesture;
  doubleTap: TapGesture;
  scale: SharedValue<number>;
  style: AnimatedStyle<ViewStyle>;
  toggleZoom: () => void;
  resetZoom: () => void;
}

/** `content` is the size of the photo at scale 1. Offsets are measured from the centre of `viewport`. */
export function useZoom(viewport: Size, content: Size): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function getOffsetLimits(targetScale: number): { maxX: number; maxY: number } {
    'worklet';
    return {
      maxX: Math.max(0, (content.width * targetScale - viewport.width) / 2),
      maxY: Math.max(0, (content.height * targetScale - viewport.height) / 2),
    };
  }

  function animateZoom(targetScale: number, x: number, y: number): void {
    'worklet';
    const { maxX, maxY } = getOffsetLimits(targetScale);
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(x, -maxX, maxX)));
    offsetY.set(withTiming(clamp(y, -maxY, maxY)));
  }

  function toggleZoomAt(x: number, y: number): void {
    'worklet';
    const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
    const growth = targetScale - 1;
    animateZoom(targetScale, (viewport.width / 2 - x) * growth, (viewport.height / 2 - y) * growth);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, MIN_PINCH_SCALE, MAX_SCALE);
      const growth = nextScale / scale.get() - 1;
      // The point between the fingers stays fixed.
      offsetX.set((x) => x + (x + viewport.width / 2 - focalX) * growth);
      offsetY.set((y) => y + (y + viewport.height / 2 - focalY) * growth);
      scale.set(nextScale);
    })
    .onEnd(() => animateZoom(Math.max(1, scale.get()), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) {
        const { maxX, maxY } = getOffsetLimits(scale.get());
        offsetX.set((x) => clamp(x + changeX, -maxX, maxX));
        offsetY.set((y) => clamp(y + changeY, -maxY, maxY));
      }
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (scale.get() > 1) {
        const { maxX, maxY } = getOffsetLimits(scale.get());
        offsetX.set(withDecay({ velocity: velocityX, clamp: [-maxX, maxX] }));
        offsetY.set(withDecay({ velocity: velocityY, clamp: [-maxY, maxY] }));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => toggleZoomAt(x, y));

  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return {
    pinch,
    pan,
    doubleTap,
    scale,
    style,
    toggleZoom: () => toggleZoomAt(viewport.width / 2, viewport.height / 2),
    resetZoom: () => animateZoom(1, 0, 0),
  };
}

import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutDirection } from '@/i18n/LanguageContext';

/** A released swipe counts as if it had continued at its velocity for this long. */
const PROJECTION_SECONDS = 0.25;
const AXIS_LOCK_DISTANCE = 4;
const OVERSCROLL_PAGES = 0.15;
const DISMISS_DISTANCE = 140;
const SETTLE_TIMING = { duration: 220 };

interface PageSwipeOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  /** Swipes are ignored unless it is 1. */
  zoomScale: SharedValue<number>;
  onIndexChange: (index: number) => void;
  /** Enables the vertical swipe. */
  onDismiss?: () => void;
}

export interface PageSwipe {
  gesture: PanGesture;
  /** The index on screen, which is fractional between two pages. */
  position: SharedValue<number>;
  dismissOffset: SharedValue<number>;
  /** The horizontal translation from one page to the next. It is negative in a right-to-left layout. */
  pageStep: number;
}

export function usePageSwipe({
  index,
  pageCount,
  pageWidth,
  zoomScale,
  onIndexChange,
  onDismiss,
}: PageSwipeOptions): PageSwipe {
  const position = useSharedValue(index);
  const dismissOffset = useSharedValue(0);
  const axis = useSharedValue<'horizontal' | 'vertical' | null>(null);
  const pageStep = useLayoutDirection() === 'rtl' ? -pageWidth : pageWidth;

  // Only adjacent pages are mounted, so a longer jump is not animated.
  useEffect(() => {
    position.set(Math.abs(index - position.get()) > 1 ? index : withTiming(index, SETTLE_TIMING));
  }, [index, position]);

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .onStart(() => axis.set(null))
    .onChange(({ changeX, translationX, translationY }) => {
      if (axis.get() === null && zoomScale.get() === 1 && Math.hypot(translationX, translationY) > AXIS_LOCK_DISTANCE) {
        axis.set(Math.abs(translationX) > Math.abs(translationY) ? 'horizontal' : 'vertical');
      }
      if (axis.get() === 'horizontal') {
        position.set((value) => clamp(value - changeX / pageStep, -OVERSCROLL_PAGES, pageCount - 1 + OVERSCROLL_PAGES));
      } else if (axis.get() === 'vertical' && onDismiss) {
        dismissOffset.set(translationY);
      }
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      const completedAxis = isCompleted ? axis.get() : null;
      const projectedOffset = dismissOffset.get() + velocityY * PROJECTION_SECONDS;
      if (completedAxis === 'vertical' && onDismiss && Math.abs(projectedOffset) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
        return;
      }

      const projectedPosition = position.get() - (velocityX * PROJECTION_SECONDS) / pageStep;
      const indexChange = completedAxis === 'horizontal' ? clamp(Math.round(projectedPosition) - index, -1, 1) : 0;
      const nextIndex = clamp(index + indexChange, 0, pageCount - 1);
      position.set(withTiming(nextIndex, SETTLE_TIMING));
      dismissOffset.set(withTiming(0, SETTLE_TIMING));
      if (nextIndex !== index) {
        scheduleOnRN(onIndexChange, nextIndex);
      }
    });

  return { gesture, position, dismissOffset, pageStep };
}

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const END_TOLERANCE = 3;

type ScrollPosition = Pick<NativeScrollEvent, 'contentOffset' | 'contentSize' | 'layoutMeasurement'>;

interface EndTracker {
  trackPosition: (position: ScrollPosition) => void;
  handleContentSizeChange: (width: number, height: number) => void;
}

export function getDistanceToEnd({ contentOffset, contentSize, layoutMeasurement }: ScrollPosition): number {
  return contentSize.height - contentOffset.y - layoutMeasurement.height;
}

/**
 * Keeps a list that is at its end there when a row changes height, as after a translation or a rotation.
 * FlashList itself follows only changes to `data`. A new `listKey` is a new list, whose position is unknown.
 */
export function useKeepEndVisible(
  listRef: RefObject<Pick<FlashListRef<unknown>, 'scrollToEnd'> | null>,
  { listKey, isEnabled }: { listKey: string; isEnabled: boolean },
): EndTracker {
  const isMotionReduced = useReducedMotion();
  const isAtEndRef = useRef(false);
  const offsetRef = useRef(0);
  const contentHeightRef = useRef(0);

  useEffect(() => {
    isAtEndRef.current = false;
  }, [listKey]);

  return {
    trackPosition(position) {
      // An offset that falls together with a change of the content's height is the list's correction, not a scroll.
      const isHeightUnchanged = Math.abs(position.contentSize.height - contentHeightRef.current) <= 1;
      if (Math.abs(getDistanceToEnd(position)) <= END_TOLERANCE) {
        isAtEndRef.current = true;
      } else if (isHeightUnchanged && position.contentOffset.y < offsetRef.current) {
        isAtEndRef.current = false;
      }
      offsetRef.current = position.contentOffset.y;
    },
    handleContentSizeChange(_width, height) {
      contentHeightRef.current = height;
      if (isEnabled && isAtEndRef.current) {
        listRef.current?.scrollToEnd({ animated: !isMotionReduced });
      }
    },
  };
}

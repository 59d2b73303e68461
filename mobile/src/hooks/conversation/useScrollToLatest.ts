import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { selectOutboxEntries } from '@/stores/chatSelectors';

import type { TimelineItem } from './buildTimelineItems';

/** Within this fraction of its height from the end, the list follows new messages. */
export const FOLLOW_THRESHOLD = 0.25;

interface ScrollToLatest {
  isScrolledUp: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToLatest: () => void;
}

/** Tracks the distance from the end of the list, and returns there whenever the user sends a message. */
export function useScrollToLatest(
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
  conversationId: string,
): ScrollToLatest {
  const { chatStore } = useSession();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const scrollToLatest = useCallback(() => listRef.current?.scrollToEnd({ animated: false }), [listRef]);

  useEffect(
    () =>
      chatStore.subscribe((state, previousState) => {
        const hasNewEntry =
          selectOutboxEntries(state, conversationId).length > selectOutboxEntries(previousState, conversationId).length;
        if (hasNewEntry && isScrolledUp) {
          scrollToLatest();
        }
      }),
    [chatStore, conversationId, isScrolledUp, scrollToLatest],
  );

  return {
    isScrolledUp,
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      setIsScrolledUp(
        contentSize.height - contentOffset.y - layoutMeasurement.height > layoutMeasurement.height * FOLLOW_THRESHOLD,
      );
    },
    scrollToLatest,
  };
}

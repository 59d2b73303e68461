import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { selectOutboxEntries } from '@/stores/chatSelectors';

import type { TimelineItem } from './buildTimelineItems';
import { useConversationViewStore } from './conversationView';

/** Within this fraction of its height from the end, the list follows new messages. */
export const FOLLOW_THRESHOLD = 0.25;

interface ScrollToLatest {
  isScrolledUp: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Keeps the last message in view when the composer grows. */
  handleLayout: (event: LayoutChangeEvent) => void;
  /** Scrolls to the end only if the list is near it. */
  followEnd: () => void;
  scrollToLatest: () => void;
}

/** Tracks the distance from the end of the list, and returns there whenever the user sends a message. */
export function useScrollToLatest(
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
  conversationId: string,
  isHistoryWindow: boolean,
): ScrollToLatest {
  const { chatStore } = useSession();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const listHeightRef = useRef(0);
  const viewStore = useConversationViewStore();
  const scrollToLatest = useCallback(() => {
    // Ending the jump replaces a history window with the timeline, which opens at its end.
    viewStore.setState({ jump: null });
    if (!isHistoryWindow) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [isHistoryWindow, listRef, viewStore]);

  useEffect(
    () =>
      chatStore.subscribe((state, previousState) => {
        const hasNewEntry =
          selectOutboxEntries(state, conversationId).length > selectOutboxEntries(previousState, conversationId).length;
        if (hasNewEntry && (isScrolledUp || isHistoryWindow)) {
          scrollToLatest();
        }
      }),
    [chatStore, conversationId, isHistoryWindow, isScrolledUp, scrollToLatest],
  );

  function followEnd(): void {
    if (!isScrolledUp && !isHistoryWindow) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  return {
    isScrolledUp,
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      setIsScrolledUp(
        contentSize.height - contentOffset.y - layoutMeasurement.height > layoutMeasurement.height * FOLLOW_THRESHOLD,
      );
    },
    handleLayout({ nativeEvent: { layout } }) {
      if (layout.height < listHeightRef.current) {
        followEnd();
      }
      listHeightRef.current = layout.height;
    },
    followEnd,
    scrollToLatest,
  };
}

import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { selectOutboxEntries } from '@/stores/chatSelectors';

import type { TimelineItem } from './buildTimelineItems';
import { useConversationView, useConversationViewStore } from './conversationView';
import { getDistanceToEnd, useKeepEndVisible } from './useKeepEndVisible';

/** Within this fraction of its height from the end, the list follows new messages. */
export const FOLLOW_THRESHOLD = 0.25;

interface ScrollSource {
  conversationId: string;
  listKey: string;
  isHistoryWindow: boolean;
}

interface ScrollToLatest {
  isScrolledUp: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Keeps the last message in view when the composer grows. */
  handleLayout: (event: LayoutChangeEvent) => void;
  handleContentSizeChange: (width: number, height: number) => void;
  scrollToLatest: () => void;
}

/** Tracks the distance from the end of the list, and returns there whenever the user sends a message. */
export function useScrollToLatest(
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
  { conversationId, listKey, isHistoryWindow }: ScrollSource,
): ScrollToLatest {
  const { chatStore } = useSession();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const listHeightRef = useRef(0);
  const viewStore = useConversationViewStore();
  const isJumping = useConversationView((view) => view.highlightedSeq !== undefined);
  const { trackPosition, handleContentSizeChange } = useKeepEndVisible(listRef, {
    listKey,
    isEnabled: !isHistoryWindow && !isJumping,
  });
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

  return {
    isScrolledUp,
    handleScroll({ nativeEvent: position }) {
      trackPosition(position);
      setIsScrolledUp(getDistanceToEnd(position) > position.layoutMeasurement.height * FOLLOW_THRESHOLD);
    },
    handleLayout({ nativeEvent: { layout } }) {
      if (layout.height < listHeightRef.current && !isScrolledUp && !isHistoryWindow) {
        listRef.current?.scrollToEnd({ animated: false });
      }
      listHeightRef.current = layout.height;
    },
    handleContentSizeChange,
    scrollToLatest,
  };
}

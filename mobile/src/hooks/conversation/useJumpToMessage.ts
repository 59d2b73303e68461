import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { useAdapters } from '@/context/AppContext';
import { useShowToast } from '@/hooks/app/useToast';

import { containsSeq, type TimelineItem } from './buildTimelineItems';
import { useConversationView, useConversationViewStore } from './conversationView';

const HIGHLIGHT_DURATION_MS = 2000;
// For 100 ms after its first layout, FlashList keeps returning to its initial index.
const SCROLL_DELAY_MS = 150;

interface JumpSource {
  items: TimelineItem[];
  /** Changes whenever the list must open again for another reason than a jump. */
  sourceKey: string | number;
  isJumpPending: boolean;
}

interface JumpState {
  listKey: string;
  /** The index of the jump's target in `items`. */
  jumpIndex: number | undefined;
  handleLoad: () => void;
}

/**
 * Centres and highlights the target of each jump. For a target off screen the list opens again at its index, because
 * FlashList returns to the end when the rows that a long `scrollToIndex` measures change the content's height.
 */
export function useJumpToMessage(
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
  { items, sourceKey, isJumpPending }: JumpSource,
): JumpState {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const isMotionReduced = useReducedMotion();
  const showToast = useShowToast();
  const viewStore = useConversationViewStore();
  const jump = useConversationView((view) => view.jump);
  const [reopenCount, setReopenCount] = useState(0);
  const [loadedList, setLoadedList] = useState<{ key: string; openingJump: typeof jump }>();
  const listKey = `${sourceKey}:${reopenCount}`;
  const isListReady = loadedList?.key === listKey && !isJumpPending;
  const index = useMemo(() => (jump ? items.findIndex((item) => containsSeq(item, jump.seq)) : -1), [items, jump]);

  const revealTarget = useEffectEvent(() => {
    const { startIndex = 0, endIndex = 0 } = listRef.current?.computeVisibleIndices() ?? {};
    if (index === -1) {
      showToast(t('messages.unavailable'));
    } else if (loadedList?.openingJump === jump || (index > startIndex && index <= endIndex)) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
    } else {
      setReopenCount(reopenCount + 1);
    }
  });

  useEffect(() => {
    viewStore.setState({ highlightedSeq: jump?.seq });
    if (!jump || !isListReady) {
      return undefined;
    }
    const cancelTimers = [
      clock.setTimeout(() => revealTarget(), SCROLL_DELAY_MS),
      clock.setTimeout(() => viewStore.setState({ highlightedSeq: undefined }), HIGHLIGHT_DURATION_MS),
    ];
    return () => cancelTimers.forEach((cancelTimer) => cancelTimer());
  }, [clock, isListReady, jump, viewStore]);

  return {
    listKey,
    jumpIndex: index === -1 ? undefined : index,
    handleLoad: () => setLoadedList({ key: listKey, openingJump: index === -1 ? null : jump }),
  };
}

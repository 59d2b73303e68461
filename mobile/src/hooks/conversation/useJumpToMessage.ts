import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AppContext';
import { useShowToast } from '@/hooks/app/useToast';

import { containsSeq, type TimelineItem } from './buildTimelineItems';
import { useConversationView, useConversationViewStore } from './conversationView';

const HIGHLIGHT_DURATION_MS = 2000;
// For 100 ms after its first layout, FlashList keeps returning to its initial index.
const SCROLL_DELAY_MS = 150;

/** Centres and highlights the target of each jump once `isListReady`. Returns the target's index in `items`. */
export function useJumpToMessage(
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
  items: TimelineItem[],
  isListReady: boolean,
): number | undefined {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const showToast = useShowToast();
  const viewStore = useConversationViewStore();
  const jump = useConversationView((view) => view.jump);
  const index = jump ? items.findIndex((item) => containsSeq(item, jump.seq)) : -1;

  const scrollToTarget = useEffectEvent(() => {
    if (index === -1) {
      showToast(t('messages.unavailable'));
    } else {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
  });

  useEffect(() => {
    viewStore.setState({ highlightedSeq: isListReady ? jump?.seq : undefined });
    if (!jump || !isListReady) {
      return undefined;
    }
    const cancelTimers = [
      clock.setTimeout(() => scrollToTarget(), SCROLL_DELAY_MS),
      clock.setTimeout(() => viewStore.setState({ highlightedSeq: undefined }), HIGHLIGHT_DURATION_MS),
    ];
    return () => cancelTimers.forEach((cancelTimer) => cancelTimer());
  }, [clock, isListReady, jump, viewStore]);

  return index === -1 ? undefined : index;
}

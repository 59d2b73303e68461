import { useIsFocused } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { useIsForeground } from '@/hooks/app/useIsForeground';
import { useIsCallScreenOpen } from '@/hooks/calls/useCallState';

import type { TimelineItem } from './buildTimelineItems';

type ViewableItemsHandler = (change: { viewableItems: ViewToken<TimelineItem | undefined>[] }) => void;

/** Returns the list's viewability handler. Messages count as read only on the focused screen of a foreground app. */
export function useMarkVisibleRead(conversationId: string): ViewableItemsHandler {
  const { readPositions } = useSession();
  const isCovered = useIsCallScreenOpen();
  const isFocused = useIsFocused() && !isCovered;
  const isForeground = useIsForeground();
  const [highestVisibleSeq, setHighestVisibleSeq] = useState(0);

  useEffect(() => {
    if (isFocused && isForeground) {
      readPositions.markRead(conversationId, highestVisibleSeq);
    }
  }, [conversationId, highestVisibleSeq, isFocused, isForeground, readPositions]);

  return useCallback(({ viewableItems }) => {
    const seqs = viewableItems.map(({ item }) => (item?.type === 'message' ? (item.message.seq ?? 0) : 0));
    setHighestVisibleSeq((previousSeq) => Math.max(previousSeq, ...seqs));
  }, []);
}

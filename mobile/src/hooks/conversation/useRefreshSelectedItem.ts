import { useEffect } from 'react';

import type { MessageItem, TimelineItem } from './buildTimelineItems';
import { useConversationViewStore } from './conversationView';

/** Keeps the subject of an open menu, sheet or dialog current, and closes it if the message is recalled or deleted. */
export function useRefreshSelectedItem(items: TimelineItem[]): void {
  const viewStore = useConversationViewStore();
  useEffect(() => {
    const { layer, selectedItem } = viewStore.getState();
    if (!layer || !selectedItem) {
      return;
    }
    const currentItem = items.find((item): item is MessageItem => item.key === selectedItem.key);
    const isAvailable = currentItem && currentItem.message.recalledAt === selectedItem.message.recalledAt;
    viewStore.setState(isAvailable ? { selectedItem: currentItem } : { layer: null, selectedItem: null });
  }, [items, viewStore]);
}

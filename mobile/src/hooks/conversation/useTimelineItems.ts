import type { Conversation } from '@tern/protocol';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { useChatState } from '@/hooks/chats/useChatState';
import { groupAlbumItems } from '@/hooks/photos/groupAlbumItems';
import { selectOutboxEntries, selectReadSeq, selectUnreadCount } from '@/stores/chatSelectors';
import { applyPendingChanges } from '@/stores/pendingChanges';

import {
  buildTimelineItems,
  isInUnreadRange,
  listItemMessages,
  type TimelineItem,
  type UnreadRange,
} from './buildTimelineItems';
import type { DisplayedHistory } from './useDisplayedHistory';

interface TimelineItems {
  items: TimelineItem[];
  /** Where the list opens: just above the first unread message. Undefined for the end of the list. */
  openingIndex: number | undefined;
}

export function useTimelineItems(
  conversation: Conversation,
  { history, anchorSeq, hasNewerMessages }: DisplayedHistory,
): TimelineItems {
  const { chatStore, credentials, messageActions } = useSession();
  const { userId } = credentials;
  const { id, peerReadSeq } = conversation;
  const outboxEntries = useChatState((state) => (hasNewerMessages ? [] : selectOutboxEntries(state, id)));
  const pendingChanges = useStore(messageActions.store);
  const [unreadRange, setUnreadRange] = useState<UnreadRange>(() => ({
    readSeq: selectReadSeq(chatStore.getState(), conversation),
    lastSeq: conversation.lastSeq,
    count: selectUnreadCount(chatStore.getState(), conversation),
  }));

  // On leaving a history window the list must open at its end, and not at the divider again.
  if (anchorSeq !== undefined && unreadRange.count > 0) {
    setUnreadRange({ ...unreadRange, count: 0 });
  }

  return useMemo(() => {
    const timeline = { ...history, messages: applyPendingChanges(history.messages, pendingChanges) };
    const items = groupAlbumItems(buildTimelineItems({ timeline, outboxEntries, unreadRange, userId, peerReadSeq }));
    const firstUnreadIndex =
      unreadRange.count > 0
        ? items.findIndex(
            (item) =>
              item.type === 'message' && listItemMessages(item).some(({ seq }) => isInUnreadRange(unreadRange, seq)),
          )
        : -1;
    return { items, openingIndex: firstUnreadIndex === -1 ? undefined : Math.max(0, firstUnreadIndex - 1) };
  }, [history, outboxEntries, peerReadSeq, pendingChanges, unreadRange, userId]);
}

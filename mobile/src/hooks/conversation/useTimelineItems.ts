import type { Conversation, HistoryPage } from '@tern/protocol';
import { useMemo, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { useChatState } from '@/hooks/chats/useChatState';
import { selectOutboxEntries, selectReadSeq, selectUnreadCount } from '@/stores/chatSelectors';

import { buildTimelineItems, type TimelineItem, type UnreadRange } from './buildTimelineItems';

interface TimelineItems {
  items: TimelineItem[];
  /** Where the list opens: just above the first unread message. Undefined for the end of the list. */
  openingIndex: number | undefined;
}

export function useTimelineItems(conversation: Conversation, timeline: HistoryPage): TimelineItems {
  const { chatStore, credentials } = useSession();
  const { userId } = credentials;
  const { id, peerReadSeq } = conversation;
  const outboxEntries = useChatState((state) => selectOutboxEntries(state, id));
  const [unreadRange] = useState<UnreadRange>(() => ({
    readSeq: selectReadSeq(chatStore.getState(), conversation),
    count: selectUnreadCount(chatStore.getState(), conversation),
  }));

  return useMemo(() => {
    const items = buildTimelineItems({ timeline, outboxEntries, unreadRange, userId, peerReadSeq });
    const firstUnreadIndex =
      unreadRange.count > 0
        ? items.findIndex((item) => item.type === 'message' && (item.message.seq ?? 0) > unreadRange.readSeq)
        : -1;
    return { items, openingIndex: firstUnreadIndex === -1 ? undefined : Math.max(0, firstUnreadIndex - 1) };
  }, [outboxEntries, peerReadSeq, timeline, unreadRange, userId]);
}

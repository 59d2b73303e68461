import type { Conversation } from '@tern/protocol';
import { useMemo } from 'react';

import { useSession } from '@/context/SessionContext';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';
import { selectBadgeCount, selectVisibleConversations, sortConversations } from '@/stores/chatSelectors';

import { useChatState } from './useChatState';

interface ChatList {
  /** Undefined until this device has received its first list. */
  conversations: Conversation[] | undefined;
  hasFailed: boolean;
  refreshList: () => void;
}

export function useChatList(): ChatList {
  // The selector runs for every keystroke and catch-up, so the sort stays outside it.
  // A catch-up changes the order of the selected array, which the comparison of a Set ignores.
  const visibleConversations = useChatState((state) => new Set(selectVisibleConversations(state)));
  const outbox = useChatState((state) => state.outbox);
  const conversations = useMemo(
    () => sortConversations([...visibleConversations], outbox),
    [visibleConversations, outbox],
  );
  const hasList = useChatState((state) => state.serverClockOffsetMs !== null);
  const hasListFailed = useChatState((state) => state.hasListFailed);
  const isOffline = useConnectionStatus() === 'offline';
  return {
    conversations: hasList ? conversations : undefined,
    hasFailed: hasListFailed || isOffline,
    refreshList: useSession().listSync.refreshList,
  };
}

export function useBadgeCount(): number {
  return useChatState(selectBadgeCount);
}

import type { Conversation } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';
import { selectBadgeCount, selectListedConversations } from '@/stores/chatSelectors';

import { useChatState } from './useChatState';

interface ChatList {
  /** Undefined until this device has received its first list. */
  conversations: Conversation[] | undefined;
  hasFailed: boolean;
  refreshList: () => void;
}

export function useChatList(): ChatList {
  const conversations = useChatState(selectListedConversations);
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

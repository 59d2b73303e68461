import type { HistoryPage } from '@tern/protocol';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { useChatState } from '@/hooks/chats/useChatState';

interface TimelineState {
  /** Undefined while the cache is being read. */
  timeline: HistoryPage | undefined;
  /** False until this device has fetched the conversation's messages once. */
  isCached: boolean;
  retryLoading: () => void;
}

/** Keeps the conversation's messages in the store while the component is mounted. */
export function useTimeline(conversationId: string): TimelineState {
  const { sync, timelines } = useSession();
  const showError = useShowError();
  useEffect(() => timelines.openTimeline(conversationId), [conversationId, timelines]);
  return {
    timeline: useChatState((state) => state.timelines[conversationId]),
    isCached: useChatState((state) => conversationId in state.syncedConversations),
    retryLoading: () => void sync.catchUp(conversationId).catch(showError),
  };
}

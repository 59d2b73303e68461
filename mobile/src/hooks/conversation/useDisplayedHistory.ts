import type { HistoryPage } from '@tern/protocol';
import { useEffect, useState } from 'react';

import { useShowError } from '@/hooks/app/useToast';
import { useChatState } from '@/hooks/chats/useChatState';

import { useConversationView, useConversationViewStore } from './conversationView';
import { useHistoryWindow } from './useHistoryWindow';
import { useOlderMessages } from './useOlderMessages';

export interface DisplayedHistory {
  history: HistoryPage;
  /** Set while the list shows a history window instead of the timeline. */
  anchorSeq: number | undefined;
  /** A jump is waiting for its history window, or for the catch-up that brings its message. */
  isJumpPending: boolean;
  hasNewerMessages: boolean;
  hasFailed: boolean;
  loadOlderMessages: () => void;
  loadNewerMessages: () => void;
}

function coversSeq({ messages, hasOlderMessages }: HistoryPage, hasNewerMessages: boolean, seq: number): boolean {
  const isOlder = hasOlderMessages && seq < (messages[0]?.seq ?? Infinity);
  const isNewer = hasNewerMessages && seq > (messages.at(-1)?.seq ?? 0);
  return !isOlder && !isNewer;
}

/** Chooses what the list shows: the timeline, or a history window after a jump to an older message. */
export function useDisplayedHistory(conversationId: string, timeline: HistoryPage): DisplayedHistory {
  const showError = useShowError();
  const viewStore = useConversationViewStore();
  const jump = useConversationView((view) => view.jump);
  const [handledJump, setHandledJump] = useState<typeof jump>(null);
  const [anchorSeq, setAnchorSeq] = useState<number>();
  const { history, error, ...paging } = useHistoryWindow(conversationId, anchorSeq, timeline);
  const olderMessages = useOlderMessages(conversationId, timeline.hasOlderMessages);
  const isJumpAheadOfCache = useChatState(
    (state) => jump !== null && jump.seq > (state.syncedConversations[conversationId]?.conversation.lastSeq ?? 0),
  );

  if (jump !== handledJump) {
    setHandledJump(jump);
    if (!jump || !history || !coversSeq(history, history.hasNewerMessages, jump.seq)) {
      setAnchorSeq(jump && !coversSeq(timeline, false, jump.seq) ? jump.seq : undefined);
    }
  }

  const openingError = history ? null : error;
  useEffect(() => {
    if (openingError) {
      showError(openingError);
      viewStore.setState({ jump: null });
    }
  }, [openingError, showError, viewStore]);

  if (history) {
    const { hasNewerMessages } = history;
    return { ...paging, history, anchorSeq, hasNewerMessages, hasFailed: error !== null, isJumpPending: false };
  }
  return {
    ...paging,
    ...olderMessages,
    history: timeline,
    anchorSeq: undefined,
    hasNewerMessages: false,
    isJumpPending: anchorSeq !== undefined || isJumpAheadOfCache,
  };
}

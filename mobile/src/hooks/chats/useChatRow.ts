import { hasUserContent, type Conversation } from '@tern/protocol';

import type { DisplayedMessage } from '@/database/outbox';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { getDeliveryStatus, selectOutboxEntries, selectUnreadCount, type MessageStatus } from '@/stores/chatSelectors';

import { useChatState } from './useChatState';

interface ChatRowState {
  /** The newest of the stored and the unsent messages. */
  message: DisplayedMessage | undefined;
  /** `failed` if any message of the chat is; otherwise set only when `message` is one's own. */
  status: MessageStatus | undefined;
  draftText: string | undefined;
  unreadCount: number;
}

export function useChatRow(conversation: Conversation): ChatRowState {
  const userId = useOwnUserId();
  const { id, lastMessage, peerReadSeq } = conversation;
  const storedStatus =
    lastMessage?.senderId === userId && hasUserContent(lastMessage)
      ? getDeliveryStatus(lastMessage, peerReadSeq)
      : undefined;

  return useChatState((state) => {
    const entries = selectOutboxEntries(state, id);
    const newestEntry = entries
      .filter(({ status, message }) => status !== 'failed' || message.createdAt >= (lastMessage?.createdAt ?? 0))
      .at(-1);
    return {
      message: newestEntry?.message ?? lastMessage ?? undefined,
      status: entries.some((entry) => entry.status === 'failed') ? 'failed' : (newestEntry?.status ?? storedStatus),
      draftText: state.drafts[id]?.text,
      unreadCount: selectUnreadCount(state, conversation),
    };
  });
}

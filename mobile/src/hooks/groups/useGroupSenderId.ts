import { useChatState } from '@/hooks/chats/useChatState';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { selectConversation } from '@/stores/chatSelectors';

/** The sender of another member's message in a group; undefined for any other message. */
export function useGroupSenderId({ message, isOutgoing }: MessageItem): string | undefined {
  const isGroup = useChatState((state) => selectConversation(state, message.conversationId)?.type === 'group');
  return isGroup && !isOutgoing ? message.senderId : undefined;
}

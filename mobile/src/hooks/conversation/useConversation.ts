import type { Conversation } from '@tern/protocol';

import { useChatState } from '@/hooks/chats/useChatState';
import { selectConversation, selectUnreadCount } from '@/stores/chatSelectors';

export function useConversation(conversationId: string): Conversation | undefined {
  return useChatState((state) => selectConversation(state, conversationId));
}

export function useUnreadCount(conversation: Conversation): number {
  return useChatState((state) => selectUnreadCount(state, conversation));
}

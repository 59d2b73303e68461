import type { Conversation } from '@tern/protocol';

import { useChatState } from '@/hooks/chats/useChatState';
import { selectUnreadMentionSeqs } from '@/stores/groupSelectors';

export function useUnreadMentionSeqs(conversation: Conversation): number[] {
  return useChatState((state) => selectUnreadMentionSeqs(state, conversation));
}

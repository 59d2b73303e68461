import type { Message } from '@tern/protocol';

import { selectConversation } from '@/stores/chatSelectors';
import type { ChatStore } from '@/stores/chatStore';

/**
 * `messages:changed` also carries edits, reactions and the repeats of a retried send. The returned function accepts
 * a message only the first time that this device hears of it. Call it before the event has reached the cache.
 */
export function createNewMessageFilter(chatStore: ChatStore): (message: Message) => boolean {
  const uncachedSeqsByConversationId = new Map<string, number[]>();

  return ({ conversationId, seq, editedAt, reactions }) => {
    const cachedSeq = selectConversation(chatStore.getState(), conversationId)?.lastSeq ?? 0;
    const acceptedSeqs = uncachedSeqsByConversationId.get(conversationId) ?? [];
    if (seq <= cachedSeq || acceptedSeqs.includes(seq) || editedAt !== undefined || reactions !== undefined) {
      return false;
    }
    uncachedSeqsByConversationId.set(conversationId, [...acceptedSeqs.filter((other) => other > cachedSeq), seq]);
    return true;
  };
}

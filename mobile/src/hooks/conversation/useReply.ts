import { hasUserContent, type ContentDetails } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import type { DisplayedMessage } from '@/database/outbox';
import { useChatState } from '@/hooks/chats/useChatState';
import { saveDraft } from '@/services/chat/saveDraft';
import { selectConversation } from '@/stores/chatSelectors';

import { getDraftInput, useConversationViewStore } from './conversationView';

/** Whether the user can reply and react to `message`. */
export function useCanRespond(message: DisplayedMessage): boolean {
  const canSend = useChatState((state) => selectConversation(state, message.conversationId)?.canSend ?? false);
  return canSend && message.seq !== undefined && hasUserContent(message);
}

export function useReplyToSeq(conversationId: string): number | undefined {
  return useChatState((state) => state.drafts[conversationId]?.replyToSeq);
}

/** Returns a function that quotes `message` in the composer, ending any edit. */
export function useStartReply({ conversationId, seq }: DisplayedMessage): () => void {
  const session = useSession();
  const viewStore = useConversationViewStore();
  return () => {
    saveDraft(session, conversationId, { replyToSeq: seq });
    viewStore.setState(({ input, editedMessage, inputFocusCount }) => ({
      input: editedMessage ? getDraftInput(session.chatStore, conversationId) : input,
      editedMessage: null,
      inputFocusCount: inputFocusCount + 1,
    }));
  };
}

/** Returns a function that clears the composer's quote, and returns it as the details of the next message. */
export function useTakeReply(conversationId: string): () => ContentDetails | undefined {
  const session = useSession();
  return () => {
    const replyToSeq = session.chatStore.getState().drafts[conversationId]?.replyToSeq;
    if (replyToSeq === undefined) {
      return undefined;
    }
    saveDraft(session, conversationId, { replyToSeq: undefined });
    return { replyToSeq };
  };
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Message, MessageReference } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useChatState } from '@/hooks/chats/useChatState';
import { readMessage } from '@/services/chat/readMessages';
import { selectCacheVersion } from '@/stores/chatSelectors';

interface MessageState {
  /** Undefined until it has loaded, and null if the user may not see it. */
  message: Message | null | undefined;
  hasFailed: boolean;
}

/** Follows one message, also outside the cache. Key the calling component by `seq`. */
export function useMessage(reference: MessageReference): MessageState {
  const session = useSession();
  const { conversationId, seq } = reference;
  const loadedMessage = useChatState((state) =>
    state.timelines[conversationId]?.messages.findLast((message) => message.seq === seq),
  );
  const cacheVersion = useChatState((state) => (loadedMessage ? null : selectCacheVersion(state, conversationId)));
  const { data, isError } = useQuery({
    queryKey: ['message', conversationId, seq, cacheVersion],
    queryFn: () => readMessage(session, reference),
    enabled: !loadedMessage,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { message: loadedMessage ?? data, hasFailed: isError };
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Message, MessageReference } from '@tern/protocol';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';

import { useSession } from '@/context/SessionContext';
import { useChatState } from '@/hooks/chats/useChatState';
import { readMessage } from '@/services/chat/readMessages';
import { selectCacheVersion } from '@/stores/chatSelectors';

interface MessageState {
  /** Undefined until it has loaded, and null if the user may not see it. */
  message: Message | null | undefined;
  hasFailed: boolean;
}

/** A binary search, because each quote on screen repeats it for every change to the store. */
function findMessage(messages: Message[], seq: number): Message | undefined {
  const message = messages[sortedIndexBy<Pick<Message, 'seq'>>(messages, { seq }, (candidate) => candidate.seq)];
  return message?.seq === seq ? message : undefined;
}

/** Follows one message, also outside the cache. Key the calling component by `seq`. */
export function useMessage(reference: MessageReference): MessageState {
  const session = useSession();
  const { conversationId, seq } = reference;
  const loadedMessage = useChatState((state) => findMessage(state.timelines[conversationId]?.messages ?? [], seq));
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

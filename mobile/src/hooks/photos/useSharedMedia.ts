import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { HistoryPage, Message, SharedMediaType } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useRefetchOnChange } from '@/hooks/chats/useRefetchOnChange';
import { loadSharedMedia } from '@/services/photos/loadSharedMedia';
import { selectCacheVersion } from '@/stores/chatSelectors';

interface SharedMediaOptions {
  conversationId: string;
  type: SharedMediaType;
  /** Starts at this message instead of the newest. */
  lastSeq?: number;
  isEnabled?: boolean;
}

function listNewestFirst({ pages }: InfiniteData<HistoryPage>): Message[] {
  return pages.flatMap((page) => [...page.messages].reverse());
}

/** The result is never stored, and is fetched again when the conversation changes, so that a recall reaches it. */
export function useSharedMedia({
  conversationId,
  type,
  lastSeq,
  isEnabled = true,
}: SharedMediaOptions): UseInfiniteQueryResult<Message[]> {
  const session = useSession();

  useRefetchOnChange(['sharedMedia', conversationId], (state) => selectCacheVersion(state, conversationId));

  return useInfiniteQuery({
    queryKey: ['sharedMedia', conversationId, type, lastSeq],
    queryFn: ({ pageParam }) => loadSharedMedia(session, conversationId, { type, beforeSeq: pageParam }),
    initialPageParam: lastSeq === undefined ? undefined : lastSeq + 1,
    getNextPageParam: (page) => (page.hasOlderMessages ? page.messages[0]?.seq : undefined),
    select: listNewestFirst,
    enabled: isEnabled,
    gcTime: 0,
  });
}

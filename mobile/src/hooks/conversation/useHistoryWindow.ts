import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { HISTORY_PAGE_SIZE, type HistoryPage, type PageCursor } from '@tern/protocol';
import { useMemo } from 'react';

import { useSession } from '@/context/SessionContext';
import { useRefetchOnChange } from '@/hooks/chats/useRefetchOnChange';
import { getOldestCachedSeq, readMessagePage } from '@/services/chat/readMessages';
import { selectConversationRevisionCount } from '@/stores/chatSelectors';

const QUERY_NAME = 'historyWindow';

export interface HistoryWindow {
  /** Undefined until the first page has loaded. */
  history: (HistoryPage & { hasNewerMessages: boolean }) | undefined;
  error: Error | null;
  loadOlderMessages: () => void;
  loadNewerMessages: () => void;
}

/** Starts half a page above `anchorSeq`, but not outside a cache that has it, so that it opens offline. */
function getInitialCursor(anchorSeq: number, oldestCachedSeq: number): PageCursor {
  const minSeq = anchorSeq >= oldestCachedSeq ? oldestCachedSeq - 1 : 0;
  return { afterSeq: Math.max(0, minSeq, anchorSeq - HISTORY_PAGE_SIZE / 2) };
}

function getOlderCursor(page: HistoryPage, cursor: PageCursor): PageCursor | undefined {
  const beforeSeq = 'afterSeq' in cursor ? cursor.afterSeq + 1 : page.messages[0]?.seq;
  return page.hasOlderMessages && beforeSeq ? { beforeSeq } : undefined;
}

function getNewerCursor(page: HistoryPage, cursor: PageCursor, timelineStartSeq: number): PageCursor | undefined {
  const afterSeq = 'beforeSeq' in cursor ? cursor.beforeSeq - 1 : (page.messages.at(-1)?.seq ?? Infinity);
  return afterSeq < timelineStartSeq ? { afterSeq } : undefined;
}

/** The messages around `anchorSeq`, which is older than `timeline`. Paging forward joins them to the timeline. */
export function useHistoryWindow(
  conversationId: string,
  anchorSeq: number | undefined,
  timeline: HistoryPage,
): HistoryWindow {
  const session = useSession();
  const timelineStartSeq = timeline.messages[0]?.seq ?? 0;
  const query = useInfiniteQuery<HistoryPage, Error, InfiniteData<HistoryPage>, QueryKey, PageCursor>({
    queryKey: [QUERY_NAME, conversationId, anchorSeq],
    queryFn: ({ pageParam }) => readMessagePage(session, conversationId, pageParam),
    initialPageParam: getInitialCursor(anchorSeq ?? 0, getOldestCachedSeq(session, conversationId)),
    getPreviousPageParam: (page, _pages, cursor) => getOlderCursor(page, cursor),
    getNextPageParam: (page, _pages, cursor) => getNewerCursor(page, cursor, timelineStartSeq),
    enabled: anchorSeq !== undefined,
    // No `maxPages`: FlashList keeps its position across a new page only if the number of items changes.
    gcTime: 0,
  });
  const { data, hasNextPage, hasPreviousPage } = query;

  useRefetchOnChange([QUERY_NAME, conversationId], (state) => selectConversationRevisionCount(state, conversationId));

  const history = useMemo(() => {
    const messages = data?.pages.flatMap((page) => page.messages).filter(({ seq }) => seq < timelineStartSeq);
    return (
      messages && {
        messages: hasNextPage ? messages : [...messages, ...timeline.messages],
        hasOlderMessages: hasPreviousPage,
        hasNewerMessages: hasNextPage,
      }
    );
  }, [data, hasNextPage, hasPreviousPage, timeline.messages, timelineStartSeq]);

  async function loadPage(fetchPage: typeof query.fetchNextPage): Promise<void> {
    // A page that is requested during a refetch is ignored, and the refetch must finish because it may carry a recall.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await fetchPage({ cancelRefetch: false });
  }

  return {
    history,
    error: query.error,
    loadOlderMessages: () => void loadPage(query.fetchPreviousPage),
    loadNewerMessages: () => {
      if (hasNextPage) {
        void loadPage(query.fetchNextPage);
      }
    },
  };
}

import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { getSearchTerms, type SearchCursor, type SearchHit, type SearchRequest } from '@tern/protocol';
import { pick } from 'es-toolkit';

import { useSession } from '@/context/SessionContext';
import { useRefetchOnChange } from '@/hooks/chats/useRefetchOnChange';
import { useTargetLanguage } from '@/hooks/translation/useTargetLanguage';
import { searchMessages, type SearchResultPage } from '@/services/search/searchMessages';
import { selectRevisionCount } from '@/stores/chatSelectors';

const SEARCH_QUERY_KEY = ['search'];

export interface MessageSearch {
  /** Those of the previous query, until the current one has an answer. */
  hits: SearchHit[];
  hasMoreHits: boolean;
  isFromCache: boolean;
  isLoading: boolean;
  isLoadingMore: boolean;
  error: Error | null;
  loadMoreHits: () => void;
  refetch: () => Promise<unknown>;
}

function getNextCursor({ hits, hasMoreHits }: SearchResultPage): SearchCursor | undefined {
  const lastHit = hits.at(-1);
  return hasMoreHits && lastHit ? pick(lastHit.message, ['createdAt', 'conversationId', 'seq']) : undefined;
}

export function useMessageSearch(request: Omit<SearchRequest, 'cursor'>): MessageSearch {
  const session = useSession();
  const targetLanguage = useTargetLanguage();
  const hasTerms = getSearchTerms(request.query).length > 0;
  const search = useInfiniteQuery({
    queryKey: [...SEARCH_QUERY_KEY, request.scope, request, targetLanguage],
    queryFn: ({ pageParam: cursor }) => searchMessages(session, { ...request, cursor }, targetLanguage),
    initialPageParam: undefined as SearchCursor | undefined,
    getNextPageParam: getNextCursor,
    enabled: hasTerms,
    placeholderData: hasTerms ? keepPreviousData : undefined,
    // Hits are never stored, since a recall could not reach them.
    gcTime: 0,
  });

  useRefetchOnChange([...SEARCH_QUERY_KEY, request.scope], selectRevisionCount);

  const pages = search.data?.pages ?? [];
  return {
    hits: pages.flatMap((page) => page.hits),
    hasMoreHits: pages.at(-1)?.hasMoreHits ?? false,
    isFromCache: pages.some((page) => page.isFromCache),
    isLoading: search.isLoading || search.isPlaceholderData,
    isLoadingMore: search.isFetchingNextPage,
    error: search.error,
    loadMoreHits: () => void search.fetchNextPage({ cancelRefetch: false }),
    refetch: search.refetch,
  };
}

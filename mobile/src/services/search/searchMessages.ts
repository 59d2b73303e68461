import type { SearchPage, SearchRequest } from '@tern/protocol';

import { searchCachedMessages } from '@/database/searchCachedMessages';

import { fetchSearchPage } from '../api/search';
import type { SessionCore } from '../session/SessionCore';
import { isTransientError } from '../session/sessionScope';

export interface SearchResultPage extends SearchPage {
  isFromCache: boolean;
}

/** Searches the whole history on the server, or the phone's cache if the server cannot answer. */
export async function searchMessages(
  { connection, database, http }: SessionCore,
  request: SearchRequest,
  targetLanguage: string | undefined,
): Promise<SearchResultPage> {
  if (connection.store.getState().status !== 'offline') {
    try {
      return { ...(await fetchSearchPage(http, request)), isFromCache: false };
    } catch (error) {
      if (!isTransientError(error)) {
        throw error;
      }
    }
  }
  const cachedPage = await database.read((sqlite) => searchCachedMessages(sqlite, request, targetLanguage));
  return { ...cachedPage, isFromCache: true };
}

import { historyPageSchema, SHARED_MEDIA_PAGE_SIZE, type HistoryPage, type SharedMediaQuery } from '@tern/protocol';

import { selectCachedSharedMedia } from '@/database/sharedMedia';

import type { SessionCore } from '../session/SessionCore';

/** Reads the whole history on the server, or only the cached messages while offline. */
export async function loadSharedMedia(
  { connection, database, http }: SessionCore,
  conversationId: string,
  query: SharedMediaQuery,
): Promise<HistoryPage> {
  if (connection.isOnline()) {
    const response = await http.get(`/conversations/${conversationId}/media`, { params: query });
    return historyPageSchema.parse(response.data);
  }
  const messages = await database.read((sqlite) =>
    selectCachedSharedMedia(sqlite, conversationId, { ...query, limit: SHARED_MEDIA_PAGE_SIZE }),
  );
  return { messages, hasOlderMessages: messages.length === SHARED_MEDIA_PAGE_SIZE };
}

import {
  HISTORY_PAGE_SIZE,
  type HistoryPage,
  type Message,
  type MessageReference,
  type PageCursor,
} from '@tern/protocol';

import { selectCachedMessage, selectCachedMessages, selectLaterCachedMessages } from '@/database/messages';

import { fetchHistoryPage, fetchMessage } from '../api/conversations';
import type { SessionCore } from '../session/SessionCore';

// These functions read the cache where it covers the request, and otherwise the server. They store nothing,
// because sync does not keep messages below `oldestLoadedSeq` current.

/** The cache has every visible message from the returned seq on. */
export function getOldestCachedSeq({ chatStore }: SessionCore, conversationId: string): number {
  return chatStore.getState().syncedConversations[conversationId]?.oldestLoadedSeq ?? Infinity;
}

/** Null if the user may not see the message. */
export async function readMessage(core: SessionCore, reference: MessageReference): Promise<Message | null> {
  const { conversationId, seq } = reference;
  if (seq < getOldestCachedSeq(core, conversationId)) {
    return fetchMessage(core.http, reference);
  }
  return core.database.read((connection) => selectCachedMessage(connection, reference));
}

export async function readMessagePage(
  core: SessionCore,
  conversationId: string,
  cursor: PageCursor,
): Promise<HistoryPage> {
  const oldestCachedSeq = getOldestCachedSeq(core, conversationId);
  const query = { conversationId, limit: HISTORY_PAGE_SIZE };
  if ('afterSeq' in cursor && cursor.afterSeq + 1 >= oldestCachedSeq) {
    const messages = await core.database.read((sqlite) => selectLaterCachedMessages(sqlite, { ...query, ...cursor }));
    return { messages, hasOlderMessages: cursor.afterSeq > 0 };
  }
  if ('beforeSeq' in cursor && cursor.beforeSeq > oldestCachedSeq) {
    const messages = await core.database.read((sqlite) => selectCachedMessages(sqlite, { ...query, ...cursor }));
    return { messages, hasOlderMessages: messages.length === HISTORY_PAGE_SIZE || oldestCachedSeq > 0 };
  }
  return fetchHistoryPage(core.http, conversationId, cursor);
}

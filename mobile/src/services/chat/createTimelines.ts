import { HISTORY_PAGE_SIZE, INITIAL_MESSAGE_COUNT, type HistoryPage } from '@tern/protocol';
import { clamp, omit } from 'es-toolkit';

import { selectCachedMessages } from '@/database/messages';
import { selectConversation } from '@/stores/chatSelectors';
import { createReferenceCounter } from '@/utils/createReferenceCounter';

import type { SessionCore } from '../session/SessionCore';
import type { ConversationSync } from '../sync/createConversationSync';
import { mergeMessages } from '../sync/mergeMessages';

const MAX_OPENING_MESSAGE_COUNT = 1000;

export interface Timelines {
  /** Loads the cached messages into the store without waiting for the network. The returned function releases them. */
  openTimeline: (conversationId: string) => () => void;
  /** Prepends a page from the cache, or from the server once the cache is exhausted. */
  loadOlderMessages: (conversationId: string) => Promise<void>;
}

export function createTimelines({ chatStore, database, scope }: SessionCore, sync: ConversationSync): Timelines {
  const openConversations = createReferenceCounter();

  /** Returns how many messages it added. */
  async function prependCachedMessages(conversationId: string, pageSize: number): Promise<number> {
    const beforeSeq = chatStore.getState().timelines[conversationId]?.messages[0]?.seq ?? Number.MAX_SAFE_INTEGER;
    const matches = await database.read((connection) =>
      selectCachedMessages(connection, { conversationId, beforeSeq, limit: pageSize + 1 }),
    );
    const page = matches.slice(-pageSize);

    if (openConversations.hasReference(conversationId)) {
      chatStore.setState(({ timelines, syncedConversations }) => {
        const timeline: HistoryPage = {
          messages: mergeMessages(timelines[conversationId]?.messages ?? [], page),
          hasOlderMessages: matches.length > pageSize || Boolean(syncedConversations[conversationId]?.oldestLoadedSeq),
        };
        return { timelines: { ...timelines, [conversationId]: timeline } };
      });
    }
    return page.length;
  }

  function loadOpeningMessages(conversationId: string): void {
    const state = chatStore.getState();
    const unreadCount = selectConversation(state, conversationId)?.unreadCount ?? 0;
    const messageCount = clamp(unreadCount + HISTORY_PAGE_SIZE, INITIAL_MESSAGE_COUNT, MAX_OPENING_MESSAGE_COUNT);
    scope.runInBackground(prependCachedMessages(conversationId, messageCount));

    if (conversationId in state.listEntries || !(conversationId in state.syncedConversations)) {
      scope.runInBackground(sync.catchUp(conversationId));
    }
  }

  return {
    openTimeline(conversationId) {
      if (openConversations.addReference(conversationId) === 1) {
        loadOpeningMessages(conversationId);
      }
      return () => {
        if (openConversations.removeReference(conversationId) === 0) {
          chatStore.setState(({ timelines }) => ({ timelines: omit(timelines, [conversationId]) }));
        }
      };
    },
    async loadOlderMessages(conversationId) {
      if ((await prependCachedMessages(conversationId, HISTORY_PAGE_SIZE)) === 0) {
        await sync.loadHistoryPage(conversationId);
        await prependCachedMessages(conversationId, HISTORY_PAGE_SIZE);
      }
    },
  };
}

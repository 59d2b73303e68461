import type { Conversation, HistoryPage } from '@tern/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  conversationsTable,
  listEntriesTable,
  pendingReadsTable,
  serverClockOffsetSetting,
  type SyncedConversation,
} from '@/database/conversations';
import { draftsTable, type Draft } from '@/database/drafts';
import type { LocalDatabase } from '@/database/openLocalDatabase';
import { outboxTable, type OutboxEntry } from '@/database/outbox';

/** An optimistic change, shown until the server has answered and never written to SQLite. */
export interface ConversationOverride {
  conversationId: string;
  /** Must return the same object for the same argument, because selectors are compared by identity. */
  applyChange: (conversation: Conversation) => Conversation;
}

/** Mirrors the chat tables in SQLite. Every record is keyed by conversation id. */
export interface ChatState {
  syncedConversations: Record<string, SyncedConversation>;
  listEntries: Record<string, Conversation>;
  /** The newest messages of each conversation that is on screen. */
  timelines: Record<string, HistoryPage>;
  pendingReadSeqs: Record<string, number>;
  drafts: Record<string, Draft>;
  /** In sending order. */
  outbox: OutboxEntry[];
  conversationOverrides: ConversationOverride[];
  serverClockOffsetMs: number | null;
  hasListFailed: boolean;
}

export type ChatStore = StoreApi<ChatState>;

export async function loadChatStore(database: LocalDatabase): Promise<ChatStore> {
  const state: ChatState = {
    syncedConversations: await database.read(conversationsTable.selectAll),
    listEntries: await database.read(listEntriesTable.selectAll),
    timelines: {},
    pendingReadSeqs: await database.read(pendingReadsTable.selectAll),
    drafts: await database.read(draftsTable.selectAll),
    outbox: Object.values(await database.read(outboxTable.selectAll)),
    conversationOverrides: [],
    serverClockOffsetMs: await serverClockOffsetSetting.loadValue(database),
    hasListFailed: false,
  };
  return createStore(() => state);
}

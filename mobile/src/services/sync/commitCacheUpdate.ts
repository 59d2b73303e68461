import { replaceEqualDeep } from '@tanstack/query-core';
import type { HistoryPage, Message } from '@tern/protocol';
import { omit, pick, without } from 'es-toolkit';

import {
  conversationsTable,
  listEntriesTable,
  pendingReadsTable,
  type SyncedConversation,
} from '@/database/conversations';
import { deleteConversationMessages, deleteMessages, upsertMessages } from '@/database/messages';
import { outboxTable } from '@/database/outbox';
import { selectStoredConversation } from '@/stores/chatSelectors';

import { mergeMessages } from './mergeMessages';
import type { SessionCore } from '../session/SessionCore';

export interface CacheUpdate extends SyncedConversation {
  /** Those below `oldestLoadedSeq` only clear their outbox rows. */
  messages: Message[];
  /** `messages` replace the cached ones. */
  isReset?: boolean;
  /** The update is a catch-up, which supersedes the conversation's list entry. */
  isCatchUp?: boolean;
  /** Ids of further outbox rows to clear. */
  storedMessageIds?: string[];
  /** Messages that the user has deleted on this device. */
  deletedSeqs?: number[];
}

/** Writes one task's result to SQLite in one transaction, then shows it with one store update. */
export async function commitCacheUpdate(
  { database, chatStore, scope, userDirectory }: SessionCore,
  update: CacheUpdate,
): Promise<void> {
  const { oldestLoadedSeq, isReset, isCatchUp, storedMessageIds = [] } = update;
  const { id } = update.conversation;
  const wasCached = id in chatStore.getState().syncedConversations;
  const storedConversation = selectStoredConversation(chatStore.getState(), id);
  // Most catch-ups only confirm their list entry. Keeping its identity spares Chats a render for each of them.
  const conversation = replaceEqualDeep(storedConversation, update.conversation);
  const messages = update.messages.filter((message) => message.seq >= oldestLoadedSeq);
  const storedIds = new Set([...storedMessageIds, ...update.messages.map((message) => message.id)]);

  function getConfirmedReadIds(): string[] {
    return conversation.lastReadSeq >= (chatStore.getState().pendingReadSeqs[id] ?? Infinity) ? [id] : [];
  }

  if (conversation.type === 'group') {
    // Stores the senders' profiles too, so that cached messages show their names offline.
    userDirectory.requestProfiles(messages.map((message) => message.senderId));
  }

  await database.write(async (connection) => {
    const outboxIds = chatStore.getState().outbox.map((entry) => entry.message.id);
    if (isReset) {
      await deleteConversationMessages(connection, id);
    }
    await deleteMessages(connection, id, update.deletedSeqs ?? []);
    await upsertMessages(connection, messages);
    await conversationsTable.saveValues(connection, { [id]: { conversation, oldestLoadedSeq } });
    await listEntriesTable.deleteValues(connection, isCatchUp ? [id] : []);
    await pendingReadsTable.deleteValues(connection, getConfirmedReadIds());
    await outboxTable.deleteValues(
      connection,
      outboxIds.filter((outboxId) => storedIds.has(outboxId)),
    );
  });

  chatStore.setState((state) => {
    const timeline = state.timelines[id];
    return {
      syncedConversations: { ...state.syncedConversations, [id]: { conversation, oldestLoadedSeq } },
      // `omit` deletes from a copy, which is several times slower for the 1,000 entries of a first sync.
      listEntries: isCatchUp ? pick(state.listEntries, without(Object.keys(state.listEntries), id)) : state.listEntries,
      pendingReadSeqs: omit(state.pendingReadSeqs, getConfirmedReadIds()),
      outbox: state.outbox.filter((entry) => !storedIds.has(entry.message.id)),
      timelines: timeline
        ? { ...state.timelines, [id]: updateTimeline(timeline, { ...update, messages }) }
        : state.timelines,
    };
  });

  if (wasCached && removesContent(update)) {
    scope.runInBackground(database.truncateLog());
  }
}

function removesContent({ isReset = false, deletedSeqs = [], messages }: CacheUpdate): boolean {
  return isReset || deletedSeqs.length > 0 || messages.some((message) => message.recalledAt !== undefined);
}

function updateTimeline(timeline: HistoryPage, update: CacheUpdate): HistoryPage {
  const { messages, isReset, oldestLoadedSeq, deletedSeqs = [] } = update;
  if (isReset) {
    return { messages, hasOlderMessages: oldestLoadedSeq > 0 };
  }
  const firstSeq = timeline.messages[0]?.seq ?? 0;
  const messagesInRange = messages.filter((message) => message.seq >= firstSeq);
  if (messagesInRange.length === 0 && deletedSeqs.length === 0) {
    return timeline;
  }
  const keptMessages = timeline.messages.filter((message) => !deletedSeqs.includes(message.seq));
  return { ...timeline, messages: mergeMessages(keptMessages, messagesInRange) };
}

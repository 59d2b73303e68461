import type { HistoryPage, Message } from '@tern/protocol';
import { omit } from 'es-toolkit';

import {
  conversationsTable,
  listEntriesTable,
  pendingReadsTable,
  type SyncedConversation,
} from '@/database/conversations';
import { deleteConversationMessages, upsertMessages } from '@/database/messages';
import { outboxTable } from '@/database/outbox';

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
}

/** Writes one task's result to SQLite in one transaction, then shows it with one store update. */
export async function commitCacheUpdate({ database, chatStore }: SessionCore, update: CacheUpdate): Promise<void> {
  const { conversation, oldestLoadedSeq, isReset, isCatchUp, storedMessageIds = [] } = update;
  const { id } = conversation;
  const messages = update.messages.filter((message) => message.seq >= oldestLoadedSeq);
  const storedIds = new Set([...storedMessageIds, ...update.messages.map((message) => message.id)]);

  function getConfirmedReadIds(): string[] {
    return conversation.lastReadSeq >= (chatStore.getState().pendingReadSeqs[id] ?? Infinity) ? [id] : [];
  }

  await database.write(async (connection) => {
    const outboxIds = chatStore.getState().outbox.map((entry) => entry.message.id);
    if (isReset) {
      await deleteConversationMessages(connection, id);
    }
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
      listEntries: isCatchUp ? omit(state.listEntries, [id]) : state.listEntries,
      pendingReadSeqs: omit(state.pendingReadSeqs, getConfirmedReadIds()),
      outbox: state.outbox.filter((entry) => !storedIds.has(entry.message.id)),
      timelines: timeline
        ? { ...state.timelines, [id]: updateTimeline(timeline, { ...update, messages }) }
        : state.timelines,
    };
  });
}

function updateTimeline(timeline: HistoryPage, { messages, isReset, oldestLoadedSeq }: CacheUpdate): HistoryPage {
  if (isReset) {
    return { messages, hasOlderMessages: oldestLoadedSeq > 0 };
  }
  const firstSeq = timeline.messages[0]?.seq ?? 0;
  const messagesInRange = messages.filter((message) => message.seq >= firstSeq);
  return messagesInRange.length > 0
    ? { ...timeline, messages: mergeMessages(timeline.messages, messagesInRange) }
    : timeline;
}

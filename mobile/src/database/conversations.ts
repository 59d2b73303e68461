import type { Conversation } from '@tern/protocol';

import { defineJsonTable } from './jsonTable';
import { defineSetting } from './settings';

export interface SyncedConversation {
  /** Its versions are those of the cached messages. */
  conversation: Conversation;
  /** The cache has every visible message from this seq on. 0 when it has the whole history. */
  oldestLoadedSeq: number;
}

export const conversationsTable = defineJsonTable<SyncedConversation>('conversations');

/** Entries of the conversation list that are newer than the cache. A catch-up deletes its entry. */
export const listEntriesTable = defineJsonTable<Conversation>('list_entries');

/** By conversation id, a read position that the server has not confirmed yet. */
export const pendingReadsTable = defineJsonTable<number>('pending_reads');

/** The server's clock minus the phone's. Null until the first conversation list has arrived. */
export const serverClockOffsetSetting = defineSetting<number | null>('serverClockOffsetMs', null);

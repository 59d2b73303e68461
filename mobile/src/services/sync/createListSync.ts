import type { Conversation } from '@tern/protocol';
import { isEqual, keyBy, orderBy } from 'es-toolkit';
import PQueue from 'p-queue';

import type { CancelTimer } from '@/adapters/DeviceAdapters';
import { listEntriesTable, serverClockOffsetSetting } from '@/database/conversations';
import { selectConversation, selectOutboxEntries } from '@/stores/chatSelectors';

import type { ConversationSync } from './createConversationSync';
import { fetchConversationList } from '../api/conversations';
import type { SessionCore } from '../session/SessionCore';

const CATCH_UP_CONCURRENCY = 4;
const REFRESH_INTERVAL_MS = 3 * 60_000;
const RETRY_DELAY_MS = 5000;
const COMPARED_COUNTERS = ['changeVersion', 'historyVersion', 'lastReadSeq'] as const;

export interface ListSync {
  /** Fetches the conversation list, and catches up every conversation that differs from its entry. */
  refreshList: () => void;
}

export function isNewerEntry(entry: Conversation, current: Conversation | undefined): boolean {
  return (
    !current ||
    (COMPARED_COUNTERS.every((counter) => entry[counter] >= current[counter]) &&
      COMPARED_COUNTERS.some((counter) => entry[counter] > current[counter]))
  );
}

/** The list finds whatever live events missed. It is fetched on connect, on foreground and periodically. */
export function createListSync(core: SessionCore, sync: ConversationSync): ListSync {
  const { adapters, chatStore, connection, database, scope } = core;
  const catchUpQueue = new PQueue({ concurrency: CATCH_UP_CONCURRENCY });
  let cancelRefreshTimer: CancelTimer | undefined;
  // Identifies the latest refresh. Catch-ups that an earlier one queued are skipped.
  let generation = 0;

  function scheduleRefresh(delayMs: number): void {
    cancelRefreshTimer?.();
    cancelRefreshTimer = scope.setTimeout(refreshListIfOnline, delayMs * (1 + Math.random()));
  }

  async function storeEntries(entries: Conversation[], serverTime: number): Promise<void> {
    const serverClockOffsetMs = serverTime - adapters.clock.now();
    const newerEntries = entries.filter((entry) =>
      isNewerEntry(entry, selectConversation(chatStore.getState(), entry.id)),
    );
    const entriesById = keyBy(newerEntries, (entry) => entry.id);

    await database.write((sqlite) => listEntriesTable.saveValues(sqlite, entriesById));
    chatStore.setState((state) => ({ listEntries: { ...state.listEntries, ...entriesById }, serverClockOffsetMs }));
    await serverClockOffsetSetting.saveValue(database, serverClockOffsetMs);
  }

  function needsCatchUp(entry: Conversation): boolean {
    const state = chatStore.getState();
    return (
      entry.id in state.listEntries ||
      !isEqual(entry, state.syncedConversations[entry.id]?.conversation) ||
      // The app exited between an ack and the deletion of its outbox row.
      selectOutboxEntries(state, entry.id).some(({ status }) => status === 'sent')
    );
  }

  async function catchUpEntries(entries: Conversation[]): Promise<void> {
    generation += 1;
    const ownGeneration = generation;
    const { timelines } = chatStore.getState();
    const outdatedEntries = orderBy(
      entries.filter(needsCatchUp),
      [(entry) => entry.id in timelines, (entry) => entry.lastMessage?.createdAt ?? 0],
      ['desc', 'desc'],
    );
    await catchUpQueue.addAll(
      outdatedEntries.map((entry) => async () => {
        if (ownGeneration === generation && needsCatchUp(entry)) {
          await sync.catchUp(entry.id);
        }
      }),
    );
  }

  async function runRefresh(): Promise<void> {
    scheduleRefresh(REFRESH_INTERVAL_MS);
    chatStore.setState({ hasListFailed: false });
    try {
      const { conversations, serverTime } = await fetchConversationList(core.http);
      await storeEntries(conversations, serverTime);
      await catchUpEntries(conversations);
    } catch (error) {
      generation += 1;
      chatStore.setState({ hasListFailed: true });
      scheduleRefresh(RETRY_DELAY_MS);
      throw error;
    }
  }

  function refreshList(): void {
    scope.runInBackground(runRefresh());
  }

  function refreshListIfOnline(): void {
    if (connection.isOnline()) {
      refreshList();
    }
  }

  connection.onConnect(refreshList);
  scope.addCleanup(
    adapters.appState.subscribe((isForeground) => {
      if (isForeground) {
        refreshListIfOnline();
      }
    }),
  );
  return { refreshList };
}

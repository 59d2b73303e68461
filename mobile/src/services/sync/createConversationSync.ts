import type { Message } from '@tern/protocol';
import PQueue from 'p-queue';

import { applyLiveMessages, applyPeerRead, loadHistoryPage, runCatchUp } from './syncTasks';
import type { SessionCore } from '../session/SessionCore';
import { isTransientError } from '../session/sessionScope';

const CATCH_UP_RETRY_DELAY_MS = 5000;

export interface ConversationSync {
  /** Resolves once the cache reflects a snapshot taken after the call. */
  catchUp: (conversationId: string) => Promise<void>;
  /** Takes messages of one conversation from a live event or an ack. */
  receiveMessages: (messages: Message[]) => Promise<void>;
  loadHistoryPage: (conversationId: string) => Promise<void>;
  /** Deletes messages for the user on all their devices. This device keeps the rest of its cache. */
  deleteMessages: (conversationId: string, seqs: number[]) => Promise<void>;
}

/** Runs the sync tasks in one serial queue per conversation. */
export function createConversationSync(core: SessionCore): ConversationSync {
  const { connection, scope } = core;
  const queues = new Map<string, PQueue>();
  const queuedCatchUps = new Map<string, Promise<void>>();
  const retryingConversationIds = new Set<string>();

  function enqueueTask<Result>(conversationId: string, task: () => Promise<Result>): Promise<Result> {
    const queue = queues.get(conversationId) ?? new PQueue({ concurrency: 1 });
    queues.set(conversationId, queue);
    return queue.add(task);
  }

  function catchUp(conversationId: string): Promise<void> {
    // Callers share a catch-up that has not started. One that has started may have an outdated snapshot.
    const queuedCatchUp = queuedCatchUps.get(conversationId);
    if (queuedCatchUp) {
      return queuedCatchUp;
    }
    const isQueueBusy = Boolean(queues.get(conversationId)?.pending);
    const task = enqueueTask(conversationId, () => {
      queuedCatchUps.delete(conversationId);
      return runCatchUpWithRetry(conversationId);
    });
    if (isQueueBusy) {
      queuedCatchUps.set(conversationId, task);
    }
    return task;
  }

  async function runCatchUpWithRetry(conversationId: string): Promise<void> {
    try {
      await runCatchUp(core, conversationId);
    } catch (error) {
      // Offline, the list refresh on reconnect schedules the catch-up again.
      if (isTransientError(error) && connection.isOnline() && !retryingConversationIds.has(conversationId)) {
        retryingConversationIds.add(conversationId);
        scope.setTimeout(
          () => {
            retryingConversationIds.delete(conversationId);
            scope.runInBackground(catchUp(conversationId));
          },
          CATCH_UP_RETRY_DELAY_MS * (1 + Math.random()),
        );
      }
      throw error;
    }
  }

  async function receiveMessages(messages: Message[]): Promise<void> {
    const conversationId = messages[0]?.conversationId;
    if (!conversationId) {
      return;
    }
    const isApplied = await enqueueTask(conversationId, () => applyLiveMessages(core, conversationId, messages));
    if (!isApplied) {
      await catchUp(conversationId);
    }
  }

  connection.onEvent('messages:changed', (messages) => scope.runInBackground(receiveMessages(messages)));
  connection.onEvent('conversation:changed', ({ conversationId }) => scope.runInBackground(catchUp(conversationId)));
  connection.onEvent('conversation:peer-read', (position) => {
    scope.runInBackground(enqueueTask(position.conversationId, () => applyPeerRead(core, position)));
  });

  return {
    catchUp,
    receiveMessages,
    deleteMessages: (conversationId, seqs) => enqueueTask(conversationId, () => runCatchUp(core, conversationId, seqs)),
    loadHistoryPage: (conversationId) => enqueueTask(conversationId, () => loadHistoryPage(core, conversationId)),
  };
}

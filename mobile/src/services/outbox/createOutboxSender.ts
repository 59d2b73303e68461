import { ApiError } from '@tern/protocol';

import type { OutboxEntry } from '@/database/outbox';

import { deleteOutboxEntry, failOutboxEntry, renewDeadlines, updateOutboxEntries } from './outboxEntries';
import { getBlockedEntries, isUploading } from './outboxOrder';
import type { SessionCore } from '../session/SessionCore';
import { isTransientError } from '../session/sessionScope';
import type { ConversationSync } from '../sync/createConversationSync';

const RETRY_DELAY_SECONDS = 1;

/** Returns a function that sends the first `sending` entry of each conversation without an unacknowledged send. */
export function createOutboxSender(core: SessionCore, sync: ConversationSync): () => void {
  const { adapters, chatStore, connection, scope } = core;
  const busyConversationIds = new Set<string>();

  function flushOutbox(): void {
    if (!connection.isOnline()) {
      return;
    }
    const now = adapters.clock.now();
    const { outbox } = chatStore.getState();
    const blockedEntries = getBlockedEntries(outbox);
    const readyEntries = outbox.filter((entry) => !isUploading(entry) && !blockedEntries.has(entry));
    for (const entry of readyEntries) {
      const { conversationId } = entry.message;
      if (entry.status === 'sending' && entry.deadlineAt > now && !busyConversationIds.has(conversationId)) {
        busyConversationIds.add(conversationId);
        scope.runInBackground(sendEntry(entry));
      }
    }
  }

  function releaseConversation(conversationId: string): void {
    busyConversationIds.delete(conversationId);
    flushOutbox();
  }

  async function sendEntry({ message: { id, conversationId }, content }: OutboxEntry): Promise<void> {
    try {
      const ack = await connection.sendEvent('message:send', { id, conversationId, content });
      updateOutboxEntries(core, (entry) => entry.message.id === id, { status: 'sent' });
      // Time spent waiting behind a message that got through does not count against the next ones.
      renewDeadlines(core, conversationId);
      scope.runInBackground(ack.message ? sync.receiveMessages([ack.message]) : deleteOutboxEntry(core, id));
    } catch (error) {
      if (!isTransientError(error)) {
        failOutboxEntry(core, id, error);
      } else if (error instanceof ApiError) {
        const delaySeconds = error.retryAfterSeconds ?? RETRY_DELAY_SECONDS;
        scope.setTimeout(() => releaseConversation(conversationId), delaySeconds * 1000);
        return;
      }
    }
    releaseConversation(conversationId);
  }

  connection.onConnect(flushOutbox);
  return flushOutbox;
}

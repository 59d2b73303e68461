import { setTimeout } from 'node:timers/promises';

import type { Message } from '@tern/protocol';

import type { Push } from '../../adapters/pushSender';
import type { BackgroundTasks } from '../backgroundTasks';
import type { ServerDependencies } from '../context';
import { logUnexpectedError } from '../logUnexpectedError';
import { buildMessagePushes } from './buildMessagePushes';
import { loadPushAudience } from './loadPushAudience';
import type { Delivery } from '../../adapters/eventPublisher';

const BATCH_INTERVAL_MS = 200;
const PUSH_SLICE_SIZE = 1000;
export const MAX_BACKLOG_MESSAGE_COUNT = 10_000;
const MAX_BACKLOG_RECIPIENT_COUNT = 100_000;

export interface QueuedMessage {
  message: Message;
  recipientIds: string[];
  isRecall: boolean;
}

export interface MessagePushQueue {
  enqueueDelivery: (delivery: Delivery) => void;
  /** Replaces the text of the notifications that `message`, as it was before its recall, has raised. */
  enqueueRecall: (message: Message, recipientIds: string[]) => void;
}

function createBacklog(): { entries: Map<string, QueuedMessage>; recipientCount: number; droppedCount: number } {
  return { entries: new Map(), recipientCount: 0, droppedCount: 0 };
}

/** Turns what has accumulated into pushes with one query, one batch at a time. A full backlog drops new messages. */
export function createMessagePushQueue(
  { database, logger, pushSender }: ServerDependencies,
  backgroundTasks: BackgroundTasks,
): MessagePushQueue {
  let backlog = createBacklog();
  let isDraining = false;

  function enqueueMessage(entry: QueuedMessage): void {
    const { id } = entry.message;
    if (!pushSender) {
      return;
    }
    if (entry.isRecall && backlog.entries.get(id)?.isRecall === false) {
      backlog.entries.delete(id);
      return;
    }
    const isFull =
      backlog.entries.size >= MAX_BACKLOG_MESSAGE_COUNT || backlog.recipientCount >= MAX_BACKLOG_RECIPIENT_COUNT;
    if (isFull) {
      backlog.droppedCount += 1;
    } else {
      backlog.entries.set(id, entry);
      backlog.recipientCount += entry.recipientIds.length;
    }
    if (!isDraining) {
      backgroundTasks.start(drainBacklog());
    }
  }

  /** Builds and sends in slices, so that a busy group does not block the event loop. */
  async function pushMessages(batch: QueuedMessage[]): Promise<void> {
    const audience = await loadPushAudience(database, batch);
    const pushes: Push[] = [];
    for (const entry of batch) {
      pushes.push(...buildMessagePushes(entry, audience));
      if (pushes.length >= PUSH_SLICE_SIZE) {
        await pushSender?.sendPushes(pushes.splice(0));
      }
    }
    await pushSender?.sendPushes(pushes);
  }

  async function sendBatch(): Promise<void> {
    const { entries, droppedCount } = backlog;
    backlog = createBacklog();
    if (droppedCount > 0) {
      logger.warn({ droppedCount }, 'Push backlog was full; these messages raised no push');
    }
    try {
      await pushMessages(Array.from(entries.values()));
    } catch (error) {
      logUnexpectedError(logger, error, `Pushes for ${entries.size} messages failed`);
    }
  }

  async function drainBacklog(): Promise<void> {
    isDraining = true;
    while (backlog.entries.size > 0) {
      await setTimeout(BATCH_INTERVAL_MS);
      await sendBatch();
    }
    isDraining = false;
  }

  return {
    enqueueDelivery({ messages, recipientIds }) {
      for (const message of messages) {
        enqueueMessage({ message, recipientIds, isRecall: false });
      }
    },
    enqueueRecall(message, recipientIds) {
      enqueueMessage({ message, recipientIds, isRecall: true });
    },
  };
}

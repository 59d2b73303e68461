import { setImmediate, setTimeout } from 'node:timers/promises';

import { ApiError, type SendAck } from '@tern/protocol';
import { uniq, uniqBy } from 'es-toolkit';

import type { BaseContext } from '../context';
import { logUnexpectedError } from '../logUnexpectedError';
import { insertMessages, type NewMessage } from './insertMessages';
import { publishDeliveries } from './publishDeliveries';
import { writeSingleMessage } from './writeSingleMessage';
import type { Delivery } from '../../adapters/eventPublisher';

// Enough to have a batch in PostgreSQL while another is published. More only make the batches smaller.
const PARTITION_COUNT = 2;
const MAX_BATCH_SIZE = 100;
const LARGE_GROUP_SIZE = 100;
const LARGE_GROUP_BATCH_DELAY_MS = 4;
const MAX_PENDING_SEND_COUNT = 10_000;

export interface MessageWriter {
  /** Resolves after the commit. */
  writeMessage: (newMessage: NewMessage, deviceId: string) => Promise<SendAck>;
}

interface PendingSend {
  newMessage: NewMessage;
  deviceId: string;
  resolve: (ack: SendAck | Promise<SendAck>) => void;
}

function isBusyLargeGroup({ messages, recipientIds }: Delivery, queue: PendingSend[]): boolean {
  return (
    recipientIds.length >= LARGE_GROUP_SIZE &&
    (messages.length > 1 || queue.some(({ newMessage }) => newMessage.conversationId === messages[0]?.conversationId))
  );
}

/** Group commit: sends queue by conversation in a few partitions, and each partition writes one batch at a time. */
export function createMessageWriter(context: BaseContext): MessageWriter {
  const queuesByPartition = new Map<number, PendingSend[]>();
  let pendingSendCount = 0;

  function enqueueSend(send: PendingSend): void {
    const partition = parseInt(send.newMessage.conversationId.slice(-2), 16) % PARTITION_COUNT;
    const queue = queuesByPartition.get(partition);
    if (queue) {
      queue.push(send);
    } else {
      context.backgroundTasks.start(drainPartition(partition, [send]));
    }
  }

  async function drainPartition(partition: number, queue: PendingSend[]): Promise<void> {
    queuesByPartition.set(partition, queue);
    try {
      // Sends that arrived in the same turn of the event loop join the first batch.
      await setImmediate();
      while (queue.length > 0) {
        const deliveries = await writeBatch(queue.splice(0, MAX_BATCH_SIZE));
        // A batch of any size costs one socket write for each member, so a busy group gains from larger batches.
        if (queue.length < MAX_BATCH_SIZE && deliveries.some((delivery) => isBusyLargeGroup(delivery, queue))) {
          await setTimeout(LARGE_GROUP_BATCH_DELAY_MS);
        }
      }
    } finally {
      queuesByPartition.delete(partition);
    }
  }

  async function writeBatch(batch: PendingSend[]): Promise<Delivery[]> {
    const uniqueSends = uniqBy(batch, (send) => send.newMessage.id);
    const sendsById = new Map(uniqueSends.map((send) => [send.newMessage.id, send]));
    const undecidedSends = new Set(batch);

    function excludeOnlySendingDevice({ messages, recipientIds }: Delivery): Delivery {
      const deviceIds = uniq(messages.map(({ id }) => sendsById.get(id)?.deviceId));
      return { messages, recipientIds, excludedDeviceId: deviceIds.length === 1 ? deviceIds[0] : undefined };
    }

    const deliveries = await insertBatch(uniqueSends);
    publishDeliveries(context, deliveries.map(excludeOnlySendingDevice));

    for (const message of deliveries.flatMap(({ messages }) => messages)) {
      const send = sendsById.get(message.id);
      if (send) {
        send.resolve({ id: message.id, message });
        undecidedSends.delete(send);
      }
    }
    for (const send of undecidedSends) {
      send.resolve(writeSingleMessage(context, send.newMessage));
    }
    return deliveries;
  }

  async function insertBatch(sends: PendingSend[]): Promise<Delivery[]> {
    const newMessages = sends.map((send) => send.newMessage);
    try {
      return await insertMessages(context.database, newMessages, context.clock.now());
    } catch (error) {
      logUnexpectedError(context.logger, error, `Batch of ${sends.length} messages failed; retrying one at a time`);
      return [];
    }
  }

  return {
    async writeMessage(newMessage, deviceId) {
      if (pendingSendCount >= MAX_PENDING_SEND_COUNT) {
        throw new ApiError('server_busy', `${MAX_PENDING_SEND_COUNT} sends are waiting for the database`, 1);
      }
      pendingSendCount += 1;
      try {
        return await new Promise<SendAck>((resolve) => {
          enqueueSend({ newMessage, deviceId, resolve });
        });
      } finally {
        pendingSendCount -= 1;
      }
    },
  };
}

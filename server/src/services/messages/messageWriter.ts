import { setImmediate, setTimeout } from 'node:timers/promises';

import { ApiError, type SendAck } from '@tern/protocol';
import { uniq, uniqBy } from 'es-toolkit';

import type { BaseContext } from '../context';
import { logUnexpectedError } from '../logUnexpectedError';
import { insertMessages, type NewMessage } from './insertMessages';
import { publishDeliveries } from './publishDeliveries';
import { writeSingleMessage } from './writeSingleMessage';
import type { Delivery } from '../../adapters/eventPublisher';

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
        const batch = queue.splice(0, MAX_BATCH_SIZE);
        const deliveries = await writeBatch(batch);
        const hasConcurrentSends = batch.length + queue.length > 1;
        // A batch of any size costs one socket write for each member, so a busy group gains from larger batches.
        if (hasConcurrentSends && deliveries.some(({ recipientIds }) => recipientIds.length >= LARGE_GROUP_SIZE)) {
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

    const deliveries = await insertBatch(uniqueSends);
    for (const delivery of deliveries) {
      const deviceIds: string[] = [];
      for (const message of delivery.messages) {
        const send = sendsById.get(message.id);
        if (send) {
          send.resolve({ id: message.id, message });
          undecidedSends.delete(send);
          deviceIds.push(send.deviceId);
        }
      }
      delivery.excludedDeviceId = uniq(deviceIds).length === 1 ? deviceIds[0] : undefined;
    }
    publishDeliveries(context, deliveries);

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

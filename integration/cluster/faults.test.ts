import { setTimeout } from 'node:timers/promises';

import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';

import { startCluster } from './startCluster';
import { startDevice, type SimulatedDevice } from '../support/SimulatedDevice';

const OUTAGE_MS = 2000;
const SEND_INTERVAL_MS = 25;

const cluster = await startCluster();

async function cutDatabase() {
  cluster.databaseProxy.setBlocked(true);
  await setTimeout(OUTAGE_MS);
  cluster.databaseProxy.setBlocked(false);
}

/** Returns the ids of the messages that `device` sent until `signal` was aborted, in order. */
async function sendUntilAborted(device: SimulatedDevice, conversationId: string, signal: AbortSignal) {
  const clockTimer = setInterval(() => device.adapters.advanceSeconds(0.1), 100);
  onTestFinished(() => clearInterval(clockTimer));
  const messageIds: string[] = [];
  while (!signal.aborted) {
    messageIds.push(await device.sendText(conversationId, `Message ${messageIds.length}`));
    await setTimeout(SEND_INTERVAL_MS);
  }
  return messageIds;
}

it.each([
  ['a process is killed with SIGKILL', () => cluster.restartFirstProcess('SIGKILL')],
  ['a process is stopped with SIGTERM', () => cluster.restartFirstProcess('SIGTERM')],
  ['PostgreSQL is cut off', cutDatabase],
  ['Redis restarts', () => cluster.runWithoutRedis(() => setTimeout(OUTAGE_MS))],
])('brings every message to every device once, in order, when %s', async (_description, injectFault) => {
  const { sender, recipient, conversationId } = await createDirectConversation(cluster.setupServer);
  const devices = await Promise.all([
    startDevice({ address: sender.address, serverUrl: cluster.firstUrl }),
    startDevice({ address: sender.address, serverUrl: cluster.secondUrl }),
    startDevice({ address: recipient.address, serverUrl: cluster.secondUrl }),
  ]);
  const traffic = new AbortController();
  const sentIdsByDevice = Promise.all(
    devices.map((device) => sendUntilAborted(device, conversationId, traffic.signal)),
  );
  await expect.poll(async () => (await sender.getConversation(conversationId)).lastSeq).toBeGreaterThan(20);

  await injectFault();
  traffic.abort();

  const messageCount = (await sentIdsByDevice).flat().length;
  for (const device of devices) {
    await expect
      .poll(() => device.getState().syncedConversations[conversationId]?.conversation.lastSeq, { timeout: 60_000 })
      .toBe(messageCount);
    const messages = await device.loadWholeHistory(conversationId);
    expect(messages.map((message) => message.seq)).toEqual(range(1, messageCount + 1));
    for (const sentIds of await sentIdsByDevice) {
      expect(messages.map((message) => message.id).filter((id) => sentIds.includes(id))).toEqual(sentIds);
    }
  }
});

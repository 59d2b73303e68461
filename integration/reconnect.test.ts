import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

import { selectBadgeCount } from '@/stores/chatSelectors';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();

async function startSyncedRecipient() {
  const chat = await createDirectConversation(server);
  await chat.sender.sendText(chat.conversationId, 'first');
  return { ...chat, device: await startDevice(chat.recipient) };
}

function recordCatchUps(device: SimulatedDevice) {
  const urls: string[] = [];
  device.session.http.interceptors.request.use((request) => {
    if (request.url?.endsWith('/catch-up')) {
      urls.push(request.url);
    }
    return request;
  });
  return urls;
}

it('needs no catch-up on a reconnect after live messages', async () => {
  const { sender, device, conversationId } = await startSyncedRecipient();
  const catchUpUrls = recordCatchUps(device);
  await device.sendText(conversationId, 'second');
  await device.waitUntilSynced();
  await sender.sendText(conversationId, 'third');
  await expect.poll(() => device.getCachedMessages(conversationId)).toHaveLength(3);

  device.setOnline(true);
  await device.waitUntilSynced();

  expect(catchUpUrls).toEqual([]);
});

it('fetches the messages that arrived while offline', async () => {
  const { sender, device, conversationId } = await startSyncedRecipient();
  device.setOnline(false);
  await sender.sendText(conversationId, 'second');

  device.setOnline(true);
  await device.waitUntilSynced();

  expect(await device.getCachedMessages(conversationId)).toMatchObject([{ body: 'first' }, { body: 'second' }]);
});

it('shares a read made offline before a restart', async () => {
  const { recipient, device, conversationId } = await startSyncedRecipient();
  const secondDevice = await startDevice(recipient);
  device.setOnline(false);
  device.session.readPositions.markRead(conversationId, 1);
  await device.restartApp();

  device.setOnline(true);

  await expect.poll(() => selectBadgeCount(secondDevice.getState())).toBe(0);
});

it('reconnects after the server closes the socket', async () => {
  const { sender, device, conversationId } = await startSyncedRecipient();

  server.context.events.disconnectDevices([device.session.credentials.deviceId]);
  await sender.sendText(conversationId, 'second');

  await expect.poll(() => device.getCachedMessages(conversationId)).toHaveLength(2);
});

it('dates an unsent message by the server clock on a phone that is 7 minutes fast', async () => {
  const { device, conversationId } = await startSyncedRecipient();
  device.adapters.advanceSeconds(7 * 60);
  await device.waitUntilSynced();
  device.setOnline(false);

  await device.sendText(conversationId, 'hello');

  expect(device.getState().outbox[0]?.message.createdAt).toBeLessThanOrEqual(server.clock.now().getTime());
});

import { createDirectConversation, type DirectConversation } from '@tern/dev/server/testing/fixtures';
import { recallMessage } from '@tern/dev/server/testing/messages';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { Message } from '@tern/protocol';
import { beforeEach, expect, it, vi } from 'vitest';

import { readMessage, readMessagePage } from '@/services/chat/readMessages';
import { applyPendingChanges } from '@/stores/pendingChanges';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();
let chat: DirectConversation;
let message: Message;

beforeEach(async () => {
  chat = await createDirectConversation(server);
  message = await chat.sender.sendText(chat.conversationId, 'secret');
});

async function getDisplayedMessages(device: SimulatedDevice) {
  const cachedMessages = await device.getCachedMessages(chat.conversationId);
  return applyPendingChanges(cachedMessages, device.session.messageActions.store.getState());
}

it('removes recalled content from a device that was offline', async () => {
  const device = await startDevice(chat.recipient);
  device.setOnline(false);
  await recallMessage(chat.sender, message);

  device.setOnline(true);
  await device.waitUntilSynced();

  expect(JSON.stringify([device.getState(), await device.getCachedMessages(chat.conversationId)])).not.toContain(
    'secret',
  );
});

it('empties the write-ahead log after a recall', async () => {
  const device = await startDevice(chat.recipient);
  const truncateLog = vi.spyOn(device.session.database, 'truncateLog');

  await recallMessage(chat.sender, message);

  await expect.poll(() => truncateLog).toHaveBeenCalled();
});

it('shows a reaction before the server has answered', async () => {
  const { messageActions } = (await startDevice(chat.recipient)).session;

  const request = messageActions.setReaction(message, '👍');

  expect(applyPendingChanges([message], messageActions.store.getState())).toMatchObject([
    { reactions: [{ emoji: '👍' }] },
  ]);
  await request;
});

it('rolls back a recall that fails offline', async () => {
  const device = await startDevice(chat.sender);
  device.setOnline(false);

  await expect(device.session.messageActions.recallMessage(message)).rejects.toThrow();

  expect(await getDisplayedMessages(device)).toEqual([message]);
});

it('keeps showing a blocked user the edit that the server dropped', async () => {
  await chat.recipient.callRoute(`PUT /blocks/${chat.sender.userId}`);
  const device = await startDevice(chat.sender);

  await device.session.messageActions.editMessage(message, 'changed');
  await device.session.sync.catchUp(chat.conversationId);

  expect(await getDisplayedMessages(device)).toMatchObject([{ body: 'changed' }]);
});

it('deletes a message on another device of the same user', async () => {
  const [device, otherDevice] = await Promise.all([startDevice(chat.recipient), startDevice(chat.recipient)]);

  await device.session.messageActions.deleteMessages(chat.conversationId, [message]);

  await expect.poll(() => otherDevice.getCachedMessages(chat.conversationId)).toEqual([]);
});

it('keeps the older history on the device that deletes', async () => {
  const messages = await chat.recipient.sendNumberedTexts(chat.conversationId, 210);
  const device = await startDevice(chat.recipient);
  await device.loadWholeHistory(chat.conversationId);

  await device.session.messageActions.deleteMessages(chat.conversationId, [message]);

  expect(await device.getCachedMessages(chat.conversationId)).toEqual(messages);
});

it('reads an original from outside the cache', async () => {
  await chat.recipient.sendNumberedTexts(chat.conversationId, 210);
  const { session } = await startDevice(chat.recipient);

  expect(await readMessage(session, message)).toEqual(message);
});

it('reads a cached page offline', async () => {
  const device = await startDevice(chat.recipient);
  device.setOnline(false);

  const page = await readMessagePage(device.session, chat.conversationId, { afterSeq: 0 });

  expect(page).toEqual({ messages: [message], hasOlderMessages: false });
});

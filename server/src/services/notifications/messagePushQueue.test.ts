import { buildMessage } from '@tern/dev/mobile/exampleData';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { recordPushes } from '@tern/dev/server/testing/pushes';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { noop, range } from 'es-toolkit';
import { afterEach, expect, it, vi } from 'vitest';

import { MAX_BACKLOG_MESSAGE_COUNT } from './messagePushQueue';

const server = await startSuiteServer({ environment: { LOG_LEVEL: 'silent' } });
const { database, messagePushQueue } = server.context;

afterEach(() => vi.restoreAllMocks());

async function createChat() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  return {
    getPushes: await recordPushes(server, recipient),
    sendText: (body: string) => sender.sendText(conversationId, body),
    buildDelivery: (messageCount: number) => ({
      recipientIds: [recipient.userId],
      messages: range(1, messageCount + 1).map((seq) => buildMessage({ conversationId, senderId: sender.userId, seq })),
    }),
  };
}

it('acknowledges a send while the gateway has not answered', async () => {
  const { sendText } = await createChat();
  let resolveRequest: () => void = noop;
  const sendPushes = vi
    .spyOn(server.pushSender, 'sendPushes')
    .mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
  await sendText('First');
  await expect.poll(() => sendPushes).toHaveBeenCalled();

  const message = await sendText('Second');

  resolveRequest();
  expect(message.seq).toBe(2);
});

it('continues after the gateway has failed', async () => {
  const { sendText, getPushes } = await createChat();
  vi.spyOn(server.pushSender, 'sendPushes').mockRejectedValueOnce(new Error('Gateway is unreachable'));
  await sendText('First');
  await getPushes();

  await sendText('Second');

  expect(await getPushes()).toMatchObject([{ body: 'Second' }]);
});

it('runs one query for the deliveries of several conversations', async () => {
  const chats = await Promise.all([createChat(), createChat(), createChat()]);
  const query = vi.spyOn(database.$client, 'query');

  chats.forEach((chat) => messagePushQueue.enqueueDelivery(chat.buildDelivery(100)));

  expect(await chats[2].getPushes()).toHaveLength(100);
  // The call sweep also runs queries, once a second.
  expect(query.mock.calls.filter((call) => JSON.stringify(call).includes('push_tokens'))).toHaveLength(1);
});

it('drops the messages that exceed the backlog', async () => {
  const { buildDelivery, getPushes } = await createChat();

  messagePushQueue.enqueueDelivery(buildDelivery(MAX_BACKLOG_MESSAGE_COUNT + 500));

  expect((await getPushes()).length).toBe(MAX_BACKLOG_MESSAGE_COUNT);
});

it('never pushes a message that is recalled while it is queued', async () => {
  const { buildDelivery, getPushes } = await createChat();
  const delivery = buildDelivery(2);
  messagePushQueue.enqueueDelivery(delivery);

  messagePushQueue.enqueueRecall(delivery.messages[0], delivery.recipientIds);

  expect(await getPushes()).toMatchObject([{ body: 'Message 2' }]);
});

it('never pushes a queued message that was recalled through another process', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const message = await sender.sendText(conversationId, 'Wrong chat');
  await sender.callEvent('message:recall', { conversationId, seq: message.seq });
  await server.context.backgroundTasks.waitUntilIdle();
  const getPushes = await recordPushes(server, recipient);

  messagePushQueue.enqueueDelivery({ messages: [message], recipientIds: [recipient.userId] });

  expect(await getPushes()).toEqual([]);
});

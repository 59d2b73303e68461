import { createDirectConversation, createUser, type DirectConversation } from '@tern/dev/server/testing/fixtures';
import { deleteMessage, fetchMessage } from '@tern/dev/server/testing/messages';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { Message } from '@tern/protocol';
import { beforeEach, expect, it } from 'vitest';

const server = await startSuiteServer();
let chat: DirectConversation;
let firstMessage: Message;
let lastMessage: Message;

beforeEach(async () => {
  chat = await createDirectConversation(server);
  [firstMessage, lastMessage] = await chat.sender.sendNumberedTexts(chat.conversationId, 2);
});

it('hides the message from the caller', async () => {
  await deleteMessage(chat.recipient, lastMessage);

  expect(await fetchMessage(chat.recipient, lastMessage)).toBeNull();
});

it('leaves the message to the other member', async () => {
  await deleteMessage(chat.recipient, lastMessage);

  expect(await fetchMessage(chat.sender, lastMessage)).toEqual(lastMessage);
});

it('leaves the message out of the chat row', async () => {
  const { conversation } = await deleteMessage(chat.recipient, lastMessage);

  expect(conversation).toMatchObject({ lastMessage: firstMessage, unreadCount: 1 });
});

it('lets a current device keep its cache', async () => {
  const response = await deleteMessage(chat.recipient, lastMessage, { changeVersion: 2, historyVersion: 0 });

  expect(response).toMatchObject({ type: 'changes', messages: [], conversation: { historyVersion: 1 } });
});

it('resets a device that missed an earlier deletion', async () => {
  await deleteMessage(chat.recipient, firstMessage);

  const response = await deleteMessage(chat.recipient, lastMessage, { changeVersion: 2, historyVersion: 0 });

  expect(response).toMatchObject({ type: 'reset', messages: [] });
});

it('does not hide a message that is sent later', async () => {
  await deleteMessage(chat.recipient, { conversationId: chat.conversationId, seq: 3 });

  const message = await chat.sender.sendText(chat.conversationId, 'third');

  expect(await fetchMessage(chat.recipient, message)).toEqual(message);
});

it.each([deleteMessage, fetchMessage])('answers $name from a non-member with not_found', async (sendRequest) => {
  await expect(sendRequest(await createUser(server), lastMessage)).rejects.toThrow('not_found');
});

import { clearHistoryThrough, updateSettings } from '@tern/dev/server/testing/chats';
import { createDirectConversation, createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import type { Message } from '@tern/protocol';
import { beforeEach, expect, it } from 'vitest';

const server = await startSuiteServer();

let sender: TestClient;
let recipient: TestClient;
let conversationId: string;
let messages: Message[];

beforeEach(async () => {
  ({ sender, recipient, conversationId } = await createDirectConversation(server));
  messages = await sender.sendNumberedTexts(conversationId, 3);
});

it('resets the cache of a device that synced before', async () => {
  const { changeVersion, historyVersion } = await recipient.getConversation(conversationId);

  await clearHistoryThrough(recipient, messages[2]);

  const response = await recipient.catchUp(conversationId, { changeVersion, historyVersion });
  expect(response).toMatchObject({ type: 'reset', messages: [], conversation: { unreadCount: 0 } });
});

it('keeps a message after throughSeq unread', async () => {
  await clearHistoryThrough(recipient, messages[1]);

  expect(await recipient.catchUp(conversationId)).toMatchObject({
    messages: [messages[2]],
    conversation: { unreadCount: 1 },
  });
});

it('leaves the history of the other member', async () => {
  await clearHistoryThrough(recipient, messages[2]);

  expect((await sender.catchUp(conversationId)).messages).toEqual(messages);
});

it('hides no future message when throughSeq is too high', async () => {
  await clearHistoryThrough(recipient, { conversationId, seq: 1000 });

  const laterMessage = await sender.sendText(conversationId, 'Later');

  expect((await recipient.catchUp(conversationId)).messages).toEqual([laterMessage]);
});

it('restores nothing when a lower throughSeq follows', async () => {
  await clearHistoryThrough(recipient, messages[2]);

  await clearHistoryThrough(recipient, messages[0]);

  expect((await recipient.catchUp(conversationId)).messages).toEqual([]);
});

it('keeps a cleared conversation at its position in the list', async () => {
  await clearHistoryThrough(recipient, messages[2]);

  expect(await recipient.listConversations()).toMatchObject([
    { isHidden: false, lastClearedMessageAt: messages[2].createdAt },
  ]);
});

it('takes a deleted conversation off the list even if it was pinned', async () => {
  await updateSettings(recipient, conversationId, { isPinned: true });

  await clearHistoryThrough(recipient, messages[2], { hidesConversation: true });

  expect(await recipient.getConversation(conversationId)).toMatchObject({
    isHidden: true,
    isPinned: false,
    lastMessage: null,
  });
});

it('answers not_found to a non-member', async () => {
  await expect(clearHistoryThrough(await createUser(server), messages[2])).rejects.toThrow('not_found');
});

import type { Page } from '@playwright/test';
import { createDirectConversation, type DirectConversation } from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';
import type { TestClient } from '@tern/dev/server/testing/TestClient';

import { getButton, getField, getMessage, openChat, sendText } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  chooseMessageAction,
  openMessageMenu,
  selectComposerText,
  swipeMessage,
  tapEmojiKey,
} from './support/messageActions';

const QUESTION = 'When do you land?';

let chat: DirectConversation;
let page: Page;

async function getLastMessage(user: TestClient) {
  const conversations = await user.listConversations();
  return conversations.find(({ peer }) => peer?.id === chat.recipient.userId)?.lastMessage;
}

test.beforeEach(async ({ openPhone, server }) => {
  chat = await createDirectConversation(server);
  await chat.sender.sendText(chat.conversationId, QUESTION);
  page = await openPhone(chat.recipient);
  await openChat(page, 'Alice');
});

test('the Bold button formats the selection', async () => {
  await getField(page, 'Message').fill('Bring a warm coat');
  await selectComposerText(page, 'warm');

  await getButton(page, 'Bold').tap();
  await getButton(page, 'Send').tap();

  await expect(page.getByText('warm', { exact: true })).toHaveCSS('font-weight', '700');
});

test('the emoji panel inserts at the selection', { tag: '@extended' }, async () => {
  await getField(page, 'Message').fill('So happy today');
  await selectComposerText(page, 'happy');

  await getButton(page, 'Emoji').tap();
  await tapEmojiKey(page, '😀');
  await tapEmojiKey(page, '😃');

  await expect(getField(page, 'Message')).toHaveValue('So 😀😃 today');
});

test('a swipe starts a reply', async () => {
  await swipeMessage(getMessage(page, QUESTION));
  await expect(page.getByText('Reply to Alice')).toBeVisible();

  await sendText(page, 'At six');

  await expect(getMessage(page, 'At six')).toContainText(QUESTION);
});

test('an edited message shows "edited"', async () => {
  await chat.recipient.sendText(chat.conversationId, 'At six');

  await chooseMessageAction(getMessage(page, 'At six'), 'Edit');
  await getField(page, 'Message').fill('At seven');
  await getButton(page, 'Save changes').tap();

  await expect.poll(() => getLastMessage(chat.sender)).toMatchObject({ body: 'At seven' });
  await expect(getMessage(page, 'At seven')).toContainText('edited');
});

test('a reaction is listed under the name of its author', async ({ openPhone }) => {
  await openMessageMenu(getMessage(page, QUESTION));
  await getButton(page, 'More reactions').tap();
  await tapEmojiKey(page, '😃');

  const friendPage = await openPhone(chat.sender);
  await openChat(friendPage, 'Bob');
  await getButton(friendPage, '1 reaction: 😃').tap();

  await expect(getButton(friendPage, 'Bob 😃')).toBeVisible();
});

test('a message is forwarded to several chats', async ({ server }) => {
  const friends = await Promise.all(['Carol', 'Dan'].map((name) => createFriend(server, chat.recipient, name)));
  await chooseMessageAction(getMessage(page, QUESTION), 'Forward');

  await page.getByRole('checkbox', { name: 'Carol' }).tap();
  await getField(page, 'Search').fill('dan');
  await page.getByRole('checkbox').tap();
  await getButton(page, 'Send to 2 chats').tap();

  for (const friend of friends) {
    await expect.poll(() => getLastMessage(friend)).toMatchObject({ body: QUESTION, details: { isForwarded: true } });
  }
});

test('Delete for me removes the message from another device', async ({ openPhone }) => {
  const otherPage = await openPhone(chat.recipient);
  await openChat(otherPage, 'Alice');
  await expect(getMessage(otherPage, QUESTION)).toBeVisible();

  await chooseMessageAction(getMessage(page, QUESTION), 'Delete for me');
  await getButton(page, 'Delete').tap();

  await expect(otherPage.getByText(QUESTION)).toHaveCount(0);
});

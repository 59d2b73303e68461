import type { Page } from '@playwright/test';
import {
  createDirectConversation,
  openDirectConversation,
  type DirectConversation,
} from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';

import { getButton, getChatRow, getVisibleText, openChat } from './support/actions';
import { chooseMenuItem } from './support/chatActions';
import { expect, test } from './support/fixtures';

let chat: DirectConversation;
let page: Page;

test.beforeEach(async ({ openPhone, server }) => {
  chat = await createDirectConversation(server);
  await chat.sender.sendText(chat.conversationId, 'Hello');
  page = await openPhone(chat.sender);
});

test('a pinned chat stays above a newer one on another device', async ({ openPhone, server }) => {
  const friend = await createFriend(server, chat.sender, 'Carol');
  await friend.sendText(await openDirectConversation(friend, chat.sender), 'Newer');
  const secondPage = await openPhone(chat.sender);

  await chooseMenuItem(getChatRow(page, 'Bob'), 'Pin');

  await expect(getChatRow(secondPage, 'Bob').getByRole('img', { name: 'Pinned' })).toBeVisible();
  const [pinnedBox, newerBox] = await Promise.all(
    ['Bob', 'Carol'].map((name) => getChatRow(secondPage, name).boundingBox()),
  );
  expect(pinnedBox?.y).toBeLessThan(newerBox?.y ?? 0);
});

test('opening a chat removes its unread mark', { tag: '@extended' }, async () => {
  await chooseMenuItem(getChatRow(page, 'Bob'), 'Mark as unread');
  await expect.poll(() => chat.sender.getConversation(chat.conversationId)).toMatchObject({ isMarkedUnread: true });

  await openChat(page, 'Bob');

  await expect.poll(() => chat.sender.getConversation(chat.conversationId)).toMatchObject({ isMarkedUnread: false });
});

test('a muted chat gets no badge', { tag: '@extended' }, async () => {
  await chooseMenuItem(getChatRow(page, 'Bob'), 'Mute');

  await chat.recipient.sendText(chat.conversationId, 'Any news?');

  await expect(getChatRow(page, 'Bob')).toContainText('Any news?');
  await expect(page.getByRole('img', { name: /unread/ })).toHaveCount(0);
});

test('a cleared chat stays in the list without messages', { tag: '@extended' }, async () => {
  await chooseMenuItem(getChatRow(page, 'Bob'), 'Clear history');

  await getButton(page, 'Clear').tap();

  await expect(getChatRow(page, 'Bob')).toContainText('No messages');
});

test('deleting a chat from its options returns to the list without it', { tag: '@extended' }, async () => {
  await openChat(page, 'Bob');
  await getButton(page, 'Chat options').tap();
  await getButton(page, 'Delete chat').tap();

  await getButton(page, 'Delete').tap();

  await expect(getVisibleText(page, 'No chats yet')).toBeVisible();
});

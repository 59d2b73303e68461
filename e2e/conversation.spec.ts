import type { Page } from '@playwright/test';
import { createDirectConversation, type DirectConversation } from '@tern/dev/server/testing/fixtures';

import { getButton, getChatRow, getField, getMessage, getVisibleText, openChat, sendText } from './support/actions';
import { expect, test } from './support/fixtures';

let chat: DirectConversation;
let page: Page;

test.beforeEach(async ({ openPhone, server }) => {
  chat = await createDirectConversation(server);
  await chat.recipient.sendText(chat.conversationId, 'Any news?');
  await chat.sender.sendNumberedTexts(chat.conversationId, 60);
  page = await openPhone(chat.recipient);
  await openChat(page, 'Alice');
});

test('opens at the unread divider', async () => {
  await expect(getVisibleText(page, '60 new messages')).toBeInViewport();
});

test('jumping to the latest message reads the conversation', { tag: '@extended' }, async () => {
  await getButton(page, 'Jump to latest').tap();

  await expect(getMessage(page, 'Message 60')).toBeInViewport();
  await expect.poll(() => chat.recipient.getConversation(chat.conversationId)).toMatchObject({ unreadCount: 0 });
});

test('sending scrolls to the sent message', { tag: '@extended' }, async () => {
  await sendText(page, 'Thanks');

  await expect(getMessage(page, 'Thanks')).toBeInViewport({ ratio: 0.9 });
});

test('shows that the friend is typing', { tag: '@extended' }, async ({ openPhone }) => {
  const friendPage = await openPhone(chat.sender);
  await openChat(friendPage, 'Bob');

  await getField(friendPage, 'Message').fill('One more');

  await expect(getVisibleText(page, 'typing…')).toBeVisible();
});

test('shows that the friend is online', { tag: '@extended' }, async () => {
  await chat.sender.sendEvent('presence:update', { isOnline: true });

  await expect(getVisibleText(page, 'Online')).toBeVisible();
});

test('keeps a draft over a restart', { tag: '@extended' }, async () => {
  await getField(page, 'Message').fill('I can bring the tent if');
  await getButton(page, 'Back').tap();
  await expect(getChatRow(page, 'Alice')).toContainText('Draft: I can bring the tent if');

  await page.reload();
  await openChat(page, 'Alice');

  await expect(getField(page, 'Message')).toHaveValue('I can bring the tent if');
});

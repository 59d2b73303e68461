import type { Page } from '@playwright/test';
import { createDirectConversation, type DirectConversation } from '@tern/dev/server/testing/fixtures';
import type { Message } from '@tern/protocol';

import { getButton, getChatRow, getMessage, getVisibleText, openChat } from './support/actions';
import { searchGlobally, searchInChat } from './support/chatActions';
import { expect, test } from './support/fixtures';

const UNCACHED_TEXT = 'Meet at Café Central';
const CACHED_TEXT = 'The cafeteria is closed';

let chat: DirectConversation;
let cachedMessage: Message;
let page: Page;

test.beforeEach(async ({ openPhone, server }) => {
  chat = await createDirectConversation(server);
  await chat.sender.sendText(chat.conversationId, UNCACHED_TEXT);
  await chat.sender.sendNumberedTexts(chat.conversationId, 300);
  cachedMessage = await chat.sender.sendText(chat.conversationId, CACHED_TEXT);
  page = await openPhone(chat.sender);
  await expect(getChatRow(page, 'Bob')).toBeVisible();
});

test('opens the chat at a hit that is older than the cache', async () => {
  await searchGlobally(page, 'cafe');

  await getButton(page, new RegExp(UNCACHED_TEXT)).tap();

  await expect(getMessage(page, UNCACHED_TEXT)).toBeInViewport();
});

test('highlights only cached hits when offline', { tag: '@extended' }, async () => {
  await openChat(page, 'Bob');
  await expect(getMessage(page, CACHED_TEXT)).toBeVisible();
  await getButton(page, 'Back').tap();
  await page.context().setOffline(true);

  await searchGlobally(page, 'CAFÉ');

  await expect(page.getByTestId('search-match')).toHaveText(['cafe']);
});

test('removes a shown hit when it is recalled', { tag: '@extended' }, async () => {
  await searchGlobally(page, 'cafeteria');
  await expect(page.getByTestId('search-match')).toBeVisible();

  await chat.sender.callEvent('message:recall', cachedMessage);

  await expect(getVisibleText(page, 'No results')).toBeVisible();
});

test('steps to an older hit inside a chat', { tag: '@extended' }, async () => {
  await openChat(page, 'Bob');
  await searchInChat(page, 'cafe');
  await expect(getVisibleText(page, '1 of 2')).toBeVisible();

  await getButton(page, 'Older result').tap();

  await expect(getMessage(page, UNCACHED_TEXT)).toBeInViewport();
});

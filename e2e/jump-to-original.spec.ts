import type { Page } from '@playwright/test';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { sendReply } from '@tern/dev/server/testing/messages';

import { getMessage, openChat, scrollMessages, sendText } from './support/actions';
import { expect, test } from './support/fixtures';
import { getHighlightedMessage } from './support/messageActions';

// A new device caches seqs 103 to 302.
const UNCACHED_SEQ = 40;
const CACHED_SEQ = 200;

let page: Page;

async function jumpToOriginal(seq: number) {
  await page.getByRole('link', { name: `Message ${seq}` }).tap();
  await expect(getHighlightedMessage(page).filter({ hasText: `Message ${seq}` })).toBeInViewport({ ratio: 0.9 });
}

test.beforeEach(async ({ openPhone, server }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await sender.sendNumberedTexts(conversationId, 300);
  await sendReply(recipient, { conversationId, seq: CACHED_SEQ }, 'First reply');
  await sendReply(recipient, { conversationId, seq: UNCACHED_SEQ }, 'Last reply');
  page = await openPhone(recipient);
  await openChat(page, 'Alice');
});

test('a quote jumps to a cached original', async () => {
  await jumpToOriginal(CACHED_SEQ);

  await expect(getMessage(page, `Message ${CACHED_SEQ - 2}`)).toBeInViewport();
});

test('scrolling down from an uncached original reaches the latest message', { tag: '@extended' }, async () => {
  await jumpToOriginal(UNCACHED_SEQ);

  await expect(async () => {
    await scrollMessages(page, 3000);
    await expect(getMessage(page, 'Last reply')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('sending from an uncached original returns to the latest message', { tag: '@extended' }, async () => {
  await jumpToOriginal(UNCACHED_SEQ);

  await sendText(page, 'Found it');

  await expect(getMessage(page, 'Found it')).toBeInViewport();
});

import { hash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createImage } from '@tern/dev/server/testing/attachments';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';

import { getButton, openChat } from './support/actions';
import { createVideo, sendDocuments } from './support/files';
import { expect, test } from './support/fixtures';

test('delivers a document byte for byte', async ({ server, openPhone }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.sendText(conversationId, 'Hello');
  const [senderPage, recipientPage] = await Promise.all([openPhone(sender), openPhone(recipient)]);
  const document = { name: '季度报告 🎉.pdf', mimeType: 'application/pdf', buffer: randomBytes(3_000_000) };
  await openChat(senderPage, 'Bob');

  await sendDocuments(senderPage, [document]);
  await openChat(recipientPage, 'Alice');
  await getButton(recipientPage, `Download ${document.name}`).tap();
  const [download] = await Promise.all([
    recipientPage.waitForEvent('download'),
    getButton(recipientPage, `Open ${document.name}`).tap(),
  ]);

  expect(download.suggestedFilename()).toBe(document.name);
  expect(hash('sha256', await readFile(await download.path()))).toBe(hash('sha256', document.buffer));
});

test('explains why an empty file is not sent', { tag: '@extended' }, async ({ server, openPhone }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.sendText(conversationId, 'Hello');
  const page = await openPhone(sender);
  await openChat(page, 'Bob');

  await sendDocuments(page, [{ name: 'empty.txt', mimeType: 'text/plain', buffer: Buffer.alloc(0) }]);

  await expect(page.getByText('That file is empty, so it can’t be sent.')).toBeVisible();
});

test('plays a received video', { tag: '@extended' }, async ({ server, openPhone }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.sendText(conversationId, 'Hello');
  const [senderPage, recipientPage] = await Promise.all([openPhone(sender), openPhone(recipient)]);
  await openChat(senderPage, 'Bob');
  await sendDocuments(senderPage, [await createVideo(senderPage, await createImage())]);
  await openChat(recipientPage, 'Alice');

  await getButton(recipientPage, 'Play Summit.webm').tap();

  await expect
    .poll(() => recipientPage.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

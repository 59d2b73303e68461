import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';
import { createSampleVoice } from '@tern/dev/server/seed/createSampleFiles';
import { drawLandscape } from '@tern/dev/server/seed/drawLandscape';
import { sendAttachment, uploadAttachment, type TestFile } from '@tern/dev/server/testing/attachments';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import type { Message } from '@tern/protocol';
import { noop } from 'es-toolkit';

import { captureScreen, expect, test as base } from './fixtures';
import { getButton, getVisibleText, openChat } from '../support/actions';
import { createVideo, holdRecordButton, pressRecordButton, sendDocuments, slideUpToCancel } from '../support/files';

const MEBIBYTE = 1024 ** 2;

/** `chat` is a new conversation, open on Alice's phone. */
const test = base.extend<{ chat: { page: Page; peer: TestClient; receiveFile: (file: TestFile) => Promise<Message> } }>(
  {
    chat: async ({ server, openPhone }, provide) => {
      const { sender, recipient, conversationId } = await createDirectConversation(server);
      await recipient.sendText(conversationId, 'Here’s everything from today');
      const page = await openPhone(sender);
      await openChat(page, 'Bob');
      await provide({
        page,
        peer: recipient,
        receiveFile: async (file) => sendAttachment(recipient, conversationId, await uploadAttachment(recipient, file)),
      });
    },
  },
);

test('voice playback', async ({ people, openPhone }) => {
  const page = await openPhone(people.maya);
  await openChat(page, 'Aiko Sato');
  await expect(page.getByLabel('Not played yet')).toBeVisible();
  await captureScreen(page, 'voice-messages');

  await page.getByRole('slider').first().tap();
  await getButton(page, 'Playback speed 1×').tap();
  await expect(getButton(page, 'Pause voice message')).toBeVisible();
  await captureScreen(page, 'voice-playing');
});

test('voice recording', async ({ chat: { page, receiveFile } }) => {
  await receiveFile(createSampleVoice(14));
  await holdRecordButton(page, 4);
  await captureScreen(page, 'voice-recording');

  await slideUpToCancel(page);
  await captureScreen(page, 'voice-recording-cancel');
  await page.mouse.up();

  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await getButton(page, 'Record a voice message').tap();
  await expect(page.getByText('Too short.')).toBeVisible();
  await captureScreen(page, 'voice-too-short');

  await expect(page.getByText('Too short.')).toBeHidden();
  await holdRecordButton(page, 0);
  await page.clock.setFixedTime(startTime + 53_000);
  await expect(page.getByRole('timer')).toHaveText('7 s left');
  await captureScreen(page, 'voice-countdown');

  await page.clock.setFixedTime(startTime + 60_000);
  await expect(getButton(page, 'Send voice message')).toBeVisible();
  await captureScreen(page, 'voice-draft');
});

test('microphone denied', async ({ chat: { page } }) => {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await pressRecordButton(page);
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'voice-microphone-denied');
});

test('documents', async ({ chat: { page, receiveFile } }) => {
  await receiveFile({ fileName: 'Launch plan Q1.pdf', content: randomBytes(2.5 * MEBIBYTE) });
  await receiveFile({ fileName: '季度报告.xlsx', content: randomBytes(48_000) });
  await receiveFile({ fileName: 'Brand guidelines, final version with comments.zip', content: randomBytes(MEBIBYTE) });
  await getButton(page, 'Download 季度报告.xlsx').tap();
  await sendDocuments(page, [{ name: 'Notes.txt', mimeType: 'text/plain', buffer: randomBytes(900) }]);
  await expect(page.getByLabel('Sent', { exact: true }).filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'file-messages');

  await page.route('**/uploads/*', (route) =>
    Number(route.request().headers()['upload-offset']) > MEBIBYTE ? undefined : route.continue(),
  );
  await sendDocuments(page, [
    { name: 'Pitch deck.pptx', mimeType: 'application/zip', buffer: randomBytes(5 * MEBIBYTE) },
  ]);
  await expect(page.getByText(/MB of 5\sMB/)).toBeVisible();
  await page.route('**/attachments/*', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }),
  );
  await getButton(page, 'Download Launch plan Q1.pdf').tap();
  await expect(page.getByText('Couldn’t download.')).toBeVisible();
  await expect(page.getByText('That’s no longer available.')).toBeHidden();
  await captureScreen(page, 'file-transfers');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Waiting for network')).toBeVisible();
  await captureScreen(page, 'file-offline');
});

test('video', async ({ chat: { page, peer, receiveFile } }) => {
  const { conversationId, seq } = await receiveFile({
    fileName: 'Interview.avi',
    mimeType: 'video/x-msvideo',
    content: randomBytes(MEBIBYTE),
  });
  await sendDocuments(page, [await createVideo(page, await drawLandscape('sunset'))]);
  await expect(page.getByLabel('Sent', { exact: true }).filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'video-messages');

  await getButton(page, 'Play Summit.webm').tap();
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await captureScreen(page, 'video-player');
  await getButton(page, 'Back').tap();

  await page.route('**/attachments/*', noop);
  await getButton(page, 'Play Interview.avi').tap();
  await expect(page.getByRole('heading', { name: 'Interview.avi' })).toBeVisible();
  await captureScreen(page, 'video-downloading');
  await getButton(page, 'Cancel download').tap();

  await page.unrouteAll();
  await getButton(page, 'Play Interview.avi').tap();
  await expect(page.getByText('Can’t play this video')).toBeVisible();
  await captureScreen(page, 'video-unsupported');

  await peer.callEvent('message:recall', { conversationId, seq });
  await expect(page.getByText('Video unavailable')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Interview.avi' })).toBeHidden();
  await captureScreen(page, 'video-recalled');
});

import { sendLandscapeAlbum } from '@tern/dev/server/seed/landscapePhotos';
import type { TestServer } from '@tern/dev/server/startTestServer';
import { createImage } from '@tern/dev/server/testing/attachments';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import sharp from 'sharp';

import { getButton, getField, getMessage, openChat } from './support/actions';
import { expect, test as base } from './support/fixtures';
import { choosePhotos, denyCamera, swipeScreen } from './support/photos';

/** Chats lists a direct conversation only once it has a message. */
async function createListedChat(server: TestServer) {
  const chat = await createDirectConversation(server);
  await chat.recipient.sendText(chat.conversationId, 'Any photos?');
  return chat;
}

/** Bob's phone, with the first of three photos from Alice open in the viewer. */
const test = base.extend({
  openedAlbum: async ({ openPhone, server }, provide) => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    await sendLandscapeAlbum(sender, conversationId, ['sunset', 'morning', 'night']);
    const page = await openPhone(recipient);
    await openChat(page, 'Alice');
    await getButton(page, 'Photo 1 of 3').tap();
    const viewer = page.getByTestId('photo-viewer');
    await viewer.hover();
    await provide({ page, viewer, sender, conversationId });
  },
});

test('photos sent together arrive as one grid with their caption', async ({ openPhone, server }) => {
  const { sender, recipient } = await createListedChat(server);
  const [senderPage, recipientPage] = await Promise.all([openPhone(sender), openPhone(recipient)]);
  await openChat(senderPage, 'Bob');

  await choosePhotos(getButton(senderPage, 'Send photos'), [await createImage(), await createImage({ color: 'gold' })]);
  await getField(senderPage, 'Add a caption').fill('From the summit');
  await getButton(senderPage, 'Send').tap();

  await openChat(recipientPage, 'Alice');
  await expect(getMessage(recipientPage, 'From the summit').locator('img[src^="blob:"]')).toHaveCount(2);
});

test(
  'a large rotated photo is saved upright at 2560 pixels without metadata',
  { tag: '@extended' },
  async ({ openPhone, server }) => {
    const { sender } = await createListedChat(server);
    const original = await sharp(await createImage({ width: 4000, height: 3000 }))
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const page = await openPhone(sender);
    await openChat(page, 'Bob');

    await choosePhotos(getButton(page, 'Send photos'), [original]);
    await getButton(page, 'Send').tap();
    await getButton(page, 'Photo').tap({ position: { x: 30, y: 30 } });
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save').tap()]);

    const { width, height, exif } = await sharp(await download.path()).metadata();
    expect({ width, height, exif }).toEqual({ width: 1920, height: 2560, exif: undefined });
  },
);

test('a horizontal swipe shows the next photo', { tag: '@extended' }, async ({ openedAlbum: { page, viewer } }) => {
  await swipeScreen(page, { x: -320 });

  await expect(viewer.getByRole('tab', { name: 'Photo 2 of 3', selected: true })).toBeVisible();
});

test('a downward swipe closes the viewer', { tag: '@extended' }, async ({ openedAlbum: { page, viewer } }) => {
  await swipeScreen(page, { y: 320 });

  await expect(viewer).toBeHidden();
});

test('a double tap magnifies the photo', { tag: '@extended' }, async ({ openedAlbum: { viewer } }) => {
  await viewer.dblclick();

  await expect(viewer.getByTestId('photo-zoom')).toHaveCSS('transform', /^matrix\(2\.5, 0, 0, 2\.5/);
});

test(
  'a recall closes the viewer of that photo',
  { tag: '@extended' },
  async ({ openedAlbum: { viewer, sender, conversationId } }) => {
    await sender.callEvent('message:recall', { conversationId, seq: 1 });

    await expect(viewer).toBeHidden();
  },
);

test('a denied camera is explained with Open Settings', { tag: '@extended' }, async ({ openPhone, server }) => {
  const page = await openPhone((await createListedChat(server)).sender);
  await denyCamera(page);
  await openChat(page, 'Bob');

  await getButton(page, 'Attach').tap();
  await getButton(page, 'Camera').tap();

  await expect(page.getByRole('alertdialog', { name: 'Allow the camera' })).toContainText('Open Settings');
});

import { createImage } from '@tern/dev/server/testing/attachments';
import { createDirectConversation, createUser, TEST_PASSWORD } from '@tern/dev/server/testing/fixtures';

import { getButton, getChatRow, getField, getVisibleText } from './support/actions';
import { confirmDialog } from './support/contacts';
import { chooseFile, openMeRow } from './support/devices';
import { expect, test } from './support/fixtures';

test('a deleted account shows as "Deleted user" to a friend', async ({ openPhone, server }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await sender.sendText(conversationId, 'Goodbye');
  const [page, friendPage] = await Promise.all([openPhone(sender), openPhone(recipient)]);

  await openMeRow(page, 'Delete account');
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getField(page, 'Current password').press('Enter');
  await confirmDialog(page, 'Delete');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(getChatRow(friendPage, 'Deleted user')).toContainText('Goodbye');
});

test('a phone number is added with its code', { tag: '@extended' }, async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  await openMeRow(page, 'Test User');

  await getButton(page, 'Phone number Add').tap();
  await getField(page, 'Phone number').fill('+44 (0)20 7946 0777');
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getButton(page, 'Send code').tap();
  await expect(getVisibleText(page, 'Check your messages')).toBeVisible();
  await getField(page, 'Six-digit code').fill(server.codeSender.getLatestCode('+442079460777'));

  await expect(getButton(page, 'Phone number Verified')).toBeVisible();
});

test('a forgotten password is changed with a code', { tag: '@extended' }, async ({ openPhone, server }) => {
  const user = await createUser(server);
  const page = await openPhone(user);
  await openMeRow(page, 'Test User');

  await getButton(page, 'Change password').tap();
  await getButton(page, 'Use a code instead').tap();
  await getField(page, 'New password').fill('a new password');
  await getField(page, 'New password').press('Enter');
  await expect(getVisibleText(page, 'Check your e-mail')).toBeVisible();
  await getField(page, 'Six-digit code').fill(server.codeSender.getLatestCode(user.address));

  await expect(getVisibleText(page, 'Password changed')).toBeVisible();
});

test('a chosen photo becomes the avatar', { tag: '@extended' }, async ({ openPhone, server }) => {
  const user = await createUser(server);
  const page = await openPhone(user);
  await openMeRow(page, 'Test User');

  await getButton(page, 'Change photo').tap();
  await chooseFile(page, 'Choose from library', {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage(),
  });

  await expect.poll(() => user.callRoute('GET /account')).toMatchObject({ avatarUrl: expect.any(String) });
});

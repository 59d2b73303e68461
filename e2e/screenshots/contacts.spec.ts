import { createUser } from '@tern/dev/server/testing/fixtures';

import { captureScreen, expect, test } from './fixtures';
import { getButton, getField, getVisibleText, openTab } from '../support/actions';

test('contacts', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openTab(page, 'Contacts');
  await captureScreen(page, 'contacts');

  await getButton(page, /^Ingrid/).tap();
  await captureScreen(page, 'profile');

  await getButton(page, 'Message').tap();
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'conversation-empty');
});

test('friend requests', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openTab(page, 'Contacts');
  await getButton(page, /^Friend requests/).tap();
  await captureScreen(page, 'friend-requests');

  await openTab(page, 'Sent');
  await captureScreen(page, 'friend-requests-sent');

  await getButton(page, 'Add friend').tap();
  await captureScreen(page, 'add-friend');

  await getField(page, 'ID, phone or e-mail').fill('020 7946 0456');
  await getButton(page, 'Search').tap();
  await expect(getButton(page, 'Send request')).toBeVisible();
  await captureScreen(page, 'add-friend-result');

  await getField(page, 'ID, phone or e-mail').fill('nobody@example.com');
  await getButton(page, 'Search').tap();
  await expect(getVisibleText(page, 'No one found')).toBeVisible();
  await captureScreen(page, 'add-friend-not-found');
});

test('contacts without data', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  await openTab(page, 'Contacts');
  await expect(getVisibleText(page, 'Add your first friend')).toBeVisible();
  await captureScreen(page, 'contacts-empty');

  await getButton(page, /^Friend requests/).tap();
  await captureScreen(page, 'friend-requests-empty');
});

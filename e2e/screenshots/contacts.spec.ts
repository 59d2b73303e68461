import { createDirectConversation, createUser } from '@tern/dev/server/testing/fixtures';

import { captureScreen, expect, test } from './fixtures';
import { getButton, getField, getVisibleText, openChat, openTab } from '../support/actions';
import { openContactsRow, startDrag } from '../support/contacts';

test('contacts', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openContactsRow(page, 'Family');
  await captureScreen(page, 'contacts');

  await getButton(page, 'Family 3').tap();
  await getButton(page, /^Mum/).tap();
  await getButton(page, 'Message').tap();
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'conversation-empty');
});

test('profile', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openContactsRow(page, 'Lucía');
  await captureScreen(page, 'profile');

  for (const [rowName, screenName] of [
    ['Nickname None', 'profile-nickname'],
    ['Remove friend', 'profile-remove'],
    ['Block', 'profile-block'],
  ] as const) {
    await getButton(page, rowName).tap();
    await captureScreen(page, screenName);
    await getButton(page, 'Cancel').tap();
  }

  await getButton(page, 'Category Friends').tap();
  await captureScreen(page, 'profile-category');
});

test('categories', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openContactsRow(page, 'Manage categories');
  await captureScreen(page, 'categories');

  await startDrag(page.getByTestId('drag-handle').first(), 20);
  await captureScreen(page, 'categories-dragging');
  await page.mouse.up();

  await getButton(page, 'Work 4 contacts').tap();
  await captureScreen(page, 'categories-menu');

  await page.getByRole('menuitem', { name: 'Rename' }).tap();
  await getField(page, 'Category name').fill('family');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'categories-name-taken');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'Work 4 contacts').tap();
  await page.getByRole('menuitem', { name: 'Delete category' }).tap();
  await captureScreen(page, 'categories-delete');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'Work 4 contacts').tap();
  await page.getByRole('menuitem', { name: 'Choose contacts' }).tap();
  await page.getByRole('checkbox', { name: 'Aiko' }).tap();
  await captureScreen(page, 'category-members');

  await getButton(page, 'Back').tap();
  await captureScreen(page, 'category-members-discard');
});

test('blocked and removed friends', async ({ openPhone, server }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.sendText(conversationId, 'Is the bike still for sale?');
  await sender.sendText(conversationId, 'Sorry, it went this morning.');
  await sender.callRoute(`PATCH /contacts/${recipient.userId}`, { nickname: 'Bike buyer' });
  await sender.callRoute(`PUT /blocks/${recipient.userId}`);
  const page = await openPhone(sender);
  await openContactsRow(page, 'Bike buyer');
  await captureScreen(page, 'profile-blocked');

  await getButton(page, 'Back').tap();
  await openTab(page, 'Chats');
  await openChat(page, 'Bike buyer');
  await captureScreen(page, 'conversation-blocked');

  await sender.callRoute(`DELETE /contacts/${recipient.userId}`);
  await getButton(page, 'Unblock').tap();
  await expect(getButton(page, 'Add friend')).toBeVisible();
  await captureScreen(page, 'conversation-not-friends');

  await getButton(page, 'Add friend').tap();
  await expect(getButton(page, 'Send request')).toBeVisible();
  await captureScreen(page, 'profile-stranger');

  await page.context().setOffline(true);
  await getButton(page, 'Send request').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile-offline');
});

test('blocked users', async ({ openPhone, people, server }) => {
  const user = await createUser(server);
  const page = await openPhone(user);
  await openTab(page, 'Me');
  await getButton(page, /^Privacy/).tap();
  await getButton(page, /^Blocked users/).tap();
  await captureScreen(page, 'blocked-users-empty');

  for (const { userId } of [people.leo, people.kofi, people.ben]) {
    await user.callRoute(`PUT /blocks/${userId}`);
  }
  await expect(getButton(page, 'Unblock')).toHaveCount(3);
  await captureScreen(page, 'blocked-users');
});

test('friend requests', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openTab(page, 'Contacts');
  await getButton(page, /^Friend requests/).tap();
  await captureScreen(page, 'friend-requests');

  await getButton(page, /^Hana/).tap();
  await expect(getButton(page, 'Block')).toBeVisible();
  await captureScreen(page, 'profile-request');
  await getButton(page, 'Back').tap();

  await openTab(page, 'Sent');
  await captureScreen(page, 'friend-requests-sent');

  await getButton(page, 'Add friend').tap();
  await captureScreen(page, 'add-friend');

  await getField(page, 'ID, phone or e-mail').fill('Leo');
  await getButton(page, 'Search').tap();
  await captureScreen(page, 'add-friend-invalid');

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

  await getButton(page, 'Back').tap();
  await getButton(page, 'Manage categories').tap();
  await captureScreen(page, 'categories-empty');
});

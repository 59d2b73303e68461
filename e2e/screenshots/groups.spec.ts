import type { Page } from '@playwright/test';
import { GROUP_IDS } from '@tern/dev/server/seed/groupChats';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { createGroupConversation, sendMention } from '@tern/dev/server/testing/groups';

import { captureScreen, expect, test, captureWhileTyping } from './fixtures';
import { getButton, getChatRow, getField, getMessage, getVisibleText, longPress, openChat } from '../support/actions';
import { getNotificationBanner } from '../support/notifications';

async function openNewGroup(page: Page) {
  await getButton(page, 'New').tap();
  await page.getByRole('menuitem', { name: 'New group' }).tap();
}

async function openReaders(page: Page, text: string) {
  await longPress(getMessage(page, text), page.getByRole('menu'));
  await page.getByRole('menuitem', { name: 'Read by' }).tap();
}

test('new group', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openNewGroup(page);
  for (const name of ['Aiko Sato', 'Lucía Ortega', 'Tomás Silva']) {
    await page.getByRole('checkbox', { name }).tap();
  }
  await captureScreen(page, 'group-new');

  await getField(page, 'Group name (optional)').fill('The very long name of our hiking club');
  await getField(page, 'Search contacts').fill('Xavier');
  await captureScreen(page, 'group-new-invalid');
});

test('new group without friends', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  await openNewGroup(page);
  await captureScreen(page, 'group-new-empty');
});

test('group assistant', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await expect(getChatRow(page, 'Group assistant')).toBeVisible();
  await captureScreen(page, 'group-assistant-row');

  await openChat(page, 'Group assistant');
  await captureScreen(page, 'group-assistant');

  await getButton(page, 'Add groups').tap();
  await page.getByRole('checkbox', { name: 'Family' }).tap();
  await captureScreen(page, 'group-assistant-add');
});

test('group conversation', async ({ openPhone, people }) => {
  const page = await openPhone(people.omar);
  await openChat(page, 'Launch team');
  await captureWhileTyping(page, 'group-typing', { client: people.chen, conversationId: GROUP_IDS.launchTeam });

  await getField(page, 'Message').pressSequentially('Thanks @');
  await captureScreen(page, 'group-mention-picker');

  await getField(page, 'Message').clear();
  await longPress(getMessage(page, 'Final numbers are in'), page.getByRole('menu'));
  await captureScreen(page, 'group-message-menu');

  await page.getByRole('menuitem', { name: 'Delete for me' }).tap();
  await captureScreen(page, 'group-message-delete');

  await getButton(page, 'Cancel').tap();
  await openReaders(page, 'Great, I’ll tell the warehouse');
  await captureScreen(page, 'group-readers');
});

test('group info', async ({ openPhone, people }) => {
  const page = await openPhone(people.priya);
  await openChat(page, 'Launch team');
  await getButton(page, 'Group info').tap();
  await captureScreen(page, 'group-info');

  await getButton(page, 'Rename group').tap();
  await captureScreen(page, 'group-rename');

  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Dissolve group').scrollIntoViewIfNeeded();
  await captureScreen(page, 'group-info-members');

  await getButton(page, 'Dissolve group').tap();
  await captureScreen(page, 'group-dissolve');

  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Search members').tap();
  await captureScreen(page, 'group-members');

  await getButton(page, 'Chen Wei').tap();
  await captureScreen(page, 'group-member-actions');
});

test('adding members', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openChat(page, 'Family');
  await getButton(page, 'Group info').tap();
  await getButton(page, 'Add members').tap();
  await page.getByRole('checkbox', { name: 'Jonas Weber' }).tap();
  await captureScreen(page, 'group-add-members');
});

test('group states', async ({ openPhone, server }) => {
  const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
  await firstMember.sendText(conversationId, 'Hello, everyone');
  const page = await openPhone(firstMember);
  await openChat(page, 'Group assistant');
  await captureScreen(page, 'group-assistant-empty');

  await getButton(page, 'Back').tap();
  await openChat(page, 'Hikers');
  await openReaders(page, 'Hello, everyone');
  await captureScreen(page, 'group-readers-empty');

  await getButton(page, 'Back').tap();
  await secondMember.sendText(conversationId, '👋');
  await getButton(page, 'Carol').tap();
  await expect(getButton(page, 'Send request')).toBeVisible();
  await captureScreen(page, 'group-member-profile');

  await getButton(page, 'Back').tap();
  await owner.callRoute(`DELETE /groups/${conversationId}/members/${firstMember.userId}`);
  await expect(getVisibleText(page, 'You’re no longer in this group')).toBeVisible();
  await captureScreen(page, 'group-removed');

  await getButton(page, 'Group info').tap();
  await captureScreen(page, 'group-info-removed');
});

test('notifications', async ({ openPhone, server }) => {
  const { owner, firstMember, conversationId } = await createGroupConversation(server);
  const page = await openPhone(owner);
  await page.route('**/members', (route) => route.abort());
  await expect(getChatRow(page, 'Hikers')).toBeVisible();
  await firstMember.sendNumberedTexts(conversationId, 40);
  await expect(getButton(page, 'Turn on')).toBeVisible();
  await captureScreen(page, 'notification-prompt');

  await getButton(page, 'Turn on').tap();
  await sendMention(firstMember, conversationId, owner);
  await expect(getNotificationBanner(page)).toContainText('@Alice');
  await captureScreen(page, 'notification-banner');

  await getNotificationBanner(page).tap();
  await expect(getButton(page, 'Jump to mention')).toBeVisible();
  await captureScreen(page, 'group-mention-jump');

  await page.context().setOffline(true);
  await getButton(page, 'Group info').tap();
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'group-info-offline');
});

import type { Page } from '@playwright/test';
import {
  createFriend,
  createGroupConversation,
  sendMention,
  type GroupConversation,
} from '@tern/dev/server/testing/groups';

import { getButton, getField, getMessage, getVisibleText, openChat } from './support/actions';
import { expect, test } from './support/fixtures';

let group: GroupConversation;
let page: Page;

test.beforeEach(async ({ openPhone, server }) => {
  group = await createGroupConversation(server);
  await createFriend(server, group.owner, 'Dávid');
  page = await openPhone(group.owner);
});

async function openGroupInfo() {
  await openChat(page, 'Hikers');
  await getButton(page, 'Group info').tap();
}

test('creates a group under its members’ names', async () => {
  await getButton(page, 'New').tap();
  await page.getByRole('menuitem', { name: 'New group' }).tap();

  await page.getByRole('checkbox', { name: 'Bob' }).tap();
  await expect(getButton(page, 'Create')).toBeDisabled();
  await getField(page, 'Search contacts').fill('david');
  await page.getByRole('checkbox', { name: 'Dávid' }).tap();
  await getButton(page, 'Create').tap();

  await expect(page.getByRole('heading', { name: 'Bob and Dávid' })).toBeVisible();
  await expect(page.getByTestId('message-list')).toContainText('You created the group');
});

test('shows a notice for each change by the owner', async () => {
  await openGroupInfo();

  await getButton(page, 'Rename group').tap();
  await getField(page, 'Group name').fill('Climbers');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Add members').tap();
  await page.getByRole('checkbox', { name: 'Dávid' }).tap();
  await getButton(page, 'Add').tap();
  await getButton(page, 'Carol').tap();
  await page.getByRole('menuitem', { name: 'Remove from group' }).tap();
  await getButton(page, 'Remove').tap();
  await expect(getButton(page, 'Carol')).toBeHidden();
  await getButton(page, 'Dávid').tap();
  await page.getByRole('menuitem', { name: 'Transfer ownership' }).tap();
  await getButton(page, 'Transfer').tap();
  await expect(getButton(page, 'Dissolve group')).toBeHidden();
  await getButton(page, 'Leave group').tap();
  await getButton(page, 'Leave').tap();

  for (const notice of [
    'You renamed the group to “Climbers”',
    'You added Dávid',
    'You removed Carol',
    'You made Dávid the owner',
    'You left the group',
  ]) {
    await expect(page.getByTestId('message-list').getByText(notice)).toBeVisible();
  }
});

test('dissolving replaces a member’s composer with a notice', { tag: '@extended' }, async ({ openPhone }) => {
  const memberPage = await openPhone(group.firstMember);
  await openChat(memberPage, 'Hikers');
  await openGroupInfo();

  await getButton(page, 'Dissolve group').tap();
  await getButton(page, 'Dissolve').tap();

  await expect(getVisibleText(memberPage, 'This group was dissolved')).toBeVisible();
  await expect(getField(memberPage, 'Message')).toBeHidden();
});

test('mentions the member who is chosen in the picker', async () => {
  await openChat(page, 'Hikers');

  await getField(page, 'Message').pressSequentially('Hi @ca');
  await getButton(page, 'Carol').tap();
  await getButton(page, 'Send').tap();

  await expect
    .poll(() => group.secondMember.getConversation(group.conversationId))
    .toMatchObject({ group: { unreadMentionSeqs: [2] } });
});

test('jumps to an unread mention', { tag: '@extended' }, async () => {
  const { owner, firstMember, conversationId } = group;
  await firstMember.sendNumberedTexts(conversationId, 40);
  await sendMention(firstMember, conversationId, owner);
  await firstMember.sendNumberedTexts(conversationId, 40);
  await expect(getButton(page, /81 unread/)).toBeVisible();
  await openChat(page, 'Hikers');

  await getButton(page, 'Jump to mention').tap();

  await expect(getMessage(page, '@Alice')).toBeInViewport();
  await expect(getButton(page, 'Jump to mention')).toBeHidden();
});

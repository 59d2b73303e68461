import { createGroup, createGroupConversation, sendMention, setMode } from '@tern/dev/server/testing/groups';
import { recordPushes } from '@tern/dev/server/testing/pushes';

import { getButton, getChatRow, openChat } from './support/actions';
import { expect, test } from './support/fixtures';
import { getNotificationBanner, setNotificationPermission } from './support/notifications';

test('a group in the assistant notifies only of a mention', async ({ openPhone, server }) => {
  const { owner, firstMember, conversationId } = await createGroupConversation(server);
  await setMode(owner, conversationId, 'assistant');
  const getPushes = await recordPushes(server, owner);
  const page = await openPhone(owner);
  await setNotificationPermission(page, 'granted');
  const assistantRow = getChatRow(page, 'Group assistant');

  await firstMember.sendText(conversationId, 'Nice weather today');

  await expect(assistantRow.getByRole('img', { name: /^1 unread/ })).toBeVisible();
  expect(await getPushes()).toEqual([]);
  expect(await getNotificationBanner(page).count()).toBe(0);

  await sendMention(firstMember, conversationId, owner);

  await expect(getNotificationBanner(page)).toContainText('Bob: @Alice are you coming?');
  await expect(assistantRow).toContainText('@ You');
  expect(await getPushes()).toMatchObject([{ title: 'Hikers', body: 'Bob: @Alice are you coming?' }]);
});

test('"Add groups" moves several groups out of Chats', { tag: '@extended' }, async ({ openPhone, server }) => {
  const { owner, firstMember, secondMember } = await createGroupConversation(server);
  await createGroup(owner, [firstMember, secondMember], { name: 'Book club' });
  const page = await openPhone(owner);
  await openChat(page, 'Group assistant');

  await getButton(page, 'Add groups').tap();
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Move to Group assistant').tap();

  const groupRows = getButton(page, /You created the group/);
  await expect(groupRows).toHaveCount(2);
  await getButton(page, 'Back').tap();
  await expect(getChatRow(page, 'Group assistant')).toBeVisible();
  await expect(groupRows).toHaveCount(0);
});

test('"Mark all read" reads every group in the assistant', { tag: '@extended' }, async ({ openPhone, server }) => {
  const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
  const conversationIds = [conversationId, await createGroup(owner, [firstMember, secondMember])];
  await firstMember.callRoute('POST /group-assistant/groups', { conversationIds });
  const page = await openPhone(firstMember);
  await openChat(page, 'Group assistant');

  await getButton(page, 'Mark all read').tap();

  await expect(page.getByRole('img', { name: /unread/ })).toHaveCount(0);
  await expect.poll(() => firstMember.listConversations()).toMatchObject([{ unreadCount: 0 }, { unreadCount: 0 }]);
});

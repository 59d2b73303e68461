import { updateSettings } from '@tern/dev/server/testing/chats';
import { openDirectConversation } from '@tern/dev/server/testing/fixtures';

import { captureScreen, expect, test } from './fixtures';
import { getButton, getChatRow, getMessage, getVisibleText, longPress, openChat } from '../support/actions';
import { chooseMenuItem } from '../support/chatActions';

test.afterEach(async ({ people: { maya, chen, omar } }) => {
  for (const friend of [chen, omar]) {
    const conversationId = await openDirectConversation(maya, friend);
    await updateSettings(maya, conversationId, { isPinned: false, isMarkedUnread: false, autoTranslates: false });
  }
});

test('chat row menu', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await chooseMenuItem(getChatRow(page, 'Chen Wei'), 'Pin');
  await chooseMenuItem(getChatRow(page, 'Omar Haddad'), 'Mark as unread');
  await getChatRow(page, 'Group assistant').scrollIntoViewIfNeeded();
  await captureScreen(page, 'chats-marks');

  await longPress(getChatRow(page, 'Chen Wei'), page.getByRole('menu'));
  await captureScreen(page, 'chat-row-menu');

  await page.getByRole('menuitem', { name: 'Delete chat' }).tap();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'chat-delete');
});

test('chat options', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openChat(page, 'Chen Wei');
  await getButton(page, 'Chat options').tap();
  await page.getByRole('switch', { name: 'Auto-translate' }).tap();
  await captureScreen(page, 'chat-options');

  await getButton(page, 'Back').tap();
  await expect(page.getByTestId('translation')).toHaveCount(2);
  await captureScreen(page, 'translation');
});

test('translation states', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openChat(page, 'Chen Wei');
  await page.route('**/translate', () => undefined);
  await chooseMenuItem(getMessage(page, '样品明天上午寄出。'), 'Translate');
  await page.route('**/translate', (route) => route.abort());
  await chooseMenuItem(getMessage(page, '我们明天去杭州开会'), 'Translate');
  await expect(getVisibleText(page, 'Translation needs a connection')).toBeVisible();
  await captureScreen(page, 'translation-pending-failed');
});

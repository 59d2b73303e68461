import { createDirectConversation, createUser, openDirectConversation } from '@tern/dev/server/testing/fixtures';

import { captureScreen, expect, test, captureWhileTyping } from './fixtures';
import { getButton, getField, getVisibleText, openChat, scrollMessages, sendText, signIn } from '../support/actions';

test('chats', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openChat(page, 'Jonas Weber');
  await getField(page, 'Message').fill('I can bring the tent if');
  await getButton(page, 'Back').tap();
  const conversationId = await openDirectConversation(people.chen, people.maya);
  await captureWhileTyping(page, 'chats', { client: people.chen, conversationId });

  await getButton(page, 'New').tap();
  await expect(page.getByRole('menu')).toBeVisible();
  await captureScreen(page, 'chats-menu');

  await getButton(page, 'Close').tap();
  await openChat(page, 'Lucía Ortega');
  await expect(getVisibleText(page, 'Shall we meet at eight in the square?')).toBeVisible();
  await captureScreen(page, 'conversation');
  await getButton(page, 'Back').tap();

  await openChat(page, 'Launch team');
  await expect(getVisibleText(page, 'The samples ship tomorrow morning.')).toBeVisible();
  await captureScreen(page, 'group-conversation');
});

test('conversation states', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openChat(page, 'Omar Haddad');
  const conversationId = await openDirectConversation(people.omar, people.maya);
  await getField(page, 'Message').fill(
    'Deal. There is a new place by the river that I have been meaning to try, if you like fish',
  );
  await captureWhileTyping(page, 'conversation-typing', { client: people.omar, conversationId });

  await page.clock.install();
  await page.context().setOffline(true);
  await sendText(page, 'Tuesday works for me');
  await expect(page.getByRole('img', { name: 'Sending' })).toBeVisible();
  await page.clock.fastForward(15_000);
  await sendText(page, 'Or Wednesday');
  await captureScreen(page, 'conversation-offline');

  await page.context().setOffline(false);
  await getButton(page, 'Back').tap();
  await expect(getButton(page, /unsent/)).toBeVisible();
  await captureScreen(page, 'chats-unsent');
});

test('conversation scrolled up', async ({ openPhone, server }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await sender.sendNumberedTexts(conversationId, 60);
  const page = await openPhone(recipient);
  await openChat(page, 'Alice');
  await scrollMessages(page, -10);
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  await captureScreen(page, 'conversation-unread');
});

test('conversation without data', async ({ openPhone, server }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await sender.sendNumberedTexts(conversationId, 210);
  const page = await openPhone();
  await page.route('**/catch-up', (route) => route.abort());
  await page.route('**/messages?*', (route) => route.abort());
  await signIn(page, recipient.address);
  await openChat(page, 'Alice');
  await captureScreen(page, 'conversation-loading');

  await page.context().setOffline(true);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'conversation-error');

  await page.unroute('**/catch-up');
  await page.context().setOffline(false);
  await getButton(page, /earlier messages/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'conversation-older-failed');

  await getField(page, 'Message').fill('Far too long. '.repeat(800));
  await captureScreen(page, 'conversation-too-long');
});

test('chats without data', async ({ openPhone, server }) => {
  const user = await createUser(server);
  const page = await openPhone();
  await page.route('**/conversations', () => undefined);
  await signIn(page, user.address);
  await captureScreen(page, 'chats-loading');

  await page.route('**/conversations', (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'chats-error');

  await page.unrouteAll();
  await page.reload();
  await expect(getVisibleText(page, 'No chats yet')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'chats-empty-offline');
});

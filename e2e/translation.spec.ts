import type { Locator, Page } from '@playwright/test';
import { createDirectConversation, type DirectConversation } from '@tern/dev/server/testing/fixtures';

import { getButton, getMessage, getVisibleText, openChat } from './support/actions';
import { chooseMenuItem } from './support/chatActions';
import { expect, test } from './support/fixtures';

const SPANISH_TEXT = '¿Nos vemos a las ocho en la plaza?';
const ENGLISH_TEXT = 'Thank you, that would be lovely';

let chat: DirectConversation;
let page: Page;
let spanishMessage: Locator;

test.beforeEach(async ({ openPhone, server }) => {
  chat = await createDirectConversation(server);
  await chat.sender.sendText(chat.conversationId, ENGLISH_TEXT);
  await chat.sender.sendText(chat.conversationId, SPANISH_TEXT);
  page = await openPhone(chat.recipient);
  await openChat(page, 'Alice');
  spanishMessage = getMessage(page, SPANISH_TEXT);
});

test('shows the labelled translation under the original', async () => {
  await chooseMenuItem(spanishMessage, 'Translate');

  await expect(spanishMessage).toContainText(`${SPANISH_TEXT}[es→en] ${SPANISH_TEXT}`);
  await expect(spanishMessage).toContainText('Translated from Spanish');
});

test('shows the translation a second time without the network', async () => {
  await chooseMenuItem(spanishMessage, 'Translate');
  await expect(spanishMessage.getByTestId('translation')).toBeVisible();
  await chooseMenuItem(spanishMessage, 'Hide translation');
  await expect(spanishMessage.getByTestId('translation')).toBeHidden();
  await page.context().setOffline(true);

  await chooseMenuItem(spanishMessage, 'Translate');

  await expect(spanishMessage).toContainText(`[es→en] ${SPANISH_TEXT}`);
});

test('does not translate a message in the language of the user', { tag: '@extended' }, async () => {
  await chooseMenuItem(getMessage(page, ENGLISH_TEXT), 'Translate');

  await expect(getVisibleText(page, 'Already in your language')).toBeVisible();
});

test('explains that a new translation needs a connection', { tag: '@extended' }, async () => {
  await page.context().setOffline(true);

  await chooseMenuItem(spanishMessage, 'Translate');

  await expect(getVisibleText(page, 'Translation needs a connection')).toBeVisible();
});

test('auto-translate translates only incoming foreign messages', async () => {
  await getButton(page, 'Chat options').tap();
  await page.getByRole('switch', { name: 'Auto-translate' }).tap();
  await getButton(page, 'Back').tap();

  await chat.recipient.sendText(chat.conversationId, 'Sí, nos vemos allí esta noche');
  await chat.sender.sendText(chat.conversationId, 'Wer bringt das Zelt mit?');

  await expect(page.getByTestId('translation')).toHaveText([/Translated from Spanish/, /Translated from German/]);
});

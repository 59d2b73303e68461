import { createDirectConversation } from '@tern/dev/server/testing/fixtures';

import { getButton, getMessage, openChat, sendText } from './support/actions';
import { holdRecordButton, pressRecordButton, slideUpToCancel } from './support/files';
import { expect, test } from './support/fixtures';

test('delivers a recording that the recipient can play', async ({ server, openPhone }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.sendText(conversationId, 'Hello');
  const [senderPage, recipientPage] = await Promise.all([openPhone(sender), openPhone(recipient)]);
  await openChat(senderPage, 'Bob');

  await holdRecordButton(senderPage, 3);
  await senderPage.mouse.up();
  await openChat(recipientPage, 'Alice');
  await expect(recipientPage.getByLabel('Not played yet')).toBeVisible();
  await getButton(recipientPage, 'Play voice message').tap();

  await expect(recipientPage.getByRole('slider')).toHaveAttribute('aria-valuetext', /^0:0[1-9] of/);
  await expect(recipientPage.getByLabel('Not played yet')).toBeHidden();
});

test('sends nothing after sliding up', { tag: '@extended' }, async ({ server, openPhone }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.sendText(conversationId, 'Hello');
  const page = await openPhone(sender);
  await openChat(page, 'Bob');

  await holdRecordButton(page, 1);
  await slideUpToCancel(page);
  await page.mouse.up();
  await sendText(page, 'Never mind');

  await expect(getMessage(page, 'Never mind').getByLabel('Sent')).toBeVisible();
  expect((await recipient.catchUp(conversationId)).messages.map((message) => message.kind)).toEqual(['text', 'text']);
});

test('offers Settings when the microphone is denied', { tag: '@extended' }, async ({ server, openPhone }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.sendText(conversationId, 'Hello');
  const page = await openPhone(sender);
  await openChat(page, 'Bob');
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);

  await pressRecordButton(page);

  await expect(
    page.getByRole('alertdialog', { name: 'Allow the microphone' }).getByText('Open Settings'),
  ).toBeVisible();
});

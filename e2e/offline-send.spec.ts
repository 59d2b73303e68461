import { createDirectConversation } from '@tern/dev/server/testing/fixtures';

import { getMessage, openChat, sendText } from './support/actions';
import { expect, test } from './support/fixtures';

test('a message that failed offline is delivered once after a retry', async ({ openPhone, server }) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.sendText(conversationId, 'Where are you?');
  const [senderPage, recipientPage] = await Promise.all([openPhone(sender), openPhone(recipient)]);
  await Promise.all([openChat(senderPage, 'Bob'), openChat(recipientPage, 'Alice')]);
  await expect(getMessage(senderPage, 'Where are you?')).toBeVisible();
  await senderPage.clock.install();
  await senderPage.context().setOffline(true);
  const sentMessage = getMessage(senderPage, 'In a tunnel');

  await sendText(senderPage, 'In a tunnel');
  await expect(sentMessage.getByLabel('Sending')).toBeVisible();
  await senderPage.clock.fastForward(15_000);
  await senderPage.context().setOffline(false);
  await sentMessage.getByText('Not sent. Tap to retry').tap();

  await expect(sentMessage.getByLabel('Read')).toBeVisible();
  await expect(getMessage(recipientPage, 'In a tunnel')).toHaveCount(1);
  expect(await recipient.getConversation(conversationId)).toMatchObject({ lastSeq: 2 });
});

test(
  'cached chats are readable after a cold start without the server',
  { tag: '@extended' },
  async ({ openPhone, server }) => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    await sender.sendText(conversationId, 'See you at eight');
    const page = await openPhone(recipient);
    await openChat(page, 'Alice');
    await expect(getMessage(page, 'See you at eight')).toBeVisible();
    await page.route(`${server.url}/**`, (route) => route.abort());
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());

    await page.reload();
    await openChat(page, 'Alice');

    await expect(getMessage(page, 'See you at eight')).toBeVisible();
  },
);

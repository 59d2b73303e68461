import { getLatestCall } from '@tern/dev/server/testing/calls';

import { getButton, openChat, sendText } from './support/actions';
import { expect, test } from './support/callFixtures';
import { acceptCall, callBob, expectFramesToRise, getRemoteVideos } from './support/calls';

test.beforeEach(async ({ phones: { callerPage, calleePage } }) => {
  await callBob(callerPage, 'Video call');
  await acceptCall(calleePage);
  await getButton(calleePage, 'Minimise').tap();
});

test('a minimised video call stays live while a message is sent from Chats', async ({ phones }) => {
  const { calleePage: page, sender, conversationId } = phones;
  const floatingVideo = getRemoteVideos(getButton(page, 'Return to call'));
  await expectFramesToRise(floatingVideo);

  await openChat(page, 'Alice');
  await sendText(page, 'Still here');

  await expect.poll(async () => (await sender.getConversation(conversationId)).lastMessage?.body).toBe('Still here');
  await expectFramesToRise(floatingVideo);
  expect(await getLatestCall(sender)).toMatchObject({ status: 'active' });
});

test(
  'the floating window restores the call from the edge that it was dragged to',
  { tag: '@extended' },
  async ({ phones }) => {
    const { calleePage: page } = phones;
    const floatingWindow = getButton(page, 'Return to call');
    await floatingWindow.hover();
    await page.mouse.down();
    await page.mouse.move(120, 400, { steps: 10 });
    await page.mouse.up();
    await expect.poll(async () => (await floatingWindow.boundingBox())?.x).toBe(12);

    await floatingWindow.tap();

    await expect(getButton(page, 'Minimise')).toBeVisible();
  },
);

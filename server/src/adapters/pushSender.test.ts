import { startMockService } from '@tern/dev/server/testing/startMockService';
import { expect, it } from 'vitest';

import { createGatewayPushSender, type Push } from './pushSender';

const target = { type: 'message', conversationId: 'chat', seq: 7 } as const;
const push: Push = { platform: 'ios', token: 'token', title: 'Alice', body: 'Hello', target, badgeCount: 3 };

async function sendToGateway(pushes: Push[], status = 200) {
  const gateway = await startMockService((_request, response) => response.sendStatus(status));
  await createGatewayPushSender(`${gateway.url}/api/push`, 'app.tern.messenger').sendPushes(pushes);
  return gateway.requests.map((request) => (request.body as { notifications: object[] }).notifications);
}

it('posts an iOS push as an alert for the app’s topic', async () => {
  const [[notification]] = await sendToGateway([push]);

  expect(notification).toMatchObject({
    platform: 1,
    tokens: ['token'],
    topic: 'app.tern.messenger',
    title: 'Alice',
    message: 'Hello',
    sound: 'default',
    badge: 3,
    collapse_id: 'message:chat:7',
    data: { body: target },
  });
});

it('posts an Android push as data only', async () => {
  const [[notification]] = await sendToGateway([{ ...push, platform: 'android', isSilent: true }]);

  expect(notification).toEqual({
    platform: 2,
    tokens: ['token'],
    priority: 'high',
    android: { priority: 'high' },
    data: {
      title: 'Alice',
      message: 'Hello',
      channelId: 'silent',
      categoryId: 'message',
      tag: 'message:chat:7',
      body: JSON.stringify(target),
    },
  });
});

it('posts at most 100 pushes a request', async () => {
  const batches = await sendToGateway(Array<Push>(250).fill(push));

  expect(batches.map((batch) => batch.length)).toEqual([100, 100, 50]);
});

it('rejects on an error status', async () => {
  await expect(sendToGateway([push], 503)).rejects.toThrow('503');
});

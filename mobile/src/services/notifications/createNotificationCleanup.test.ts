import { INITIAL_MESSAGE_COUNT } from '@tern/protocol';
import { range } from 'es-toolkit';

import { createPhone, signIn } from '@/test/phoneFixture';

import { createNotificationCleanup } from './createNotificationCleanup';

it('dismisses the notification of a recalled message that is older than the cache', async () => {
  const phone = await createPhone();
  const { notifications } = phone.adapters;
  const { conversationId, seq } = phone.server.storeMessage({ body: undefined, recalledAt: Date.now() });
  range(INITIAL_MESSAGE_COUNT).forEach(() => phone.server.storeMessage());
  const session = await signIn(phone);
  const target = { type: 'message', conversationId, seq } as const;
  jest.spyOn(notifications, 'listShownTargets').mockResolvedValue([target]);
  const dismissNotification = jest.spyOn(notifications, 'dismissNotification');

  await createNotificationCleanup(session)();

  expect(dismissNotification).toHaveBeenCalledWith(target);
});

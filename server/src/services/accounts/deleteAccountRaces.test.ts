import { randomUUID } from 'node:crypto';

import { buildAttachment } from '@tern/dev/server/testing/attachments';
import { createDevicePair, deleteAccount } from '@tern/dev/server/testing/devices';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { newMomentSchema } from '@tern/protocol';
import { expect, it } from 'vitest';

import { createDeviceTransfer } from '../deviceTransfers/createDeviceTransfer';
import { sendFriendRequest } from '../friends/sendFriendRequest';
import { createMoment } from '../moments/createMoment';

// Calling a service directly reproduces a request that was authenticated just before its session ended.

const server = await startSuiteServer();

it('refuses a friend request that was in flight during the deletion', async () => {
  const [sender, recipient] = await Promise.all([createUser(server), createUser(server)]);
  await deleteAccount(sender);

  const result = sendFriendRequest(server.context, sender.userId, { toUserId: recipient.userId, note: '' });

  await expect(result).rejects.toMatchObject({ code: 'session_invalid' });
});

it('refuses a moment that was in flight during the deletion', async () => {
  const author = await createUser(server);
  const moment = newMomentSchema.parse({ id: randomUUID(), text: 'Hello', visibility: 'friends' });
  await deleteAccount(author);

  await expect(createMoment(server.context, author.userId, moment)).rejects.toMatchObject({ code: 'session_invalid' });
});

it('deletes an account with a transfer that was in flight during the sign-out of its source', async () => {
  const { phone, tablet } = await createDevicePair(server);
  await tablet.callRoute('DELETE /session');
  await createDeviceTransfer(
    server.context,
    { userId: tablet.userId, deviceId: tablet.grant.deviceId },
    { toDeviceId: phone.grant.deviceId, attachment: { ...buildAttachment(), kind: 'file' } },
  );

  await deleteAccount(phone);

  expect(await phone.sendRequest('GET /account')).toMatchObject({ status: 401 });
});

import { addDevice, createUser } from '@tern/dev/server/testing/fixtures';
import { recordPushes } from '@tern/dev/server/testing/pushes';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import type { FriendRequest } from '@tern/protocol';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

async function sendFriendRequest(sender: TestClient, recipient: TestClient) {
  await sender.callRoute('POST /friend-requests', { toUserId: recipient.userId });
  const [request] = await sender.callRoute<[FriendRequest]>('GET /friend-requests');
  return request;
}

async function createBlockedStranger() {
  const [blocker, blockedUser] = await Promise.all([createUser(server), createUser(server)]);
  await blocker.callRoute(`PUT /blocks/${blockedUser.userId}`);
  return { blocker, blockedUser };
}

it('shows the blocked user their request as pending', async () => {
  const { blocker, blockedUser } = await createBlockedStranger();

  expect(await sendFriendRequest(blockedUser, blocker)).toMatchObject({ direction: 'sent', status: 'pending' });
});

it('hides the request from the blocker, also after unblocking', async () => {
  const { blocker, blockedUser } = await createBlockedStranger();
  await sendFriendRequest(blockedUser, blocker);

  await blocker.callRoute(`DELETE /blocks/${blockedUser.userId}`);

  expect(await blocker.callRoute('GET /friend-requests')).toEqual([]);
});

it('sends the blocker no event over the life of a request', async () => {
  const { blocker, blockedUser } = await createBlockedStranger();
  const secondDevice = await addDevice(blocker);

  const request = await sendFriendRequest(blockedUser, blocker);
  await blockedUser.callRoute(`DELETE /friend-requests/${request.id}`);

  expect(await secondDevice.getEvents('friend-requests:changed')).toEqual([]);
});

it('sends the blocker no push for a request', async () => {
  const { blocker, blockedUser } = await createBlockedStranger();
  const getPushes = await recordPushes(server, blocker);

  await sendFriendRequest(blockedUser, blocker);

  expect(await getPushes()).toEqual([]);
});

it('shows a request that is sent again after unblocking', async () => {
  const { blocker, blockedUser } = await createBlockedStranger();
  await sendFriendRequest(blockedUser, blocker);
  await blocker.callRoute(`DELETE /blocks/${blockedUser.userId}`);

  await sendFriendRequest(blockedUser, blocker);

  expect(await blocker.callRoute('GET /friend-requests')).toHaveLength(1);
});

it.each([
  { role: 'blocker', expectedRequests: [] },
  { role: 'blockedUser', expectedRequests: [{ status: 'pending' }] },
] as const)(
  'lists a request from before the block as $expectedRequests for the $role',
  async ({ role, expectedRequests }) => {
    const users = { blocker: await createUser(server), blockedUser: await createUser(server) };
    await sendFriendRequest(users.blockedUser, users.blocker);

    await users.blocker.callRoute(`PUT /blocks/${users.blockedUser.userId}`);

    expect(await users[role].callRoute('GET /friend-requests')).toMatchObject(expectedRequests);
  },
);

it('withdraws the pending request of the blocker', async () => {
  const [blocker, blockedUser] = await Promise.all([createUser(server), createUser(server)]);
  await sendFriendRequest(blocker, blockedUser);

  await blocker.callRoute(`PUT /blocks/${blockedUser.userId}`);

  expect(await blockedUser.callRoute('GET /friend-requests')).toEqual([]);
});

it('refuses a request from the blocker', async () => {
  const { blocker, blockedUser } = await createBlockedStranger();

  const response = await blocker.sendRequest('POST /friend-requests', { toUserId: blockedUser.userId });

  expect(response).toMatchObject({ body: { code: 'user_blocked' } });
});

it('still finds the blocker in a look-up', async () => {
  const { blocker, blockedUser } = await createBlockedStranger();

  expect(await blockedUser.callRoute('POST /users/lookup', { email: blocker.address })).toHaveLength(1);
});

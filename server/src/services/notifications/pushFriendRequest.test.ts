import { createUser } from '@tern/dev/server/testing/fixtures';
import { recordPushes } from '@tern/dev/server/testing/pushes';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

async function createStrangers(language?: string) {
  const [sender, recipient] = await Promise.all([createUser(server, { displayName: 'Alice' }), createUser(server)]);
  return {
    sender,
    getPushes: await recordPushes(server, recipient, { language }),
    sendFriendRequest: () => sender.callRoute('POST /friend-requests', { toUserId: recipient.userId }),
  };
}

it('pushes a repeated friend request once', async () => {
  const { sender, getPushes, sendFriendRequest } = await createStrangers();

  await sendFriendRequest();
  await sendFriendRequest();

  expect(await getPushes()).toMatchObject([
    { title: 'Alice', target: { type: 'friendRequest', userId: sender.userId } },
  ]);
});

it('writes English for a language without a catalogue', async () => {
  const { getPushes, sendFriendRequest } = await createStrangers('kl-GL');

  await sendFriendRequest();

  expect(await getPushes()).toMatchObject([{ body: 'Sent you a friend request' }]);
});

import { createDevicePair, openSavedMessages } from '@tern/dev/server/testing/devices';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

it('gives devices that open it at once the same conversation', async () => {
  const { phone, tablet } = await createDevicePair(server);

  const [firstId, secondId] = await Promise.all([openSavedMessages(phone), openSavedMessages(tablet)]);

  expect(firstId).toBe(secondId);
});

it('lists a note as read on the other device', async () => {
  const { phone, tablet } = await createDevicePair(server);

  await phone.sendText(await openSavedMessages(phone), 'Gate B12');

  expect(await tablet.listConversations()).toMatchObject([
    { type: 'self', unreadCount: 0, lastMessage: { body: 'Gate B12' } },
  ]);
});

it('is hidden from other users', async () => {
  const conversationId = await openSavedMessages(await createUser(server));
  const stranger = await createUser(server);

  await expect(stranger.catchUp(conversationId)).rejects.toThrow('not_found');
});

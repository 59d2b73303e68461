import { randomUUID } from 'node:crypto';

import { createDirectConversation, makeFriends } from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();
const ROLES = ['remover', 'removedUser'] as const;

async function createEndedFriendship() {
  const { sender: remover, recipient: removedUser, conversationId } = await createDirectConversation(server);
  await remover.sendText(conversationId, 'hello');
  await remover.callRoute(`DELETE /contacts/${removedUser.userId}`);
  return { remover, removedUser, conversationId };
}

it.each(ROLES)('empties the contacts of the %s', async (role) => {
  const users = await createEndedFriendship();

  expect(await users[role].callRoute('GET /contacts')).toEqual([]);
});

it.each(ROLES)('keeps the history for the %s', async (role) => {
  const { conversationId, ...users } = await createEndedFriendship();

  expect(await users[role].catchUp(conversationId)).toMatchObject({ messages: [{ body: 'hello' }] });
});

it.each(ROLES)('refuses a message from the %s', async (role) => {
  const { conversationId, ...users } = await createEndedFriendship();

  const ack = await users[role].sendContent(conversationId, { kind: 'text', body: 'hello again' });

  expect(ack).toMatchObject({ error: { code: 'not_friends' } });
});

it('refuses to add the removed user to a group', async () => {
  const { remover, removedUser } = await createEndedFriendship();
  const friend = await createFriend(server, remover, 'Carol');

  const body = { conversationId: randomUUID(), userIds: [removedUser.userId, friend.userId] };

  expect(await remover.sendRequest('POST /groups', body)).toMatchObject({ body: { code: 'not_friends' } });
});

it('publishes the conversation change to the removed user', async () => {
  const { removedUser, conversationId } = await createEndedFriendship();

  expect(await removedUser.getEvents('conversation:changed')).toEqual([{ conversationId }]);
});

it('continues the same conversation when they become friends again', async () => {
  const { remover, removedUser, conversationId } = await createEndedFriendship();

  await makeFriends(removedUser, remover);

  expect(await removedUser.sendText(conversationId, 'hello again')).toMatchObject({ seq: 2 });
});

import { createUser } from '@tern/dev/server/testing/fixtures';
import { addGroupMembers, createFriend, createGroup, createGroupConversation } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { users } from '../../database/schema/accounts';
import { friendships } from '../../database/schema/friends';

const server = await startSuiteServer();

/** Skips sign-up, whose password hashing is too slow for hundreds of users. */
async function insertFriends({ userId: ownerId }: TestClient, count: number) {
  const { database } = server.context;
  const fields = { displayName: 'Member', passwordHash: '', preferredLanguage: 'en', createdAt: new Date() };
  const friends = await database
    .insert(users)
    .values(range(count).map((numericId) => ({ ...fields, numericId })))
    .returning({ userId: users.id });
  await database
    .insert(friendships)
    .values(friends.map(({ userId }) => ({ ownerId, friendId: userId, createdAt: new Date() })));
  return friends;
}

describe.each([
  ['POST /groups/:id/members', (userId: string) => ({ userIds: [userId] })],
  ['DELETE /groups/:id/members/:userId', () => undefined],
  ['PUT /groups/:id/name', () => ({ name: 'Climbers' })],
  ['PUT /groups/:id/owner', (userId: string) => ({ userId })],
  ['DELETE /groups/:id', () => undefined],
])('%s', (routePattern, buildBody) => {
  async function prepareRequest() {
    const { firstMember, secondMember, conversationId } = await createGroupConversation(server);
    const route = routePattern.replace(':id', conversationId).replace(':userId', secondMember.userId);
    return { member: firstMember, route, body: buildBody(secondMember.userId) };
  }

  it('rejects a member who is not the owner', async () => {
    const { member, route, body } = await prepareRequest();

    expect((await member.sendRequest(route, body)).body).toMatchObject({ code: 'not_group_owner' });
  });

  it('answers a non-member as if the group did not exist', async () => {
    const { route, body } = await prepareRequest();
    const stranger = await createUser(server);

    expect((await stranger.sendRequest(route, body)).body).toMatchObject({ code: 'not_found' });
  });
});

it('renames the group with a notice', async () => {
  const { owner, firstMember, conversationId } = await createGroupConversation(server);

  await owner.callRoute(`PUT /groups/${conversationId}/name`, { name: 'Climbers' });

  expect(await firstMember.getConversation(conversationId)).toMatchObject({
    group: { name: 'Climbers' },
    lastMessage: { details: { notice: { type: 'renamed', name: 'Climbers' } } },
  });
});

it('accepts only one of two concurrent ownership transfers', async () => {
  const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);

  const responses = await Promise.all(
    [firstMember, secondMember].map(({ userId }) =>
      owner.sendRequest(`PUT /groups/${conversationId}/owner`, { userId }),
    ),
  );

  expect(responses.map(({ status }) => status).toSorted()).toEqual([204, 403]);
});

it('rejects an ownership transfer to an ex-member', async () => {
  const { owner, firstMember, conversationId } = await createGroupConversation(server);
  await firstMember.callRoute(`DELETE /groups/${conversationId}/membership`);

  const response = await owner.sendRequest(`PUT /groups/${conversationId}/owner`, { userId: firstMember.userId });

  expect(response.body).toMatchObject({ code: 'not_found' });
});

it('stops at 500 members under concurrent requests', async () => {
  const owner = await createUser(server);
  const friends = await insertFriends(owner, 502);
  const conversationId = await createGroup(owner, friends.slice(0, 497));

  const responses = await Promise.all(
    friends
      .slice(497)
      .map(({ userId }) => owner.sendRequest(`POST /groups/${conversationId}/members`, { userIds: [userId] })),
  );

  expect(responses.map(({ status }) => status).toSorted()).toEqual([204, 204, 409, 409, 409]);
  expect(await owner.callRoute(`GET /groups/${conversationId}/members`)).toHaveLength(500);
});

it('keeps the history of a member who is added again', async () => {
  const { owner, firstMember, conversationId } = await createGroupConversation(server);

  await addGroupMembers(owner, conversationId, [firstMember]);

  expect((await firstMember.catchUp(conversationId)).messages).toMatchObject([{ seq: 1 }]);
});

it('does not add a user who has blocked the owner', async () => {
  const { owner, conversationId } = await createGroupConversation(server);
  const blocker = await createFriend(server, owner, 'Dave');
  await blocker.callRoute(`PUT /blocks/${owner.userId}`);

  await addGroupMembers(owner, conversationId, [blocker]);

  await expect(blocker.catchUp(conversationId)).rejects.toThrow('not_found');
});

it('makes the longest-standing member the owner when the owner leaves', async () => {
  const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
  await firstMember.callRoute(`DELETE /groups/${conversationId}/membership`);
  await addGroupMembers(owner, conversationId, [firstMember]);

  await owner.callRoute(`DELETE /groups/${conversationId}/membership`);

  expect((await firstMember.getConversation(conversationId)).group?.ownerId).toBe(secondMember.userId);
});

it('keeps an owner when the owner and their successor leave concurrently', async () => {
  const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);

  await Promise.all([owner, firstMember].map((user) => user.callRoute(`DELETE /groups/${conversationId}/membership`)));

  expect((await secondMember.getConversation(conversationId)).group?.ownerId).toBe(secondMember.userId);
});

it('keeps a dissolved group readable', async () => {
  const { owner, firstMember, conversationId } = await createGroupConversation(server);
  await owner.sendText(conversationId, 'Goodbye');

  await owner.callRoute(`DELETE /groups/${conversationId}`);

  expect(await firstMember.catchUp(conversationId)).toMatchObject({
    conversation: { canSend: false, group: { status: 'dissolved' } },
    messages: [{ seq: 1 }, { body: 'Goodbye' }, { details: { notice: { type: 'dissolved' } } }],
  });
});

it('rejects a message to a dissolved group', async () => {
  const { owner, conversationId } = await createGroupConversation(server);
  await owner.callRoute(`DELETE /groups/${conversationId}`);

  await expect(owner.sendText(conversationId, 'Hello?')).rejects.toThrow('conversation_read_only');
});

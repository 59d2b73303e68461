import { randomUUID } from 'node:crypto';

import { createUser } from '@tern/dev/server/testing/fixtures';
import { createFriend, createGroup, createGroupConversation } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();
const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
const members = [firstMember, secondMember];

function requestGroup(fields: object) {
  const userIds = members.map((member) => member.userId);
  return owner.sendRequest('POST /groups', { conversationId: randomUUID(), userIds, ...fields });
}

it('lists the new group for a member', async () => {
  const conversations = await firstMember.listConversations();

  expect(conversations.find(({ id }) => id === conversationId)?.group).toMatchObject({
    name: 'Hikers',
    status: 'active',
    ownerId: owner.userId,
    memberCount: 3,
    previewMembers: [{ displayName: 'Alice', isDeleted: false }, { displayName: 'Carol' }, { displayName: 'Bob' }],
  });
});

it('publishes a creation notice', async () => {
  const [notices] = await secondMember.getEvents('messages:changed');

  expect(notices).toMatchObject([{ seq: 1, senderId: owner.userId, details: { notice: { type: 'created' } } }]);
});

it('changes nothing when the request is repeated', async () => {
  const response = await requestGroup({ conversationId, name: 'Other' });

  expect(response.body).toMatchObject({ id: conversationId, lastSeq: 1, group: { name: 'Hikers' } });
});

it('does not return another user’s group for its id', async () => {
  const otherGroup = await createGroupConversation(server);

  const response = await requestGroup({ conversationId: otherGroup.conversationId });

  expect(response.body).toMatchObject({ code: 'not_found' });
});

it.each([
  ['  Book \n club\u202E ', 'Book club'],
  ['👍🏽'.repeat(30), '👍🏽'.repeat(30)],
  ['   ', ''],
])('stores the name %j as %j', async (name, expectedName) => {
  expect((await requestGroup({ name })).body).toMatchObject({ group: { name: expectedName } });
});

it.each([
  ['a name of 31 characters', { name: 'x'.repeat(31) }],
  ['one invitee', { userIds: [firstMember.userId] }],
  ['one invitee listed twice', { userIds: [firstMember.userId, firstMember.userId.toUpperCase()] }],
  ['500 invitees', { userIds: Array.from({ length: 500 }, () => randomUUID()) }],
])('rejects %s', async (_description, fields) => {
  expect((await requestGroup(fields)).body).toMatchObject({ code: 'invalid_request' });
});

it('rejects an invitee who is not a friend', async () => {
  const stranger = await createUser(server);

  const response = await requestGroup({ userIds: [firstMember.userId, stranger.userId] });

  expect(response.body).toMatchObject({ code: 'not_friends' });
});

it('leaves out an invitee who has blocked the creator', async () => {
  const blocker = await createFriend(server, owner, 'Dave');
  await blocker.callRoute(`PUT /blocks/${owner.userId}`);

  await createGroup(owner, [...members, blocker]);

  expect((await blocker.listConversations()).filter(({ type }) => type === 'group')).toEqual([]);
});

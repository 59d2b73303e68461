import { addGroupMembers, createFriend, createGroupConversation } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

/** The owner has sent a message, which only the first member has read. */
async function createReadMessage() {
  const group = await createGroupConversation(server);
  const { conversationId, seq } = await group.owner.sendText(group.conversationId, 'Hello');
  await group.firstMember.callEvent('conversation:read', { conversationId, seq });
  return { ...group, readersRoute: `GET /groups/${conversationId}/messages/${seq}/readers` };
}

it('lists the members who have read the message', async () => {
  const { owner, readersRoute } = await createReadMessage();

  expect(await owner.callRoute(readersRoute)).toMatchObject([{ displayName: 'Bob' }]);
});

it('rejects a member who did not send the message', async () => {
  const { secondMember, readersRoute } = await createReadMessage();

  expect((await secondMember.sendRequest(readersRoute)).status).toBe(404);
});

it('leaves out a member who joined after the message', async () => {
  const { owner, conversationId, readersRoute } = await createReadMessage();

  await addGroupMembers(owner, conversationId, [await createFriend(server, owner, 'Dave')]);

  expect(await owner.callRoute(readersRoute)).toMatchObject([{ displayName: 'Bob' }]);
});

it('leaves out a member who does not share read receipts', async () => {
  const { owner, firstMember, readersRoute } = await createReadMessage();

  await firstMember.callRoute('PATCH /account', { sharesReadReceipts: false });

  expect(await owner.callRoute(readersRoute)).toEqual([]);
});

it('leaves out a member who has blocked the sender', async () => {
  const { owner, firstMember, readersRoute } = await createReadMessage();

  await firstMember.callRoute(`PUT /blocks/${owner.userId}`);

  expect(await owner.callRoute(readersRoute)).toEqual([]);
});

it('publishes a read to the sender instead of the whole group', async () => {
  const { owner, secondMember } = await createReadMessage();

  expect(await owner.getEvents('conversation:peer-read')).toHaveLength(1);
  expect(await secondMember.getEvents('conversation:peer-read')).toEqual([]);
  expect(await secondMember.getEvents('conversation:changed')).toEqual([]);
});

import { addDevice, createDirectConversation, createUser } from '@tern/dev/server/testing/fixtures';
import { createGroupConversation, sendMention } from '@tern/dev/server/testing/groups';
import { recordPushes } from '@tern/dev/server/testing/pushes';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { describe, expect, it } from 'vitest';

const server = await startSuiteServer();

async function createBlockedFriend() {
  const { sender: blocker, recipient: blockedUser, conversationId } = await createDirectConversation(server);
  await blocker.sendText(conversationId, 'before the block');
  await blocker.callRoute(`PUT /blocks/${blockedUser.userId}`);
  return { blocker, blockedUser, conversationId };
}

describe('the blocked list', () => {
  it('lists a user once who was blocked twice', async () => {
    const { blocker, blockedUser } = await createBlockedFriend();

    await blocker.callRoute(`PUT /blocks/${blockedUser.userId}`);

    expect(await blocker.callRoute('GET /blocks')).toMatchObject([{ id: blockedUser.userId }]);
  });

  it.each(['DELETE /contacts', 'DELETE /blocks'])('is unchanged by %s from the blocked user', async (route) => {
    const { blocker, blockedUser } = await createBlockedFriend();

    await blockedUser.callRoute(`${route}/${blocker.userId}`);

    expect(await blocker.callRoute('GET /blocks')).toHaveLength(1);
  });

  it('refuses the caller', async () => {
    const user = await createUser(server);

    expect(await user.sendRequest(`PUT /blocks/${user.userId}`)).toMatchObject({ status: 400 });
  });
});

describe('the blocked user', () => {
  it('keeps the blocker as a contact', async () => {
    const { blocker, blockedUser } = await createBlockedFriend();

    expect(await blockedUser.callRoute('GET /contacts')).toMatchObject([{ user: { id: blocker.userId } }]);
  });

  it('sees their message as sent on another device', async () => {
    const { blockedUser, conversationId } = await createBlockedFriend();
    const secondDevice = await addDevice(blockedUser);

    const message = await blockedUser.sendText(conversationId, 'hello');

    expect(await secondDevice.getConversation(conversationId)).toMatchObject({
      lastMessage: message,
      peerReadSeq: null,
    });
  });
});

describe('the blocker', () => {
  it('gets no message event', async () => {
    const { blocker, blockedUser, conversationId } = await createBlockedFriend();

    await blockedUser.sendText(conversationId, 'hello');

    expect(await blocker.getEvents('messages:changed')).toEqual([]);
  });

  it('sees no change in the chat list', async () => {
    const { blocker, blockedUser, conversationId } = await createBlockedFriend();

    await blockedUser.sendText(conversationId, 'hello');

    expect(await blocker.listConversations()).toMatchObject([
      { unreadCount: 0, lastMessage: { body: 'before the block' } },
    ]);
  });

  it('gets no push', async () => {
    const { blocker, blockedUser, conversationId } = await createBlockedFriend();
    const getPushes = await recordPushes(server, blocker);

    await blockedUser.sendText(conversationId, 'hello');

    expect(await getPushes()).toEqual([]);
  });

  it('gets no typing event', async () => {
    const { blocker, blockedUser, conversationId } = await createBlockedFriend();

    await blockedUser.callEvent('conversation:typing', { conversationId });

    expect(await blocker.getEvents('conversation:typing')).toEqual([]);
  });

  it('gets only the messages from outside the block after unblocking', async () => {
    const { blocker, blockedUser, conversationId } = await createBlockedFriend();
    await blockedUser.sendText(conversationId, 'during the block');

    await blocker.callRoute(`DELETE /blocks/${blockedUser.userId}`);
    await blockedUser.sendText(conversationId, 'after the block');

    const { messages } = await blocker.catchUp(conversationId);
    expect(messages).toMatchObject([{ body: 'before the block' }, { body: 'after the block' }]);
  });
});

describe('in a shared group', () => {
  async function createSharedGroup() {
    const { firstMember: blocker, secondMember: blockedUser, ...group } = await createGroupConversation(server);
    await blocker.callRoute(`PUT /blocks/${blockedUser.userId}`);
    return { blocker, blockedUser, ...group };
  }

  it('the blocker sees the messages of the blocked user', async () => {
    const { blocker, blockedUser, conversationId } = await createSharedGroup();

    await blockedUser.sendText(conversationId, 'hello');

    expect(await blocker.getConversation(conversationId)).toMatchObject({ lastMessage: { body: 'hello' } });
  });

  it.each([
    { role: 'blocker', expectedCount: 0 },
    { role: 'owner', expectedCount: 1 },
  ] as const)('the $role gets $expectedCount pushes for a mention', async ({ role, expectedCount }) => {
    const { conversationId, ...users } = await createSharedGroup();
    const getPushes = await recordPushes(server, users[role]);

    await sendMention(users.blockedUser, conversationId, users[role]);

    expect(await getPushes()).toHaveLength(expectedCount);
  });
});

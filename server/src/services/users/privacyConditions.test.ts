import { addDevice, createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { createGroupConversation } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import { describe, expect, it } from 'vitest';

const server = await startSuiteServer();

async function disableSharing(user: TestClient) {
  await user.callRoute('PATCH /account', { sharesLastSeen: false, sharesReadReceipts: false });
  await server.context.backgroundTasks.waitUntilIdle();
}

function blockViewer(user: TestClient, viewer: TestClient) {
  return user.callRoute(`PUT /blocks/${viewer.userId}`);
}

describe.each([
  { cause: 'has turned sharing off', restrictViewer: disableSharing },
  { cause: 'has blocked the viewer', restrictViewer: blockViewer },
  {
    cause: 'is blocked by the viewer',
    restrictViewer: (user: TestClient, viewer: TestClient) => blockViewer(viewer, user),
  },
])('when a user $cause', ({ restrictViewer }) => {
  async function createRestrictedViewer() {
    const { sender: viewer, recipient: user, conversationId } = await createDirectConversation(server);
    await viewer.sendText(conversationId, 'hello');
    await restrictViewer(user, viewer);
    return { user, viewer, conversationId };
  }

  it('their presence is not listed', async () => {
    const { viewer } = await createRestrictedViewer();

    expect(await viewer.callRoute('GET /presence')).toEqual([]);
  });

  it('their presence causes no event', async () => {
    const { user, viewer } = await createRestrictedViewer();

    await user.callEvent('presence:update', { isOnline: true });

    expect(await viewer.getEvents('presence:changed')).toEqual([]);
  });

  it('their read position is null', async () => {
    const { viewer, conversationId } = await createRestrictedViewer();

    expect(await viewer.getConversation(conversationId)).toMatchObject({ peerReadSeq: null });
  });

  it('their reading causes no event', async () => {
    const { user, viewer, conversationId } = await createRestrictedViewer();

    await user.callEvent('conversation:read', { conversationId, seq: 1 });

    expect(await viewer.getEvents('conversation:peer-read')).toEqual([]);
  });
});

it('sends the same events for a block as for a change of the privacy settings', async () => {
  async function recordEventNames(restrictViewer: typeof blockViewer) {
    const { sender: user, recipient } = await createDirectConversation(server);
    const viewer = await addDevice(recipient);
    const eventNames: string[] = [];
    viewer.socket.onAny((name) => eventNames.push(name));
    await restrictViewer(user, viewer);
    await viewer.getEvents('contacts:changed');
    return eventNames;
  }

  expect(await recordEventNames(blockViewer)).toEqual(await recordEventNames(disableSharing));
});

it('keeps sharing presence when only read receipts are off', async () => {
  const { sender: viewer, recipient: user } = await createDirectConversation(server);

  await user.callRoute('PATCH /account', { sharesReadReceipts: false });

  expect(await viewer.callRoute('GET /presence')).toMatchObject([{ userId: user.userId }]);
});

it('takes the read position in a group from the members who share theirs', async () => {
  const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
  await owner.sendNumberedTexts(conversationId, 2);
  await firstMember.callRoute('PATCH /account', { sharesReadReceipts: false });

  await firstMember.callEvent('conversation:read', { conversationId, seq: 3 });
  await secondMember.callEvent('conversation:read', { conversationId, seq: 2 });

  expect(await owner.getConversation(conversationId)).toMatchObject({ peerReadSeq: 2 });
});

import { createUser } from '@tern/dev/server/testing/fixtures';
import { createGroupConversation, sendMention, setMode } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { FriendRequest } from '@tern/protocol';
import { describe, expect, it, vi } from 'vitest';

import { watchFriendRequests } from '@/services/notifications/watchFriendRequests';
import { watchMessages } from '@/services/notifications/watchMessages';

import { startDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();

/** Starts a device of `user`, a member of a group without unread messages. */
async function startMemberDevice({ isConversationOpen = false } = {}) {
  const { owner: sender, firstMember: user, conversationId } = await createGroupConversation(server);
  await user.callEvent('conversation:read', { conversationId, seq: 1 });
  const device = await startDevice(user);
  const { session, adapters } = device;
  const showNotification = vi.spyOn(adapters.notifications, 'showNotification');

  watchMessages(session, {
    isConversationOpen: () => isConversationOpen,
    onNotifiableMessage: ({ message: { seq, body = '' } }) =>
      session.notifications.showNotification(() => ({
        target: { type: 'message', conversationId, seq },
        title: '',
        body,
      })),
  });
  watchFriendRequests(session, ({ user: { id, displayName } }) =>
    session.notifications.showNotification(() => ({
      target: { type: 'friendRequest', userId: id },
      title: '',
      body: displayName,
    })),
  );

  /** A round trip first flushes the events in transit. */
  async function getShownBodies() {
    await device.waitUntilSynced();
    await session.connection.sendEvent('conversation:typing', { conversationId });
    await device.waitUntilSynced();
    return adapters.notifications.getShownNotifications().map(({ body }) => body);
  }

  async function enablePush() {
    adapters.notifications.store.setState({ pushToken: session.credentials.deviceId });
    session.notifications.setLocale('en', { messages: 'Messages', calls: 'Calls', silent: 'Silent' });
    await device.waitUntilSynced();
  }
  return { sender, user, conversationId, device, showNotification, getShownBodies, enablePush };
}

it('shows one notification for a retried send', async () => {
  const { sender, conversationId, showNotification, getShownBodies } = await startMemberDevice();

  const { id } = await sender.sendText(conversationId, 'Hello');
  await sender.sendText(conversationId, 'Hello', id);
  await sender.sendText(conversationId, 'Hello', id);

  expect(await getShownBodies()).toEqual(['Hello']);
  expect(showNotification).toHaveBeenCalledOnce();
});

it('shows only a mention in assistant mode', async () => {
  const { sender, user, conversationId, getShownBodies } = await startMemberDevice();
  await setMode(user, conversationId, 'assistant');
  await getShownBodies();

  await sender.sendText(conversationId, 'Hello');
  const mention = await sendMention(sender, conversationId, user);

  expect(await getShownBodies()).toEqual([mention.body]);
});

it.each([
  { isForeground: true, expectedBodies: [] },
  { isForeground: false, expectedBodies: ['Hello'] },
])(
  'shows $expectedBodies for the open chat when isForeground is $isForeground',
  async ({ isForeground, expectedBodies }) => {
    const { sender, conversationId, device, getShownBodies } = await startMemberDevice({ isConversationOpen: true });
    device.adapters.setForeground(isForeground);

    await sender.sendText(conversationId, 'Hello');

    expect(await getShownBodies()).toEqual(expectedBodies);
  },
);

it('leaves a message to the push while the app is in the background', async () => {
  const { sender, conversationId, device, getShownBodies, enablePush } = await startMemberDevice();
  await enablePush();
  device.adapters.setForeground(false);

  await sender.sendText(conversationId, 'Hello');

  await expect.poll(() => server.pushSender.getPushes(device.session.credentials.deviceId)).toHaveLength(1);
  expect(await getShownBodies()).toEqual([]);
});

it('shows nothing from a member who was blocked since an earlier message', async () => {
  const { sender, user, conversationId, getShownBodies } = await startMemberDevice();
  await sender.sendText(conversationId, 'Hello');
  await getShownBodies();
  await user.callRoute(`PUT /blocks/${sender.userId}`);

  await sendMention(sender, conversationId, user);

  expect(await getShownBodies()).toEqual(['Hello']);
});

it('shows nothing after another device has turned notifications off', async () => {
  const { sender, user, conversationId, getShownBodies } = await startMemberDevice();
  await sender.sendText(conversationId, 'Hello');
  await getShownBodies();
  await user.callRoute('PATCH /account', { showsNotifications: false });

  await sender.sendText(conversationId, 'Anyone?');

  expect(await getShownBodies()).toEqual(['Hello']);
});

it('dismisses the notifications that another device has read', async () => {
  const { sender, user, conversationId, getShownBodies } = await startMemberDevice();
  const messages = await sender.sendNumberedTexts(conversationId, 3);
  await getShownBodies();

  await user.callEvent('conversation:read', { conversationId, seq: messages[1].seq });

  expect(await getShownBodies()).toEqual(['Message 3']);
});

it('keeps the icon badge at the unread count', async () => {
  const { sender, conversationId, device, getShownBodies } = await startMemberDevice();
  const messages = await sender.sendNumberedTexts(conversationId, 3);
  await getShownBodies();

  device.session.readPositions.markRead(conversationId, messages[0].seq);

  await expect.poll(() => device.adapters.notifications.store.getState().badgeCount).toBe(2);
});

it('dismisses a recalled message', async () => {
  const { sender, conversationId, getShownBodies } = await startMemberDevice();
  const [{ seq }] = await sender.sendNumberedTexts(conversationId, 2);

  await sender.callEvent('message:recall', { conversationId, seq });

  expect(await getShownBodies()).toEqual(['Message 2']);
});

it('dismisses a message that was recalled while the device was offline', async () => {
  const { sender, conversationId, device, getShownBodies } = await startMemberDevice();
  const [{ seq }] = await sender.sendNumberedTexts(conversationId, 2);
  await getShownBodies();
  device.setOnline(false);
  await sender.callEvent('message:recall', { conversationId, seq });

  device.setOnline(true);

  expect(await getShownBodies()).toEqual(['Message 2']);
});

describe('a friend request', () => {
  async function receiveRequest() {
    const { user, device, getShownBodies } = await startMemberDevice();
    const requester = await createUser(server, { displayName: 'Dave' });
    await requester.callRoute('POST /friend-requests', { toUserId: user.userId });
    const [request] = await requester.callRoute<FriendRequest[]>('GET /friend-requests');
    await getShownBodies();
    const withdrawRequest = () => requester.callRoute(`DELETE /friend-requests/${request.id}`);
    return { device, getShownBodies, withdrawRequest };
  }

  it('is shown', async () => {
    const { getShownBodies } = await receiveRequest();

    expect(await getShownBodies()).toEqual(['Dave']);
  });

  it('is dismissed when it is withdrawn', async () => {
    const { getShownBodies, withdrawRequest } = await receiveRequest();

    await withdrawRequest();

    expect(await getShownBodies()).toEqual([]);
  });

  it('is dismissed when it was withdrawn while the device was offline', async () => {
    const { device, getShownBodies, withdrawRequest } = await receiveRequest();
    device.setOnline(false);
    await withdrawRequest();

    device.setOnline(true);

    expect(await getShownBodies()).toEqual([]);
  });
});

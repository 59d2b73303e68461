import { randomUUID } from 'node:crypto';

import { createDirectConversation, createUser } from '@tern/dev/server/testing/fixtures';
import { createGroupConversation } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { range } from 'es-toolkit';
import { expect, it, vi } from 'vitest';

import { selectConversation } from '@/stores/chatSelectors';
import { selectUserProfile } from '@/stores/userStore';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();

function getDisplayName(device: SimulatedDevice, userId: string) {
  return selectUserProfile(device.session.userDirectory.store.getState(), userId)?.displayName;
}

it('fetches 500 separately requested profiles in one request', async () => {
  const device = await startDevice(await createUser(server));
  const postSpy = vi.spyOn(device.session.http, 'post');

  range(500).forEach(() => device.session.userDirectory.requestProfiles([randomUUID()]));
  await device.waitUntilSynced();

  expect(postSpy).toHaveBeenCalledTimes(1);
});

it('knows the sender of a cached group message after an offline restart', async () => {
  const { firstMember, secondMember, conversationId } = await createGroupConversation(server);
  await secondMember.sendText(conversationId, 'hello');
  const device = await startDevice(firstMember);

  device.setOnline(false);
  await device.restartApp();

  expect(getDisplayName(device, secondMember.userId)).toBe('Carol');
});

it('fetches a profile that was requested offline on the next connect', async () => {
  const device = await startDevice(await createUser(server));
  const stranger = await createUser(server, { displayName: 'Carol' });
  device.setOnline(false);
  await device.session.userDirectory.loadProfile(stranger.userId);

  device.setOnline(true);

  await expect.poll(() => getDisplayName(device, stranger.userId)).toBe('Carol');
});

it.each(['owner', 'secondMember'] as const)('follows a name change of the group’s %s', async (role) => {
  const users = await createGroupConversation(server);
  const device = await startDevice(users.firstMember);

  await users[role].callRoute('PATCH /account/profile', { displayName: 'Dana' });

  await expect.poll(() => getDisplayName(device, users[role].userId)).toBe('Dana');
});

it('drops the presence of a friend who stops sharing it', async () => {
  const { sender, recipient } = await createDirectConversation(server);
  const { session } = await startDevice(sender);
  expect(session.presenceStore.getState()).toHaveProperty(recipient.userId);

  await recipient.callRoute('PATCH /account', { sharesLastSeen: false });

  await expect.poll(() => session.presenceStore.getState()).toEqual({});
});

it('drops the read position of a friend who stops sharing it', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.sendText(conversationId, 'hello');
  const device = await startDevice(sender);

  await recipient.callRoute('PATCH /account', { sharesReadReceipts: false });

  await expect.poll(() => selectConversation(device.getState(), conversationId)?.peerReadSeq).toBeNull();
});

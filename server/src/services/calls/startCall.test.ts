import {
  advanceCallClock,
  createActiveCall,
  createRingingCall,
  getLatestCall,
  leaveCall,
  listCallRecords,
  startCall,
} from '@tern/dev/server/testing/calls';
import {
  addDevice,
  createDirectConversation,
  createUser,
  openDirectConversation,
} from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';
import { recordPushes } from '@tern/dev/server/testing/pushes';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { describe, expect, it } from 'vitest';

const server = await startSuiteServer();

it('rings every device of the callee', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const secondDevice = await addDevice(recipient);

  const { id } = await startCall(sender, conversationId);

  expect(await getLatestCall(recipient)).toMatchObject({ id, status: 'ringing' });
  expect(await getLatestCall(secondDevice)).toMatchObject({ id, status: 'ringing' });
});

it('connects two people who call each other at once in one call', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  const [firstCall, secondCall] = await Promise.all([
    startCall(sender, conversationId),
    startCall(recipient, conversationId),
  ]);

  expect(firstCall.id).toBe(secondCall.id);
  expect([firstCall.status, secondCall.status].toSorted()).toEqual(['active', 'ringing']);
});

it('refuses a former friend', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.callRoute(`DELETE /contacts/${sender.userId}`);

  await expect(startCall(sender, conversationId)).rejects.toThrow('not_friends');
});

it('refuses a non-member', async () => {
  const { conversationId } = await createDirectConversation(server);

  await expect(startCall(await createUser(server), conversationId)).rejects.toThrow('not_found');
});

it('refuses a caller who is in another call', async () => {
  const { caller } = await createActiveCall(server);
  const conversationId = await openDirectConversation(caller, await createFriend(server, caller, 'Carol'));

  await expect(startCall(caller, conversationId)).rejects.toThrow('already_in_call');
});

it('allows a new call after a hang-up', async () => {
  const { caller, callee, conversationId, callId } = await createActiveCall(server);
  await leaveCall(caller, callId);

  expect(await startCall(callee, conversationId)).toMatchObject({ status: 'ringing' });
});

describe('to a callee who is in a call', () => {
  async function callBusyCallee(createCall = createActiveCall) {
    const { callee } = await createCall(server);
    const secondCaller = await createFriend(server, callee, 'Carol');
    return { callee, call: await startCall(secondCaller, await openDirectConversation(secondCaller, callee)) };
  }

  it.each([createActiveCall, createRingingCall])('answers busy after $name', async (createCall) => {
    const { call } = await callBusyCallee(createCall);

    expect(call).toMatchObject({ status: 'missed', outcome: 'busy' });
  });

  it('leaves the callee an unread missed call', async () => {
    const { callee, call } = await callBusyCallee();

    expect(await callee.getConversation(call.conversationId)).toMatchObject({
      unreadCount: 1,
      lastMessage: { details: { call: { outcome: 'busy' } } },
    });
  });
});

describe('with a block', () => {
  async function createBlockedConversation() {
    const { sender: blocked, recipient: blocker, conversationId } = await createDirectConversation(server);
    await blocker.callRoute(`PUT /blocks/${blocked.userId}`);
    return { blocked, blocker, conversationId };
  }

  it('rings out for the blocked caller', async () => {
    const { blocked, conversationId } = await createBlockedConversation();
    await startCall(blocked, conversationId);

    await advanceCallClock(server, 45);

    expect((await blocked.getEvents('call:changed')).map((call) => call.status)).toEqual(['ringing', 'missed']);
  });

  it('sends the blocker no event', async () => {
    const { blocked, blocker, conversationId } = await createBlockedConversation();

    await leaveCall(blocked, (await startCall(blocked, conversationId)).id);

    expect(await blocker.getEvents('call:changed')).toEqual([]);
    expect(await blocker.getEvents('messages:changed')).toEqual([]);
  });

  it('sends the blocker no push', async () => {
    const { blocked, blocker, conversationId } = await createBlockedConversation();
    const getPushes = await recordPushes(server, blocker);

    await leaveCall(blocked, (await startCall(blocked, conversationId)).id);

    expect(await getPushes()).toEqual([]);
  });

  it('hides the call from a blocker who reconnects', async () => {
    const { blocked, blocker, conversationId } = await createBlockedConversation();
    await startCall(blocked, conversationId);

    expect(await blocker.callEvent('call:sync', { joinedCallId: null })).toEqual([]);
  });

  it('shows no record after unblocking', async () => {
    const { blocked, blocker, conversationId } = await createBlockedConversation();
    await leaveCall(blocked, (await startCall(blocked, conversationId)).id);

    await blocker.callRoute(`DELETE /blocks/${blocked.userId}`);

    expect(await listCallRecords(blocker, conversationId)).toEqual([]);
  });

  it('does not make the blocker busy', async () => {
    const { blocked, blocker, conversationId } = await createBlockedConversation();
    const friend = await createFriend(server, blocker, 'Carol');
    await startCall(blocked, conversationId);

    expect(await startCall(friend, await openDirectConversation(friend, blocker))).toMatchObject({ status: 'ringing' });
  });

  it('does not reveal that the blocker is busy', async () => {
    const { blocked, blocker, conversationId } = await createBlockedConversation();
    await startCall(blocker, await openDirectConversation(blocker, await createFriend(server, blocker, 'Carol')));

    expect(await startCall(blocked, conversationId)).toMatchObject({ status: 'ringing' });
  });

  it('refuses a call by the blocker', async () => {
    const { blocker, conversationId } = await createBlockedConversation();

    await expect(startCall(blocker, conversationId)).rejects.toThrow('callee_blocked');
  });
});

import {
  createActiveCall,
  createRingingCall,
  getLatestCall,
  joinCall,
  leaveCall,
  listCallRecords,
} from '@tern/dev/server/testing/calls';
import { addDevice, createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { describe, expect, it } from 'vitest';

const server = await startSuiteServer();

describe('a ringing call', () => {
  it('becomes active when answered', async () => {
    const { caller, callee, callId } = await createRingingCall(server);

    await joinCall(callee, callId);

    expect(await getLatestCall(caller)).toMatchObject({ status: 'active', startedAt: expect.any(Number) });
  });

  it('becomes declined when declined', async () => {
    const { caller, callee, callId } = await createRingingCall(server);

    await leaveCall(callee, callId);

    expect(await getLatestCall(caller)).toMatchObject({ status: 'declined' });
  });

  it('becomes missed when the caller hangs up', async () => {
    const { caller, callee, callId } = await createRingingCall(server);

    await leaveCall(caller, callId);

    expect(await getLatestCall(callee)).toMatchObject({ status: 'missed', outcome: 'cancelled' });
  });

  it('goes to only one of two devices that answer at once', async () => {
    const { callee, callId } = await createRingingCall(server);
    const devices = [callee, await addDevice(callee)];

    const results = await Promise.allSettled(devices.map((device) => joinCall(device, callId)));

    expect(results.map((result) => result.status).toSorted()).toEqual(['fulfilled', 'rejected']);
  });

  it('cannot be answered by a non-member', async () => {
    const { callId } = await createRingingCall(server);

    await expect(joinCall(await createUser(server), callId)).rejects.toThrow('not_found');
  });
});

describe('an active call', () => {
  it.each(['caller', 'callee'] as const)('ends when the %s hangs up', async (role) => {
    const call = await createActiveCall(server);

    await leaveCall(call[role], call.callId);

    expect(await getLatestCall(call.caller)).toMatchObject({ status: 'ended' });
  });

  it('fails when a device reports a failure', async () => {
    const { caller, callee, callId } = await createActiveCall(server);

    await callee.callEvent('call:leave', { callId, hasFailed: true });

    expect(await getLatestCall(caller)).toMatchObject({ status: 'failed' });
  });

  it('ignores a late decline from another device', async () => {
    const { caller, callee, callId } = await createActiveCall(server);

    await leaveCall(await addDevice(callee), callId);

    expect(await getLatestCall(caller)).toMatchObject({ status: 'active' });
  });
});

it('refuses an answer after the call has ended', async () => {
  const { caller, callee, callId } = await createRingingCall(server);
  await leaveCall(caller, callId);

  await expect(joinCall(callee, callId)).rejects.toThrow('call_ended');
});

describe('the call message', () => {
  it('is the only one when both hang up at once', async () => {
    const { caller, callee, callId, conversationId } = await createActiveCall(server);

    await Promise.all([leaveCall(caller, callId), leaveCall(callee, callId)]);

    expect(await listCallRecords(callee, conversationId)).toMatchObject([{ media: 'voice', outcome: 'ended' }]);
  });

  it('counts the duration from the answer', async () => {
    const { caller, callee, callId, conversationId } = await createRingingCall(server);
    server.clock.advanceSeconds(5);
    const { startedAt } = await joinCall(callee, callId);
    server.clock.setTime(new Date(Number(startedAt) + 12_000));

    await leaveCall(caller, callId);

    expect(await listCallRecords(callee, conversationId)).toMatchObject([{ durationSeconds: 12 }]);
  });

  it('gets its outcome on a device that saw only the start', async () => {
    const { caller, callee, callId, conversationId } = await createRingingCall(server);
    const { changeVersion, historyVersion } = await callee.getConversation(conversationId);
    await leaveCall(caller, callId);

    const { messages } = await callee.catchUp(conversationId, { changeVersion, historyVersion });

    expect(messages).toMatchObject([{ details: { call: { outcome: 'cancelled' } } }]);
  });

  it('is not unread for a callee who answered', async () => {
    const { callee, conversationId } = await createActiveCall(server);

    await server.context.backgroundTasks.waitUntilIdle();

    expect(await callee.getConversation(conversationId)).toMatchObject({ unreadCount: 0 });
  });
});

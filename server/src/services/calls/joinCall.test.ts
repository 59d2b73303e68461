import {
  advanceCallClock,
  getLatestCall,
  joinCall,
  leaveCall,
  listCallRecords,
  sendCallReport,
  startCall,
} from '@tern/dev/server/testing/calls';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { createFriend, createGroup, createGroupConversation } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

const server = await startSuiteServer();

async function getOwnStatus(client: TestClient) {
  return (await getLatestCall(client))?.participants.find(({ user }) => user.id === client.userId)?.status;
}

async function createThreeWayCall() {
  const group = await createGroupConversation(server);
  const { id: callId } = await startCall(group.owner, group.conversationId, { callees: [group.firstMember] });
  await joinCall(group.firstMember, callId);
  await joinCall(group.secondMember, callId);
  return { ...group, callId };
}

describe('starting a group call', () => {
  it('rings only the chosen members', async () => {
    const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);

    await startCall(owner, conversationId, { callees: [firstMember] });

    expect([await getOwnStatus(firstMember), await getOwnStatus(secondMember)]).toEqual(['ringing', undefined]);
  });

  it('does not ring a non-member', async () => {
    const { owner, firstMember, conversationId } = await createGroupConversation(server);
    const stranger = await createUser(server);

    await startCall(owner, conversationId, { callees: [firstMember, stranger] });

    expect(await stranger.getEvents('call:changed')).toEqual([]);
  });

  it('does not ring a member who blocked the caller', async () => {
    const { owner, firstMember, conversationId } = await createGroupConversation(server);
    await firstMember.callRoute(`PUT /blocks/${owner.userId}`);

    await startCall(owner, conversationId, { callees: [firstMember] });

    expect(await getOwnStatus(firstMember)).toBeUndefined();
  });

  it('does not ring a member who muted the group', async () => {
    const { owner, firstMember, conversationId } = await createGroupConversation(server);
    await firstMember.callRoute(`PATCH /conversations/${conversationId}/settings`, { mode: 'mute' });

    await startCall(owner, conversationId, { callees: [firstMember] });

    expect(await getOwnStatus(firstMember)).toBeUndefined();
  });

  it('needs a callee', async () => {
    const { owner, conversationId } = await createGroupConversation(server);

    await expect(startCall(owner, conversationId)).rejects.toThrow('invalid_request');
  });

  it('keeps ringing after one of two callees declines', async () => {
    const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
    const { id } = await startCall(owner, conversationId, { callees: [firstMember, secondMember] });

    await leaveCall(firstMember, id);

    expect(await getLatestCall(owner)).toMatchObject({ status: 'ringing' });
  });
});

describe('a group call', () => {
  it('admits a member who was not rung', async () => {
    const { secondMember } = await createThreeWayCall();

    expect(await getOwnStatus(secondMember)).toBe('joined');
  });

  it('continues after its caller leaves', async () => {
    const { owner, firstMember, callId } = await createThreeWayCall();

    await leaveCall(owner, callId);

    expect(await getLatestCall(firstMember)).toMatchObject({ status: 'active' });
  });

  it('continues without a participant who lost the connection', async () => {
    const { owner, firstMember, callId } = await createThreeWayCall();
    await advanceCallClock(server, 0);
    await Promise.all([sendCallReport(owner, callId), sendCallReport(firstMember, callId)]);

    await advanceCallClock(server, 20);

    expect((await getLatestCall(owner))?.participants.map(({ status }) => status)).toEqual([
      'joined',
      'joined',
      'failed',
    ]);
  });

  it('ends when one participant remains', async () => {
    const { owner, firstMember, secondMember, callId } = await createThreeWayCall();

    await Promise.all([leaveCall(owner, callId), leaveCall(firstMember, callId)]);

    expect(await getLatestCall(secondMember)).toMatchObject({ status: 'ended' });
  });

  it('drops a member who is removed from the group', async () => {
    const { owner, secondMember, conversationId } = await createThreeWayCall();
    await owner.callRoute(`DELETE /groups/${conversationId}/members/${secondMember.userId}`);

    await advanceCallClock(server, 0);

    expect(await getOwnStatus(secondMember)).toBe('left');
  });

  it('refuses an ex-member', async () => {
    const { secondMember, conversationId, callId } = await createThreeWayCall();
    await leaveCall(secondMember, callId);
    await secondMember.callRoute(`DELETE /groups/${conversationId}/membership`);

    await expect(joinCall(secondMember, callId)).rejects.toThrow('conversation_read_only');
  });

  it('completes its message after the caller has left the group', async () => {
    const { owner, firstMember, conversationId, callId } = await createThreeWayCall();
    await owner.callRoute(`DELETE /groups/${conversationId}/membership`);
    await advanceCallClock(server, 0);

    await leaveCall(firstMember, callId);

    expect(await listCallRecords(firstMember, conversationId)).toMatchObject([{ outcome: 'ended' }]);
  });

  it('admits nine of ten who join at once', async () => {
    const owner = await createUser(server);
    const members = await Promise.all(range(9).map((index) => createFriend(server, owner, `Member ${index}`)));
    const { id: callId } = await startCall(owner, await createGroup(owner, members), { callees: members.slice(0, 8) });

    const acks = await Promise.all(members.map((member) => member.sendEvent('call:join', { callId, media: 'voice' })));

    expect(acks.filter((ack) => 'error' in ack)).toMatchObject([{ error: { code: 'call_full' } }]);
  });
});

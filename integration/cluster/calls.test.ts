import { getLatestCall, joinCall, leaveCall, startCall } from '@tern/dev/server/testing/calls';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { expect, it } from 'vitest';

import { moveClient, startCluster } from './startCluster';

const cluster = await startCluster();

/** The caller is connected to the first process, and the callee to the second. */
async function startSplitCall() {
  const { sender, recipient, conversationId } = await createDirectConversation(cluster.setupServer);
  const caller = await moveClient(sender, cluster.firstUrl);
  const callee = await moveClient(recipient, cluster.secondUrl);
  return { caller, callee, callId: (await startCall(caller, conversationId)).id };
}

it('rings a device on another process', async () => {
  const { callee, callId } = await startSplitCall();

  await expect.poll(() => getLatestCall(callee)).toMatchObject({ id: callId, status: 'ringing' });
});

it('connects a call that is answered on another process', async () => {
  const { caller, callee, callId } = await startSplitCall();

  await joinCall(callee, callId);

  await expect.poll(() => getLatestCall(caller)).toMatchObject({ id: callId, status: 'active' });
});

it('relays signals between the processes in both directions', async () => {
  const { caller, callee, callId } = await startSplitCall();
  const [callerPeerId, calleePeerId] = (await joinCall(callee, callId)).participants.map(({ peerId }) => peerId);
  const offer = { type: 'offer', offerId: 1, sdp: 'v=0' };
  const answer = { ...offer, type: 'answer' };

  await callee.callEvent('call:signal', { callId, peerId: callerPeerId, signal: offer });
  await caller.callEvent('call:signal', { callId, peerId: calleePeerId, signal: answer });

  await expect.poll(() => caller.getEvents('call:signal')).toEqual([{ callId, peerId: calleePeerId, signal: offer }]);
  await expect.poll(() => callee.getEvents('call:signal')).toEqual([{ callId, peerId: callerPeerId, signal: answer }]);
});

it('ends a call that is hung up on another process', async () => {
  const { caller, callee, callId } = await startSplitCall();
  await joinCall(callee, callId);

  await leaveCall(caller, callId);

  await expect.poll(() => getLatestCall(callee)).toMatchObject({ id: callId, status: 'ended' });
});

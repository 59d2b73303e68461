import { createActiveCall, createRingingCall, getLatestCall, sendCallReport } from '@tern/dev/server/testing/calls';
import { addDevice } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

const server = await startSuiteServer();
const CALLER_PEER_ID = 1;
const CALLEE_PEER_ID = 2;
const signal = { type: 'offer', offerId: 1, sdp: 'v=0' };

it('names the sender to the recipient', async () => {
  const { caller, callee, callId } = await createActiveCall(server);

  await caller.callEvent('call:signal', { callId, peerId: CALLEE_PEER_ID, signal });

  expect(await callee.getEvents('call:signal')).toEqual([{ callId, peerId: CALLER_PEER_ID, signal }]);
});

it('keeps the order of signals', async () => {
  const { caller, callee, callId } = await createActiveCall(server);
  const signals = range(20).map((index) => ({ type: 'candidate', candidate: `candidate:${index}` }));

  await Promise.all(
    signals.map((signal) => caller.callEvent('call:signal', { callId, peerId: CALLEE_PEER_ID, signal })),
  );

  expect((await callee.getEvents('call:signal')).map((event) => event.signal)).toEqual(signals);
});

it('sends nothing to a device that has not joined', async () => {
  const { caller, callee, callId } = await createActiveCall(server);
  const secondDevice = await addDevice(callee);

  await caller.callEvent('call:signal', { callId, peerId: CALLEE_PEER_ID, signal });

  expect(await secondDevice.getEvents('call:signal')).toEqual([]);
});

it('drops a signal from a device that has not joined', async () => {
  const { caller, callee, callId } = await createRingingCall(server);

  await callee.callEvent('call:signal', { callId, peerId: CALLER_PEER_ID, signal });

  expect(await caller.getEvents('call:signal')).toEqual([]);
});

it('rejects an oversized description', async () => {
  const { caller, callId } = await createActiveCall(server);

  const ack = await caller.sendEvent('call:signal', {
    callId,
    peerId: CALLEE_PEER_ID,
    signal: { ...signal, sdp: 'x'.repeat(70_000) },
  });

  expect(ack).toMatchObject({ error: { code: 'invalid_request' } });
});

it('shows a mute to the other participant', async () => {
  const { caller, callee, callId } = await createActiveCall(server);

  await sendCallReport(callee, callId, { isMuted: true });

  expect(await getLatestCall(caller)).toMatchObject({ participants: [{ isMuted: false }, { isMuted: true }] });
});

import {
  advanceCallClock,
  createActiveCall,
  createRingingCall,
  getLatestCall,
  sendCallReport,
  startCall,
} from '@tern/dev/server/testing/calls';
import { deleteAccount } from '@tern/dev/server/testing/devices';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { describe, expect, it } from 'vitest';

const server = await startSuiteServer();

describe('the ring timeout', () => {
  it('leaves a call ringing before 45 seconds', async () => {
    const { caller, callId } = await createRingingCall(server);
    await advanceCallClock(server, 0);
    await sendCallReport(caller, callId);

    await advanceCallClock(server, 42);

    expect(await getLatestCall(caller)).toMatchObject({ status: 'ringing' });
  });

  it('makes a call missed after 45 seconds', async () => {
    const { callee } = await createRingingCall(server);

    await advanceCallClock(server, 45);

    expect(await getLatestCall(callee)).toMatchObject({ status: 'missed', outcome: 'missed' });
  });
});

describe('the reconnect window', () => {
  /** The caller has answered a ping, and the callee has not. */
  async function createPingedCall() {
    const call = await createActiveCall(server);
    await advanceCallClock(server, 0);
    await sendCallReport(call.caller, call.callId);
    return call;
  }

  it('starts with a ping to the joined device', async () => {
    const { callee } = await createPingedCall();

    expect(await callee.getEvents('call:ping')).toHaveLength(1);
  });

  it('keeps the call of a device that answers within 20 seconds', async () => {
    const { caller, callee, callId } = await createPingedCall();
    await advanceCallClock(server, 17);

    await sendCallReport(callee, callId);
    await advanceCallClock(server, 10);

    expect(await getLatestCall(caller)).toMatchObject({ status: 'active' });
  });

  it('fails the call of a device that is silent for 20 seconds', async () => {
    const { caller } = await createPingedCall();

    await advanceCallClock(server, 20);

    expect(await getLatestCall(caller)).toMatchObject({ status: 'failed' });
  });

  it('fails the call of a device whose media stays disconnected', async () => {
    const { caller, callee, callId } = await createPingedCall();
    await sendCallReport(callee, callId, { isConnected: false });

    await advanceCallClock(server, 20);

    expect(await getLatestCall(caller)).toMatchObject({ status: 'failed' });
  });

  it('stops the ringing of a call whose caller is silent', async () => {
    const { callee } = await createRingingCall(server);
    await advanceCallClock(server, 0);

    await advanceCallClock(server, 20);

    expect(await getLatestCall(callee)).toMatchObject({ status: 'failed' });
  });

  it('does not leave the user of a crashed app busy', async () => {
    const { caller, callee, conversationId } = await createPingedCall();
    callee.socket.disconnect();

    await advanceCallClock(server, 20);

    expect(await startCall(caller, conversationId)).toMatchObject({ status: 'ringing' });
  });
});

it.each([
  ['blocks the caller', 'PUT /blocks/:userId'],
  ['removes the friend', 'DELETE /contacts/:userId'],
  ['signs out', 'DELETE /session'],
])('ends a call when the callee %s', async (_action, route) => {
  const { caller, callee } = await createActiveCall(server);
  await callee.callRoute(route.replace(':userId', caller.userId));

  await advanceCallClock(server, 0);

  expect(await getLatestCall(caller)).toMatchObject({ status: 'ended' });
});

it('ends a call when the caller deletes their account', async () => {
  const { caller, callee } = await createActiveCall(server);
  await deleteAccount(caller);

  await advanceCallClock(server, 0);

  expect(await getLatestCall(callee)).toMatchObject({ status: 'ended' });
});

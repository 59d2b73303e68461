import { createActiveCall, createRingingCall, getLatestCall, leaveCall } from '@tern/dev/server/testing/calls';
import { addDevice } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

it('gives a ringing call to a device that connects later', async () => {
  const { callee, callId } = await createRingingCall(server);
  const secondDevice = await addDevice(callee);

  expect(await secondDevice.callEvent('call:sync', { joinedCallId: null })).toMatchObject([{ id: callId }]);
});

it('leaves out a call that has ended', async () => {
  const { caller, callee, callId } = await createRingingCall(server);
  await leaveCall(caller, callId);

  expect(await callee.callEvent('call:sync', { joinedCallId: null })).toEqual([]);
});

it('fails the call of an app that restarted', async () => {
  const { caller, callee } = await createActiveCall(server);

  await callee.callEvent('call:sync', { joinedCallId: null });

  expect(await getLatestCall(caller)).toMatchObject({ status: 'failed' });
});

it('keeps the call of a device that only reconnected', async () => {
  const { callee, callId } = await createActiveCall(server);

  expect(await callee.callEvent('call:sync', { joinedCallId: callId })).toMatchObject([{ status: 'active' }]);
});

it('keeps the call when another device of the user connects', async () => {
  const { callee } = await createActiveCall(server);
  const secondDevice = await addDevice(callee);

  expect(await secondDevice.callEvent('call:sync', { joinedCallId: null })).toMatchObject([{ status: 'active' }]);
});

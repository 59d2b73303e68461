import { advanceCallClock, getLatestCall, joinCall, leaveCall, startCall } from '@tern/dev/server/testing/calls';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { describe, expect, it } from 'vitest';

import { watchCallNotifications } from '@/services/calls/watchCallNotifications';
import { selectCallPhase, selectIncomingCall } from '@/stores/callStore';

import { startDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();

/** `device` is one of Bob's phones, `otherDevice` another, and `friend` is Alice. */
async function createPhones() {
  const { sender: friend, recipient: otherDevice, conversationId } = await createDirectConversation(server);
  const device = await startDevice(otherDevice);
  return {
    friend,
    otherDevice,
    conversationId,
    device,
    getState: () => device.session.calls.store.getState(),
    getResources: () => [...device.adapters.calls.activeResources],
  };
}

async function createRingingPhone() {
  const phones = await createPhones();
  const call = await startCall(phones.friend, phones.conversationId, { media: 'video' });
  await expect.poll(phones.getResources).toEqual(['ringtone']);
  return { ...phones, call };
}

async function createAnsweredPhone() {
  const phones = await createRingingPhone();
  await phones.device.session.calls.joinCall(phones.call);
  expect(phones.getResources().toSorted()).toEqual(['audioSession', 'camera', 'keepAwake', 'microphone']);
  return phones;
}
type CallPhones = Awaited<ReturnType<typeof createRingingPhone>>;

it.each<[string, (phones: CallPhones) => unknown]>([
  ['another device answers', ({ otherDevice, call }) => joinCall(otherDevice, call.id)],
  ['the caller hangs up', ({ friend, call }) => leaveCall(friend, call.id)],
  ['the phone goes offline', ({ device }) => device.setOnline(false)],
])('stops ringing when %s', async (_cause, stopRinging) => {
  const phones = await createRingingPhone();

  await stopRinging(phones);

  await expect.poll(phones.getResources).toEqual([]);
});

it.each<[string, (phones: CallPhones) => unknown]>([
  ['the user hangs up', ({ device }) => device.session.calls.hangUp()],
  ['the friend hangs up', ({ friend, call }) => leaveCall(friend, call.id)],
  ['the session closes', ({ device }) => device.restartApp()],
])('releases the camera and microphone when %s', async (_cause, endCall) => {
  const phones = await createAnsweredPhone();

  await endCall(phones);

  await expect.poll(phones.getResources).toEqual([]);
});

it('does not ring for a call that ended while the phone was offline', async () => {
  const { device, friend, call, getState } = await createRingingPhone();
  device.setOnline(false);
  await leaveCall(friend, call.id);

  device.setOnline(true);
  await device.waitUntilSynced();

  expect(selectIncomingCall(getState())).toBeUndefined();
});

it('sends a decline made offline after reconnecting', async () => {
  const { device, friend, call } = await createRingingPhone();
  device.setOnline(false);
  device.session.calls.declineCall(call.id);

  device.setOnline(true);

  await expect.poll(() => getLatestCall(friend)).toMatchObject({ status: 'declined' });
});

it('cancels a call that was hung up before the server acknowledged it', async () => {
  const { device, friend, conversationId, getState } = await createPhones();
  const start = device.session.calls.startCall({ conversationId, media: 'voice', calleeIds: [] });
  await new Promise(setImmediate);
  expect(getState().current).toMatchObject({ call: null });

  device.session.calls.hangUp();
  await start;

  await expect.poll(() => getLatestCall(friend)).toMatchObject({ outcome: 'cancelled' });
});

it('suspends voice messages while a call rings', async () => {
  const { device } = await createRingingPhone();

  expect(device.session.voice.store.getState().isSuspended).toBe(true);
});

it('shows the friend a camera that is off while the app is in the background', async () => {
  const { device, friend } = await createAnsweredPhone();

  device.adapters.setForeground(false);

  await expect.poll(() => getLatestCall(friend)).toMatchObject({ participants: [{}, { isCameraOn: false }] });
});

describe('a lost network', () => {
  it('is survived within 20 seconds', async () => {
    const { device, getState } = await createAnsweredPhone();
    device.setOnline(false);
    device.adapters.advanceSeconds(19);

    device.setOnline(true);
    await device.waitUntilSynced();
    device.adapters.advanceSeconds(19);

    expect(selectCallPhase(getState())).toBe('active');
    expect(device.adapters.calls.iceRestartCount).toBe(1);
  });

  it('fails the call after 20 seconds', async () => {
    const { device, getState, getResources } = await createAnsweredPhone();
    device.setOnline(false);

    device.adapters.advanceSeconds(20);

    expect(getState().current?.endReason).toBe('failed');
    expect(getResources()).toEqual([]);
  });
});

describe('in the background', () => {
  async function createNotifiedPhone() {
    const phones = await createPhones();
    const { adapters, session } = phones.device;
    watchCallNotifications(session, ({ caller }, { kind }) => ({ title: caller.displayName, body: kind }));
    adapters.setForeground(false);
    const call = await startCall(phones.friend, phones.conversationId);
    const getBodies = () => adapters.notifications.getShownNotifications().map(({ body }) => body);
    await expect.poll(getBodies).toEqual(['incoming']);
    return { ...phones, call, getBodies };
  }

  it('dismisses the notification of a call that is answered elsewhere', async () => {
    const { otherDevice, call, getBodies } = await createNotifiedPhone();

    await joinCall(otherDevice, call.id);

    await expect.poll(getBodies).toEqual([]);
  });

  it('replaces the notification of a call that rings out', async () => {
    const { getBodies } = await createNotifiedPhone();

    await advanceCallClock(server, 45);

    await expect.poll(getBodies).toEqual(['missed']);
  });
});

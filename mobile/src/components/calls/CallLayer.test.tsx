import type { Call, ParticipantStatus } from '@tern/protocol';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPhone, signIn, type Phone } from '@/test/phoneFixture';
import { renderApp, renderSignedInApp } from '@/test/renderApp';

let phone: Phone;

/** Bob's video call, with the signed-in user in `ownStatus`. */
function buildCall(ownStatus: ParticipantStatus, fields: Partial<Call> = {}, callerFields = {}): Call {
  const { conversation, peer, grant } = phone.server;
  const isAnswered = ownStatus !== 'ringing';
  const mediaState = { isMuted: false, isCameraOn: true };
  return {
    id: 'call',
    conversationId: conversation.id,
    messageSeq: 1,
    isGroup: false,
    caller: peer,
    media: 'video',
    status: isAnswered ? 'active' : 'ringing',
    outcome: null,
    version: isAnswered ? 2 : 1,
    createdAt: Date.now(),
    startedAt: isAnswered ? Date.now() : null,
    endedAt: null,
    participants: [
      { user: peer, status: 'joined', peerId: 1, ...mediaState, ...callerFields },
      { user: grant.account, status: ownStatus, peerId: isAnswered ? 2 : 0, ...mediaState },
    ],
    ...fields,
  };
}

beforeEach(async () => {
  phone = await createPhone();
  const results = {
    'call:sync': [buildCall('ringing')],
    'call:join': { call: buildCall('joined'), iceConfiguration: {} },
    'call:report': null,
    'call:leave': null,
  };
  phone.server.io.on('connection', (socket) => {
    for (const [eventName, data] of Object.entries(results)) {
      socket.removeAllListeners(eventName).on(eventName, (_payload, acknowledge) => acknowledge({ data }));
    }
  });
});

async function acceptCall() {
  await renderSignedInApp(phone);
  fireEvent.press(await screen.findByRole('button', { name: 'Accept' }));
}

it('explains a denied microphone', async () => {
  phone.adapters.calls.deniedPermissions.add('microphone');

  await acceptCall();

  expect(await screen.findByText('Allow access to the microphone')).toBeOnTheScreen();
});

it('opens into the call when Accept on the notification launches the app', async () => {
  await signIn(phone);
  await phone.sessionManager.closeSession();
  phone.adapters.notifications.tapNotification(
    { type: 'call', callId: 'call', conversationId: phone.server.conversation.id },
    'accept',
  );

  await renderApp(phone);

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

describe('during a call', () => {
  beforeEach(async () => {
    await acceptCall();
    await screen.findByRole('timer');
  });

  it.each([
    ['Mute', { isMuted: true }],
    ['Speaker', { audioRoute: 'earpiece' }],
    ['Camera', { isCameraOn: false }],
    ['Flip', { cameraFacing: 'environment' }],
  ])('applies %s to the device', async (label, expectedSettings) => {
    fireEvent.press(screen.getByLabelText(label));

    await waitFor(() => expect(phone.adapters.calls.settings).toMatchObject(expectedSettings));
  });

  it.each([
    [{ isMuted: true }, 'Bob is muted'],
    [{ isCameraOn: false }, 'Bob’s camera is off'],
  ])('shows the other side’s %j', async (callerFields, expectedText) => {
    phone.server.io.emit('call:changed', buildCall('joined', { version: 3 }, callerFields));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('runs the foreground service', () => {
    expect(phone.adapters.calls.activeResources).toContain('foregroundService');
  });

  it('names the reason when the call fails', async () => {
    phone.server.io.emit('call:changed', buildCall('left', { version: 3, status: 'failed', outcome: 'failed' }));

    expect(await screen.findByText('Connection lost')).toBeOnTheScreen();
  });
});

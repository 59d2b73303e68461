import { waitFor } from '@testing-library/react-native';

import { createPhone, getSession, restartApp, signIn, type Phone } from '@/test/phoneFixture';

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
  await signIn(phone);
  // Sent recordings then stay in the outbox.
  phone.setOnline(false);
});

function getVoice() {
  return getSession(phone).voice;
}

function getSentDurations() {
  return getSession(phone)
    .chatStore.getState()
    .outbox.map((entry) => entry.upload?.durationMs);
}

function getDraft() {
  return getVoice().store.getState().drafts[phone.server.conversation.id];
}

async function recordSeconds(seconds: number) {
  await getVoice().startRecording(phone.server.conversation.id);
  phone.adapters.advanceSeconds(seconds);
}

describe('recording', () => {
  it('sends a recording with its duration', async () => {
    await recordSeconds(3);

    await getVoice().sendRecording();

    expect(getSentDurations()).toEqual([3000]);
  });

  it('keeps a recording as a draft if the outbox cannot store it', async () => {
    jest.spyOn(getSession(phone).outbox, 'sendImportedFile').mockRejectedValue(new Error('SQLITE_FULL'));
    await recordSeconds(3);

    await expect(getVoice().sendRecording()).rejects.toThrow();

    expect(getDraft()).toMatchObject({ durationMs: 3000 });
  });

  it('refuses a recording under a second', async () => {
    await recordSeconds(0.9);

    await expect(getVoice().sendRecording()).rejects.toMatchObject({ reason: 'tooShort' });
  });

  it('releases the microphone when the finger lifts before it has started', async () => {
    await Promise.all([getVoice().startRecording(phone.server.conversation.id), getVoice().discardRecording()]);

    expect(phone.adapters.audio.isRecording).toBe(false);
  });

  it('stops at 60 seconds as a draft', async () => {
    await recordSeconds(75);

    await waitFor(() => expect(getDraft()?.durationMs).toBe(60_000));
  });

  it('explains a denied microphone', async () => {
    phone.adapters.audio.isMicrophoneAllowed = false;

    await expect(recordSeconds(1)).rejects.toMatchObject({ reason: 'microphoneDenied' });
  });

  it('saves a draft when the app enters the background', async () => {
    await recordSeconds(4);

    phone.adapters.setForeground(false);

    await waitFor(() => expect(getDraft()?.durationMs).toBe(4000));
  });

  it('keeps a recording that a call interrupted over a restart', async () => {
    await recordSeconds(4);
    await getVoice().suspendAudio();

    await restartApp(phone);

    expect(getDraft()?.durationMs).toBe(4000);
  });

  it('refuses to record during a call', async () => {
    await getVoice().suspendAudio();

    await expect(recordSeconds(1)).rejects.toMatchObject({ reason: 'duringCall' });
  });

  it('sends a draft once after a double tap', async () => {
    const conversationId = phone.server.conversation.id;
    await recordSeconds(2);
    await getVoice().saveRecording();

    await Promise.all([getVoice().sendDraft(conversationId), getVoice().sendDraft(conversationId)]);

    expect(getSentDurations()).toEqual([2000]);
  });
});

describe('playback', () => {
  function getPlayers() {
    return [...phone.adapters.audio.players];
  }

  async function playNewTrack(id: string) {
    const attachment = await getSession(phone).transfers.importFile(phone.adapters.files.createLocalFile(id), 'voice');
    const track = { id, attachment };
    const playbackResult = getVoice().playTrack(track);
    await waitFor(() => expect(getVoice().store.getState().playback).toMatchObject({ track, status: 'playing' }));
    return { track, playbackResult };
  }

  it('plays one message at a time', async () => {
    await playNewTrack('first');

    await playNewTrack('second');

    expect(getPlayers().map(({ uri }) => phone.adapters.files.readContent(uri).toString())).toEqual(['second']);
  });

  it('seeks within the current message', async () => {
    const { track } = await playNewTrack('first');

    await getVoice().playTrack(track, 7000);

    expect(getPlayers()).toMatchObject([{ positionMs: 7000, isPlaying: true }]);
  });

  it('cycles through the rates', async () => {
    await playNewTrack('first');

    const rates = [1, 2, 3].map(() => {
      getVoice().cyclePlaybackRate();
      return getPlayers()[0]?.rate;
    });

    expect(rates).toEqual([1.5, 2, 1]);
  });

  it('remembers a played message over a restart', async () => {
    await playNewTrack('first');

    await restartApp(phone);

    expect(getVoice().store.getState().playedTrackIds).toEqual({ first: true });
  });

  it('stops for a call', async () => {
    await playNewTrack('first');

    await getVoice().suspendAudio();

    expect(getPlayers()).toEqual([]);
  });

  it('stops when its file is deleted', async () => {
    const { track } = await playNewTrack('first');

    await getSession(phone).transfers.deleteFile(track.attachment.id);

    expect(getPlayers()).toEqual([]);
  });

  it('reports a file that cannot be decoded', async () => {
    const { playbackResult } = await playNewTrack('first');

    getPlayers()[0]?.listeners.onError();

    await expect(playbackResult).rejects.toMatchObject({ reason: 'cannotPlay' });
  });
});

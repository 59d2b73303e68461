import * as ExpoAudio from 'expo-audio';
import { Platform } from 'react-native';

import { nativeAudio } from './nativeAudio';

jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ uri, size: 1200 })) }));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } } },
  createAudioPlayer: jest.fn(),
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const AudioRecorder = ExpoAudio.AudioModule.AudioRecorder as unknown as jest.Mock;

function mockRecorder() {
  const recorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  };
  AudioRecorder.mockImplementation(() => recorder);
  return recorder;
}

async function createPlayer() {
  const libraryPlayer = { addListener: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
  libraryPlayer.addListener.mockReturnValue({ remove: jest.fn() });
  (ExpoAudio.createAudioPlayer as jest.Mock).mockReturnValue(libraryPlayer);
  const listeners = { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  const player = await nativeAudio.createPlayer('file:///voice.m4a', listeners);
  return { player, libraryPlayer, listeners, emitStatus: libraryPlayer.addListener.mock.lastCall[1] };
}

beforeEach(() => jest.clearAllMocks());

it('does not request a permission that is granted', async () => {
  (ExpoAudio.getRecordingPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });

  await nativeAudio.requestMicrophonePermission();

  expect(ExpoAudio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it("flattens the platform's recording options", async () => {
  mockRecorder();

  await nativeAudio.startRecording();

  expect(AudioRecorder.mock.lastCall).toMatchObject([{ outputFormat: Platform.OS === 'ios' ? 'aac ' : 'mpeg4' }]);
});

it('leaves the recording mode when a recording finishes', async () => {
  mockRecorder();
  const recording = await nativeAudio.startRecording();

  await recording.finish();

  expect(jest.mocked(ExpoAudio.setAudioModeAsync).mock.lastCall).toMatchObject([{ allowsRecording: false }]);
});

it('releases a recorder that fails to start', async () => {
  const recorder = mockRecorder();
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('The microphone is busy'));

  await expect(nativeAudio.startRecording()).rejects.toThrow('busy');

  expect(recorder.release).toHaveBeenCalled();
});

it.each([
  { status: { error: 'Unsupported format' }, listenerName: 'onError', expectedArguments: [] },
  { status: { isLoaded: true, didJustFinish: true }, listenerName: 'onEnd', expectedArguments: [] },
  {
    status: { isLoaded: true, playing: true, currentTime: 1.5 },
    listenerName: 'onProgress',
    expectedArguments: [{ positionMs: 1500, isPlaying: true }],
  },
] as const)('calls $listenerName for the status $status', async ({ status, listenerName, expectedArguments }) => {
  const { listeners, emitStatus } = await createPlayer();

  emitStatus(status);

  expect(listeners[listenerName].mock.calls).toEqual([expectedArguments]);
});

it('releases a player without the pause that deactivates the audio session', async () => {
  const { player, libraryPlayer } = await createPlayer();

  player.release();

  expect(libraryPlayer.release).toHaveBeenCalled();
  expect(libraryPlayer.pause).not.toHaveBeenCalled();
});

import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  getRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Audio } from '../Audio';

const STATUS_INTERVAL_MS = 100;

// Only this preset, which is AAC, plays on both systems. The native constructor takes its options flattened.
const PRESET = RecordingPresets.HIGH_QUALITY;
const RECORDING_OPTIONS = {
  extension: PRESET.extension,
  sampleRate: PRESET.sampleRate,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
};

/** Sets every field that Tern relies on, because omitted ones are reset. */
function setAudioMode({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setAudioMode({ allowsRecording: false });
}

async function stopRecorder(recorder: AudioRecorder): Promise<File> {
  try {
    await recorder.stop();
    if (!recorder.uri) {
      throw new Error('The recorder stopped without a uri');
    }
    return new File(recorder.uri);
  } finally {
    await releaseRecorder(recorder);
  }
}

export const nativeAudio: Audio = {
  // On Android a request pauses the activity even if the permission is granted, which would cancel the user's touch.
  requestMicrophonePermission: async () =>
    (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted,

  async startRecording() {
    await setAudioMode({ allowsRecording: true });
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
    return {
      getDecibels: () => recorder.getStatus().metering ?? -Infinity,
      async finish() {
        const { uri, size } = await stopRecorder(recorder);
        return { uri, fileName: 'voice.m4a', mimeType: 'audio/mp4', sizeBytes: size };
      },
      discard: async () => (await stopRecorder(recorder)).delete(),
    };
  },

  async createPlayer(uri, { onProgress, onEnd, onError }) {
    await setAudioMode({ allowsRecording: false });
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        onError();
      } else if (status.didJustFinish) {
        onEnd();
      } else if (status.isLoaded && !status.isBuffering) {
        onProgress({ positionMs: status.currentTime * 1000, isPlaying: status.playing });
      }
    });
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionMs) => player.seekTo(positionMs / 1000),
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      release() {
        subscription.remove();
        // Releasing stops the playback. On iOS, `pause` would also deactivate the audio session 100 ms later, which
        // stops a recording or a ringtone that has started meanwhile.
        player.remove();
        player.release();
      },
    };
  },
};

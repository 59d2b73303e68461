import type { Audio, PlaybackListeners } from '@/adapters/Audio';

import type { FakeFiles } from './createFakeFiles';

export interface FakePlayer {
  uri: string;
  listeners: PlaybackListeners;
  isPlaying: boolean;
  positionMs: number;
  rate: number;
}

export interface FakeAudio extends Audio {
  isMicrophoneAllowed: boolean;
  isRecording: boolean;
  /** The players that have not been released. */
  players: Set<FakePlayer>;
}

export function createFakeAudio(files: FakeFiles): FakeAudio {
  const audio: FakeAudio = {
    isMicrophoneAllowed: true,
    isRecording: false,
    players: new Set(),
    requestMicrophonePermission: async () => audio.isMicrophoneAllowed,
    async startRecording() {
      audio.isRecording = true;
      return {
        getDecibels: () => -20,
        async finish() {
          audio.isRecording = false;
          return files.createLocalFile('recorded audio', { fileName: 'voice.m4a', mimeType: 'audio/mp4' });
        },
        async discard() {
          audio.isRecording = false;
        },
      };
    },
    async createPlayer(uri, listeners) {
      const player: FakePlayer = { uri, listeners, isPlaying: false, positionMs: 0, rate: 1 };
      audio.players.add(player);
      return {
        play: () => Object.assign(player, { isPlaying: true }),
        pause: () => Object.assign(player, { isPlaying: false }),
        seekTo: async (positionMs) => void Object.assign(player, { positionMs }),
        setRate: (rate) => Object.assign(player, { rate }),
        release: () => audio.players.delete(player),
      };
    },
  };
  return audio;
}

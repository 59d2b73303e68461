import type { LocalFile } from './Files';

export interface AudioRecording {
  /** The current input level in dBFS, at most 0. */
  getDecibels: () => number;
  /** Releases the microphone, and resolves with the recorded file. */
  finish: () => Promise<LocalFile>;
  /** Releases the microphone, and deletes the file. */
  discard: () => Promise<void>;
}

export interface PlaybackListeners {
  /** Called several times a second while playing, and when the system pauses the playback. */
  onProgress: (progress: { positionMs: number; isPlaying: boolean }) => void;
  onEnd: () => void;
  onError: () => void;
}

export interface AudioPlayer {
  play: () => void;
  pause: () => void;
  seekTo: (positionMs: number) => Promise<void>;
  setRate: (rate: number) => void;
  /** Stops the playback. No listener is called afterwards. */
  release: () => void;
}

/** Records and plays voice messages. Both take over the system's audio session, so neither may run during a call. */
export interface Audio {
  /** Asks the user if they have not decided yet, and resolves with whether recording is allowed. */
  requestMicrophonePermission: () => Promise<boolean>;
  startRecording: () => Promise<AudioRecording>;
  /** Resolves with a paused player. */
  createPlayer: (uri: string, listeners: PlaybackListeners) => Promise<AudioPlayer>;
}

import type { CallMedia } from '@tern/protocol';
import type { ComponentType } from 'react';

import type { CallEngine, CallEngineListeners } from './CallEngine';
import type { CallStream } from './webrtc/WebRtcApi';

export type CallPermission = 'microphone' | 'camera';

/** `default` is a connected headset, or else the speaker for video and the earpiece for voice. */
export type AudioRoute = 'default' | 'speaker' | 'earpiece';

export interface CallVideoProps {
  stream: CallStream;
  isMirrored?: boolean;
  /** Set on a video that overlaps another. */
  isOnTop?: boolean;
}

/** Each `start` function returns the function that stops what it started. */
export interface CallAdapter {
  /** Resolves with whether the permission is granted, after asking if the system still allows that. */
  requestPermission: (permission: CallPermission) => Promise<boolean>;
  createEngine: (listeners: CallEngineListeners) => CallEngine;
  /** Fills its parent, cropping the picture. */
  VideoView: ComponentType<CallVideoProps>;
  /** Rings and vibrates. */
  startRingtone: () => () => void;
  /** The tone that a caller hears until someone answers. */
  startRingback: () => () => void;
  startAudioSession: (media: CallMedia) => () => void;
  setAudioRoute: (route: AudioRoute) => void;
  startKeepAwake: () => () => void;
  /** Keeps the microphone alive in the background, under a notification with this text. */
  startForegroundService: (text: { title: string; body: string }) => () => void;
}

import { noop } from 'es-toolkit';
import { useEffect, useRef, type ReactNode } from 'react';

import type { CallAdapter, CallPermission, CallVideoProps } from '@/adapters/CallAdapter';
import { createWebRtcEngine } from '@/adapters/webrtc/createWebRtcEngine';
import type { WebRtcApi } from '@/adapters/webrtc/WebRtcApi';

const TONE_PERIOD_SECONDS = 3;
const TONE_COUNT = 20;

const browserWebRtc: WebRtcApi = {
  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    // A phone plays remote audio by itself, whereas a browser needs an element for it.
    const audio = Object.assign(new Audio(), { autoplay: true });
    connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') {
        audio.srcObject = new MediaStream([track]);
      }
    });
    return connection;
  },
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
};

/** A browser prompts only when a device is opened. */
async function requestPermission(name: CallPermission): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name });
  if (state !== 'prompt') {
    return state === 'granted';
  }
  return navigator.mediaDevices.getUserMedia(name === 'camera' ? { video: true } : { audio: true }).then(
    (stream) => {
      browserWebRtc.releaseStream(stream);
      return true;
    },
    () => false,
  );
}

function BrowserVideoView({ stream, isMirrored = false }: CallVideoProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) {
      // Every stream in the preview comes from `browserWebRtc`.
      videoRef.current.srcObject = stream as MediaStream;
    }
  }, [stream]);
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        scale: isMirrored ? '-1 1' : '1',
      }}
    />
  );
}

/** Beeps for one second in every period, until the returned function is called. */
function startTone(frequency: number): () => void {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context, { frequency });
  const volume = new GainNode(context, { gain: 0 });
  for (let index = 0; index < TONE_COUNT; index += 1) {
    volume.gain.setValueAtTime(0.05, index * TONE_PERIOD_SECONDS).setValueAtTime(0, index * TONE_PERIOD_SECONDS + 1);
  }
  oscillator.connect(volume).connect(context.destination);
  oscillator.start();
  return () => void context.close();
}

/** A browser has no earpiece, audio session or foreground service, and stays awake by itself while a video plays. */
export const browserCalls: CallAdapter = {
  requestPermission,
  createEngine: (listeners) => createWebRtcEngine(browserWebRtc, listeners),
  VideoView: BrowserVideoView,
  startRingtone: () => startTone(880),
  startRingback: () => startTone(425),
  startAudioSession: () => noop,
  setAudioRoute: noop,
  startKeepAwake: () => noop,
  startForegroundService: () => noop,
};

import { difference, noop } from 'es-toolkit';

import type { AudioRoute, CallAdapter, CallPermission } from '@/adapters/CallAdapter';
import type { CallEngine, CallEngineListeners } from '@/adapters/CallEngine';
import type { CallStream, CameraFacing } from '@/adapters/webrtc/WebRtcApi';

type Resource = CallPermission | 'ringtone' | 'ringback' | 'audioSession' | 'keepAwake' | 'foregroundService';

export interface FakeCalls extends CallAdapter {
  deniedPermissions: Set<CallPermission>;
  /** What has been started or opened, and not yet stopped. */
  activeResources: Set<Resource>;
  settings: { isMuted: boolean; isCameraOn: boolean; audioRoute: AudioRoute; cameraFacing: CameraFacing };
  iceRestartCount: number;
}

const EMPTY_STREAM: CallStream = { getTracks: () => [], getAudioTracks: () => [], getVideoTracks: () => [] };

/** Carries no media: it reports each listed peer as connected, and each removed one as ended. */
function createFakeEngine(calls: FakeCalls, listeners: CallEngineListeners): CallEngine {
  const { activeResources, settings } = calls;
  let peerIds: number[] = [];
  return {
    async openMedia(media) {
      activeResources.add('microphone');
      if (media === 'video') {
        activeResources.add('camera');
      }
      return EMPTY_STREAM;
    },
    setTopology({ remotePeerIds }) {
      const previousPeerIds = peerIds;
      peerIds = remotePeerIds;
      difference(previousPeerIds, peerIds).forEach(listeners.onPeerEnd);
      for (const peerId of difference(peerIds, previousPeerIds)) {
        listeners.onPeerChange(peerId, { stream: EMPTY_STREAM, isConnected: true });
      }
    },
    receiveSignal: noop,
    setMuted: (isMuted) => void Object.assign(settings, { isMuted }),
    setCameraOn: (isCameraOn) => void Object.assign(settings, { isCameraOn }),
    setCameraFacing: async (cameraFacing) => void Object.assign(settings, { cameraFacing }),
    restartIce() {
      calls.iceRestartCount += 1;
    },
    findSpeakingPeerId: async () => null,
    close() {
      activeResources.delete('microphone');
      activeResources.delete('camera');
    },
  };
}

export function createFakeCalls(): FakeCalls {
  function startResource(resource: Resource): () => void {
    calls.activeResources.add(resource);
    return () => calls.activeResources.delete(resource);
  }

  const calls: FakeCalls = {
    deniedPermissions: new Set(),
    activeResources: new Set(),
    settings: { isMuted: false, isCameraOn: true, audioRoute: 'default', cameraFacing: 'user' },
    iceRestartCount: 0,
    requestPermission: async (permission) => !calls.deniedPermissions.has(permission),
    createEngine: (listeners) => createFakeEngine(calls, listeners),
    VideoView: () => null,
    startRingtone: () => startResource('ringtone'),
    startRingback: () => startResource('ringback'),
    startAudioSession: () => startResource('audioSession'),
    setAudioRoute: (audioRoute) => void Object.assign(calls.settings, { audioRoute }),
    startKeepAwake: () => startResource('keepAwake'),
    startForegroundService: () => startResource('foregroundService'),
  };
  return calls;
}

import type { Signal } from '@tern/protocol';
import { difference, maxBy } from 'es-toolkit';

import type { CallEngine, CallEngineListeners, CallTopology } from '../CallEngine';
import { createPeer, type Peer } from './createPeer';
import { CAMERA_FORMAT, getSendEncodings } from './sendEncodings';
import type { CallStream, CallTrack, WebRtcApi } from './WebRtcApi';

/** On WebRTC's linear scale from 0 to 1. */
const SPEECH_AUDIO_LEVEL = 0.02;

function setTracksEnabled(tracks: CallTrack[] | undefined, isEnabled: boolean): void {
  for (const track of tracks ?? []) {
    track.enabled = isEnabled;
  }
}

/** A mesh: one peer connection to each other participant. */
export function createWebRtcEngine(api: WebRtcApi, listeners: CallEngineListeners): CallEngine {
  const peers = new Map<number, Peer>();
  // A peer can signal before this device has opened its camera, or has learnt that the peer joined.
  const pendingSignals = new Map<number, Signal[]>();
  let encodings = getSendEncodings(1);
  let localStream: CallStream | null = null;
  let isClosed = false;

  function addPeer(peerId: number, topology: CallTopology): void {
    if (!localStream) {
      throw new Error(`Cannot connect to peerId ${peerId} before openMedia has resolved`);
    }
    const peer = createPeer(api, listeners, { peerId, topology, localStream, getEncodings: () => encodings });
    peers.set(peerId, peer);
    pendingSignals.get(peerId)?.forEach(peer.receiveSignal);
    pendingSignals.delete(peerId);
  }

  function removePeer(peerId: number): void {
    peers.get(peerId)?.close();
    peers.delete(peerId);
    listeners.onPeerEnd(peerId);
  }

  function releaseLocalStream(): void {
    if (localStream) {
      api.releaseStream(localStream);
      localStream = null;
    }
  }

  return {
    async openMedia(media) {
      const video = media === 'video' && ({ ...CAMERA_FORMAT, facingMode: 'user' } as const);
      const stream = await api.getUserMedia({ audio: true, video });
      localStream = stream;
      if (isClosed) {
        releaseLocalStream();
      }
      return stream;
    },
    setTopology(topology) {
      const { remotePeerIds } = topology;
      const previousPeerIds = [...peers.keys()];
      difference(previousPeerIds, remotePeerIds).forEach(removePeer);
      if (remotePeerIds.length > 0 && remotePeerIds.length !== previousPeerIds.length) {
        encodings = getSendEncodings(remotePeerIds.length);
        peers.forEach((peer) => peer.updateEncodings());
      }
      difference(remotePeerIds, previousPeerIds).forEach((peerId) => addPeer(peerId, topology));
    },
    receiveSignal(peerId, signal) {
      const peer = peers.get(peerId);
      if (peer) {
        peer.receiveSignal(signal);
      } else {
        pendingSignals.set(peerId, [...(pendingSignals.get(peerId) ?? []), signal]);
      }
    },
    setMuted: (isMuted) => setTracksEnabled(localStream?.getAudioTracks(), !isMuted),
    setCameraOn: (isCameraOn) => setTracksEnabled(localStream?.getVideoTracks(), isCameraOn),
    async setCameraFacing(facingMode) {
      await localStream?.getVideoTracks()[0]?.applyConstraints({ ...CAMERA_FORMAT, facingMode });
    },
    restartIce: () => peers.forEach((peer) => peer.restartIce()),
    async findSpeakingPeerId() {
      const levels = await Promise.all(
        Array.from(peers, async ([peerId, peer]) => ({ peerId, audioLevel: await peer.getAudioLevel() })),
      );
      const loudest = maxBy(levels, ({ audioLevel }) => audioLevel);
      return loudest && loudest.audioLevel > SPEECH_AUDIO_LEVEL ? loudest.peerId : null;
    },
    close() {
      isClosed = true;
      [...peers.keys()].forEach(removePeer);
      releaseLocalStream();
    },
  };
}

import type { Signal } from '@tern/protocol';
import PQueue from 'p-queue';

import type { CallEngineListeners, CallTopology } from '../CallEngine';
import type { SendEncodings } from './sendEncodings';
import type { CallStream, IceCandidate, WebRtcApi } from './WebRtcApi';

/** The connection to one other participant. */
export interface Peer {
  receiveSignal: (signal: Signal) => void;
  restartIce: () => void;
  /** Applies the current result of `getEncodings`. */
  updateEncodings: () => void;
  getAudioLevel: () => Promise<number>;
  close: () => void;
}

interface PeerOptions {
  peerId: number;
  topology: CallTopology;
  localStream: CallStream;
  getEncodings: () => SendEncodings;
}

export function createPeer(
  api: WebRtcApi,
  listeners: CallEngineListeners,
  { peerId, topology, localStream, getEncodings }: PeerOptions,
): Peer {
  // One fixed offerer rules out colliding offers. The earlier joiner offers while the later one opens its camera.
  const isOfferer = topology.ownPeerId < peerId;
  const connection = api.createPeerConnection({ ...topology.iceConfiguration, bundlePolicy: 'max-bundle' });
  const operations = new PQueue({ concurrency: 1 });
  const pendingCandidates: IceCandidate[] = [];
  let remoteStream: CallStream | null = null;
  let lastOfferId = 0;
  let isClosed = false;

  function enqueueOperation(operation: () => Promise<void>): void {
    operations.add(operation).catch((error: unknown) => {
      // Closing a connection rejects the operation in progress.
      if (!isClosed) {
        listeners.onError(error);
      }
    });
  }

  async function applyEncodings(): Promise<void> {
    const { audio, video } = getEncodings();
    for (const sender of connection.getSenders().filter(({ track }) => track)) {
      const parameters = sender.getParameters();
      parameters.encodings.forEach((encoding) =>
        Object.assign(encoding, sender.track?.kind === 'video' ? video : audio),
      );
      await sender.setParameters(parameters);
    }
  }

  async function addPendingCandidates(): Promise<void> {
    for (const candidate of connection.remoteDescription ? pendingCandidates.splice(0) : []) {
      await connection.addIceCandidate(candidate);
    }
  }

  // A description is sent before it is set, so that it precedes the candidates that setting it gathers.
  async function sendOffer(): Promise<void> {
    const options = { iceRestart: lastOfferId > 0, offerToReceiveVideo: topology.media === 'video' };
    const { sdp = '' } = await connection.createOffer(options);
    lastOfferId += 1;
    listeners.onSignal(peerId, { type: 'offer', offerId: lastOfferId, sdp });
    await connection.setLocalDescription({ type: 'offer', sdp });
    await applyEncodings();
  }

  async function sendAnswer(offerId: number): Promise<void> {
    const { sdp = '' } = await connection.createAnswer();
    listeners.onSignal(peerId, { type: 'answer', offerId, sdp });
    await connection.setLocalDescription({ type: 'answer', sdp });
    enqueueOperation(applyEncodings);
  }

  async function applySignal(signal: Signal): Promise<void> {
    if (signal.type === 'candidate') {
      pendingCandidates.push(signal);
    } else if (signal.type === 'offer' && !isOfferer) {
      await connection.setRemoteDescription(signal);
      await sendAnswer(signal.offerId);
    } else if (signal.type === 'answer' && signal.offerId === lastOfferId) {
      await connection.setRemoteDescription(signal);
    } else if (signal.type === 'restart-request' && isOfferer) {
      await sendOffer();
    }
    await addPendingCandidates();
  }

  function restartIce(): void {
    if (isOfferer) {
      enqueueOperation(sendOffer);
    } else {
      listeners.onSignal(peerId, { type: 'restart-request' });
    }
  }

  function reportMedia(): void {
    if (!isClosed) {
      listeners.onPeerChange(peerId, { stream: remoteStream, isConnected: connection.connectionState === 'connected' });
    }
  }

  connection.addEventListener('icecandidate', (event) => {
    if (event.candidate) {
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      listeners.onSignal(peerId, { type: 'candidate', candidate, sdpMid, sdpMLineIndex });
    }
  });
  connection.addEventListener('track', ({ streams }) => {
    remoteStream = streams[0] ?? remoteStream;
    reportMedia();
  });
  connection.addEventListener('connectionstatechange', () => {
    reportMedia();
    if (['disconnected', 'failed'].includes(connection.connectionState)) {
      restartIce();
    }
  });

  localStream.getTracks().forEach((track) => connection.addTrack(track, localStream));
  if (isOfferer) {
    enqueueOperation(sendOffer);
  }

  return {
    receiveSignal: (signal) => enqueueOperation(() => applySignal(signal)),
    restartIce,
    updateEncodings: () => enqueueOperation(applyEncodings),
    async getAudioLevel() {
      let audioLevel = 0;
      (await connection.getStats()).forEach((report) => {
        if (report.type === 'inbound-rtp') {
          audioLevel = report.audioLevel ?? audioLevel;
        }
      });
      return audioLevel;
    },
    close() {
      isClosed = true;
      operations.clear();
      connection.close();
    },
  };
}

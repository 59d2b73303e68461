import type { CallMedia, CallOutcome, CallStart, JoinedCall } from '@tern/protocol';
import { omit } from 'es-toolkit';

import type { CallEngine } from '@/adapters/CallEngine';
import { findCallParticipant, updateCurrentCall, type CallStore } from '@/stores/callStore';

import { applyCallSnapshot, isCameraRunning, watchJoinedCall } from './watchJoinedCall';
import { saveCall } from './watchServerCalls';
import type { SessionCore } from '../session/SessionCore';

/** The microphone or camera is missing, or held by another app. */
export class MediaUnavailableError extends Error {}

/** This device's part in the store's current call, from opening its media until releasing it. */
export interface Participation {
  engine: CallEngine;
  startCall: (request: CallStart) => Promise<void>;
  joinCall: (callId: string, media: CallMedia) => Promise<void>;
  /** Releases the media and leaves the call. Only the first reason counts. */
  endCall: (reason: CallOutcome) => void;
}

export function createParticipation(core: SessionCore, store: CallStore): Participation {
  const { adapters, connection, credentials, scope } = core;
  let callId: string | undefined;
  let hasEnded = false;

  const engine = adapters.calls.createEngine({
    onSignal(peerId, signal) {
      if (callId) {
        scope.runInBackground(connection.sendEvent('call:signal', { callId, peerId, signal }));
      }
    },
    onPeerChange(peerId, media) {
      const { current } = store.getState();
      updateCurrentCall(store, {
        mediaByPeerId: { ...current?.mediaByPeerId, [peerId]: media },
        hasConnected: media.isConnected || current?.hasConnected === true,
      });
    },
    onPeerEnd: (peerId) =>
      updateCurrentCall(store, { mediaByPeerId: omit(store.getState().current?.mediaByPeerId ?? {}, [peerId]) }),
    onError: adapters.reportError,
  });

  function applyTrackSettings(): void {
    engine.setMuted(store.getState().current?.isMuted === true);
    engine.setCameraOn(isCameraRunning(store.getState()));
  }

  const cleanups = [
    store.subscribe(applyTrackSettings),
    connection.onEvent('call:signal', (event) => {
      if (event.callId === callId) {
        engine.receiveSignal(event.peerId, event.signal);
      }
    }),
  ];

  function sendLeave(hasFailed: boolean): void {
    if (callId) {
      scope.runInBackground(connection.sendEvent('call:leave', { callId, hasFailed }));
    }
  }

  function endCall(endReason: CallOutcome): void {
    if (hasEnded) {
      return;
    }
    hasEnded = true;
    cleanups.forEach((cleanup) => cleanup());
    updateCurrentCall(store, { endReason, localStream: null });
    engine.close();
    sendLeave(endReason === 'failed');
  }

  async function openMedia(media: CallMedia): Promise<void> {
    const localStream = await engine.openMedia(media).catch((cause: unknown) => {
      throw new MediaUnavailableError(`Cannot open the devices for media "${media}"`, { cause });
    });
    if (!hasEnded) {
      updateCurrentCall(store, { localStream });
    }
  }

  function handleJoined(joinedCall: JoinedCall): void {
    const { call } = joinedCall;
    callId = call.id;
    if (hasEnded) {
      sendLeave(false);
      return;
    }
    saveCall(store, call);
    updateCurrentCall(store, {
      call,
      media: call.media,
      ownPeerId: findCallParticipant(call, credentials.userId)?.peerId ?? null,
      // A video call that crosses a voice call joins it.
      ...(call.media === 'voice' && { hasCamera: false, isCameraOn: false }),
    });
    const context = { ...joinedCall, core, store, engine, endCall };
    cleanups.push(...watchJoinedCall(context));
    applyCallSnapshot(context);
  }

  function handleFailure(error: unknown): void {
    if (!hasEnded) {
      endCall('failed');
      store.setState({ current: null });
      throw error;
    }
  }

  async function sendStart(request: CallStart): Promise<void> {
    // Nobody is rung unless the media opens.
    await openMedia(request.media);
    if (!hasEnded) {
      handleJoined(await connection.sendEvent('call:start', request));
    }
  }

  async function sendJoin(id: string, media: CallMedia): Promise<void> {
    callId = id;
    const [joinedCall] = await Promise.all([connection.sendEvent('call:join', { callId, media }), openMedia(media)]);
    handleJoined(joinedCall);
  }

  return {
    engine,
    startCall: (request) => sendStart(request).catch(handleFailure),
    joinCall: (id, media) => sendJoin(id, media).catch(handleFailure),
    endCall,
  };
}

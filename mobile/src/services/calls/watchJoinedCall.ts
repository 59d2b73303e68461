import { CALL_RECONNECT_WINDOW_MS, type CallOutcome, type CallReport, type JoinedCall } from '@tern/protocol';

import type { CallEngine } from '@/adapters/CallEngine';
import type { CancelTimer, Unsubscribe } from '@/adapters/DeviceAdapters';
import {
  findCallParticipant,
  isMediaConnected,
  listRemoteParticipants,
  updateCurrentCall,
  type CallState,
  type CallStore,
} from '@/stores/callStore';

import { runWhile } from './runWhile';
import type { SessionCore } from '../session/SessionCore';

const SPEAKER_POLL_INTERVAL_MS = 500;
const FIRST_REPORT_DELAY_MS = 1000;

export interface JoinedCallContext extends JoinedCall {
  core: SessionCore;
  store: CallStore;
  engine: CallEngine;
  endCall: (reason: CallOutcome) => void;
}

/** Applies the server's latest snapshot: connects to its participants, or ends the call on this device. */
export function applyCallSnapshot({ store, engine, endCall, call: { id }, iceConfiguration }: JoinedCallContext): void {
  const { callsById, current, userId } = store.getState();
  const call = callsById[id];
  const participant = findCallParticipant(call, userId);
  if (!call || !current || participant?.status !== 'joined' || participant.peerId !== current.ownPeerId) {
    endCall(call?.outcome ?? (participant?.status === 'failed' ? 'failed' : 'ended'));
    return;
  }
  updateCurrentCall(store, { call });
  const remotePeerIds = listRemoteParticipants({ ...current, call }, userId).map(({ peerId }) => peerId);
  engine.setTopology({ media: call.media, ownPeerId: participant.peerId, remotePeerIds, iceConfiguration });
}

/** The system stops the camera of a background app, so others are shown the avatar instead of a frozen frame. */
export function isCameraRunning({ current, isForeground }: CallState): boolean {
  return isForeground && current?.isCameraOn === true;
}

function buildReport(callId: string, state: CallState): CallReport {
  const { current, userId } = state;
  return {
    callId,
    isMuted: current?.isMuted === true,
    isCameraOn: isCameraRunning(state),
    isConnected: current !== null && isMediaConnected(current, userId),
  };
}

function watchReports({ core: { connection, scope }, store, call }: JoinedCallContext): Unsubscribe[] {
  function sendReport(): void {
    scope.runInBackground(connection.sendEvent('call:report', buildReport(call.id, store.getState())));
  }

  return [
    connection.onEvent('call:ping', sendReport),
    connection.onConnect(sendReport),
    store.subscribe((state, previousState) => {
      const report = buildReport(call.id, state);
      const previousReport = buildReport(call.id, previousState);
      const hasRecovered = report.isConnected && !previousReport.isConnected;
      if (
        hasRecovered ||
        report.isMuted !== previousReport.isMuted ||
        report.isCameraOn !== previousReport.isCameraOn
      ) {
        sendReport();
      }
    }),
    // Answers a ping that came while the camera was opening, after the first signals have left.
    scope.setTimeout(sendReport, FIRST_REPORT_DELAY_MS),
  ];
}

function pollSpeaker({ core: { scope }, store, engine }: JoinedCallContext): CancelTimer {
  async function updateSpeaker(): Promise<void> {
    // Statistics reject for a peer that hangs up meanwhile, and the next poll replaces this one.
    const speakingPeerId = await engine.findSpeakingPeerId().catch(() => null);
    const { current } = store.getState();
    if (current && speakingPeerId !== current.speakingPeerId) {
      updateCurrentCall(store, { speakingPeerId, lastSpeakerPeerId: speakingPeerId ?? current.lastSpeakerPeerId });
    }
  }

  function schedulePoll(): CancelTimer {
    return scope.setTimeout(() => {
      scope.runInBackground(updateSpeaker());
      cancelPoll = schedulePoll();
    }, SPEAKER_POLL_INTERVAL_MS);
  }

  let cancelPoll = schedulePoll();
  return () => cancelPoll();
}

/** Keeps the engine, the server and the store in step while this device is in the call. */
export function watchJoinedCall(context: JoinedCallContext): Unsubscribe[] {
  const { core, store, engine, endCall, call } = context;
  return [
    store.subscribe((state, previousState) => {
      if (state.callsById[call.id] !== previousState.callsById[call.id]) {
        applyCallSnapshot(context);
      }
    }),
    ...watchReports(context),
    // The network has probably changed, and signals may have been lost.
    core.connection.onConnect(engine.restartIce),
    // The server ends the call too, but cannot say so to a device that stays offline.
    runWhile(
      store,
      ({ isSynced }) => !isSynced,
      () => core.scope.setTimeout(() => endCall('failed'), CALL_RECONNECT_WINDOW_MS),
    ),
    runWhile(
      store,
      ({ isForeground }) => call.isGroup && isForeground,
      () => pollSpeaker(context),
    ),
  ];
}

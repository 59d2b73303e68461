import { ApiError, type Call, type CallMedia, type CallStart } from '@tern/protocol';
import { union } from 'es-toolkit';

import type { CallPermission } from '@/adapters/CallAdapter';
import {
  buildCurrentCall,
  createCallStore,
  selectCallPhase,
  selectIsEndedCallClosing,
  selectOngoingCall,
  updateCurrentCall,
  type CallState,
  type CallStore,
} from '@/stores/callStore';

import { createParticipation, type Participation } from './createParticipation';
import { runWhile } from './runWhile';
import { watchCallAudio, type VoiceAudio } from './watchCallAudio';
import { watchServerCalls } from './watchServerCalls';
import { NetworkError } from '../api/NetworkError';
import type { SessionCore } from '../session/SessionCore';

const ENDED_SCREEN_DURATION_MS = 2000;
const PERMISSIONS_BY_MEDIA: Record<CallMedia, CallPermission[]> = {
  voice: ['microphone'],
  video: ['microphone', 'camera'],
};

export interface Calls {
  store: CallStore;
  /** Resolves once the store has the server's present calls, which offline means after reconnecting. */
  refreshCalls: () => Promise<CallState>;
  /** Without a permission, `startCall` and `joinCall` only set `deniedPermission`. */
  startCall: (request: CallStart) => Promise<void>;
  joinCall: (call: Call, media?: CallMedia) => Promise<void>;
  declineCall: (callId: string) => void;
  hangUp: () => void;
  setMuted: (isMuted: boolean) => void;
  setCameraOn: (isCameraOn: boolean) => void;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  setMinimized: (isMinimized: boolean) => void;
  flipCamera: () => Promise<void>;
  closeEndedCall: () => void;
  clearDeniedPermission: () => void;
}

export function createCalls(core: SessionCore, voice: VoiceAudio): Calls {
  const { adapters, connection, credentials, scope } = core;
  const store = createCallStore(credentials.userId, adapters.appState.isForeground());
  let participation: Participation | undefined;

  function markCallHandled(callId: string): void {
    store.setState(({ handledCallIds }) => ({ handledCallIds: union(handledCallIds, [callId]) }));
  }

  function closeEndedCall(): void {
    store.setState((state) => ({ current: selectOngoingCall(state) ?? null }));
  }

  /** Resolves with undefined if a permission is denied, or if this device is in the conversation's call already. */
  async function prepareCall(
    conversationId: string,
    media: CallMedia,
    call: Call | null,
  ): Promise<Participation | undefined> {
    for (const permission of selectOngoingCall(store.getState()) ? [] : PERMISSIONS_BY_MEDIA[media]) {
      if (!(await adapters.calls.requestPermission(permission))) {
        store.setState({ deniedPermission: permission });
        return undefined;
      }
    }

    const ongoingCall = selectOngoingCall(store.getState());
    if (ongoingCall?.conversationId === conversationId) {
      updateCurrentCall(store, { isMinimized: false });
      return undefined;
    }
    if (ongoingCall) {
      throw new ApiError(
        'already_in_call',
        `This device is in the call of conversationId ${ongoingCall.conversationId}`,
      );
    }
    if (!connection.isOnline()) {
      throw new NetworkError('Cannot enter a call while disconnected');
    }
    store.setState({ current: buildCurrentCall(conversationId, media, call) });
    participation = createParticipation(core, store);
    return participation;
  }

  const refreshCalls = watchServerCalls(core, store);
  watchCallAudio(core, store, voice);
  scope.addCleanup(
    runWhile(store, selectIsEndedCallClosing, () => scope.setTimeout(closeEndedCall, ENDED_SCREEN_DURATION_MS)),
  );
  scope.addCleanup(() => participation?.endCall('ended'));

  return {
    store,
    refreshCalls,
    async startCall(request) {
      await (await prepareCall(request.conversationId, request.media, null))?.startCall(request);
    },
    async joinCall(call, requestedMedia = call.media) {
      const media = call.media === 'video' ? requestedMedia : 'voice';
      const newParticipation = await prepareCall(call.conversationId, media, call);
      if (newParticipation) {
        markCallHandled(call.id);
        await newParticipation.joinCall(call.id, media);
      }
    },
    declineCall(callId) {
      markCallHandled(callId);
      // From the joined device, the same event would hang up.
      if (selectOngoingCall(store.getState())?.call?.id !== callId) {
        scope.runInBackground(connection.sendEvent('call:leave', { callId, hasFailed: false }));
      }
    },
    hangUp: () => participation?.endCall(selectCallPhase(store.getState()) === 'outgoing' ? 'cancelled' : 'ended'),
    setMuted: (isMuted) => updateCurrentCall(store, { isMuted }),
    setCameraOn: (isCameraOn) => updateCurrentCall(store, { isCameraOn }),
    setSpeakerOn(isSpeakerOn) {
      const forcedRoute = isSpeakerOn ? 'speaker' : 'earpiece';
      adapters.calls.setAudioRoute(
        isSpeakerOn === store.getState().current?.isSpeakerDefault ? 'default' : forcedRoute,
      );
      updateCurrentCall(store, { isSpeakerOn });
    },
    setMinimized: (isMinimized) => updateCurrentCall(store, { isMinimized }),
    async flipCamera() {
      const cameraFacing = store.getState().current?.cameraFacing === 'user' ? 'environment' : 'user';
      await participation?.engine.setCameraFacing(cameraFacing);
      updateCurrentCall(store, { cameraFacing });
    },
    closeEndedCall,
    clearDeniedPermission: () => store.setState({ deniedPermission: null }),
  };
}

import type { Account } from '@tern/protocol';

import {
  selectCallPhase,
  selectIncomingCall,
  selectIsInCall,
  selectOngoingCall,
  type CallState,
  type CallStore,
} from '@/stores/callStore';

import { runWhile } from './runWhile';
import { ACCOUNT_QUERY_KEY } from '../queries/queryKeys';
import type { SessionCore } from '../session/SessionCore';

/** Voice messages, which must not hold the audio session during a call. */
export interface VoiceAudio {
  suspendAudio: () => Promise<void>;
  resumeAudio: () => void;
}

/** Drives the ringtone, the ringback tone, the audio session and the display from the call state. */
export function watchCallAudio(
  { adapters, queryClient, scope }: SessionCore,
  store: CallStore,
  voice: VoiceAudio,
): void {
  const { calls } = adapters;
  let voiceSuspension = Promise.resolve();

  function suspendVoice(): () => void {
    voiceSuspension = voice.suspendAudio().catch(adapters.reportError);
    return voice.resumeAudio;
  }

  function startAfterVoice(startAudio: () => () => void): () => void {
    let isStopped = false;
    let stopAudio: (() => void) | undefined;
    scope.runInBackground(
      voiceSuspension.then(() => {
        stopAudio = isStopped ? undefined : startAudio();
      }),
    );
    return () => {
      isStopped = true;
      stopAudio?.();
    };
  }

  function shouldRing(state: CallState): boolean {
    const account = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY);
    const isAudible = state.isForeground || (account?.showsNotifications && account.playsNotificationSound);
    return Boolean(isAudible && selectIncomingCall(state));
  }

  function startAudioSession(): () => void {
    return calls.startAudioSession(store.getState().current?.isSpeakerDefault ? 'video' : 'voice');
  }

  const effects: [condition: (state: CallState) => boolean, startEffect: () => () => void][] = [
    [selectIsInCall, suspendVoice],
    [shouldRing, () => startAfterVoice(calls.startRingtone)],
    [(state) => selectOngoingCall(state) !== undefined, () => startAfterVoice(startAudioSession)],
    [
      (state) => selectCallPhase(state) === 'outgoing' && !!state.current?.call,
      () => startAfterVoice(calls.startRingback),
    ],
    [(state) => selectOngoingCall(state)?.media === 'video', calls.startKeepAwake],
  ];
  for (const [condition, startEffect] of effects) {
    scope.addCleanup(runWhile(store, condition, startEffect));
  }
}

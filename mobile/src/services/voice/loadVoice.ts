import { loadVoiceStore, type VoiceStore } from '@/stores/voiceStore';

import { createVoiceDrafts, type VoiceDrafts } from './createVoiceDrafts';
import { createVoicePlayer, type VoicePlayer } from './createVoicePlayer';
import { createVoiceRecorder, type VoiceRecorder } from './createVoiceRecorder';
import type { Outbox } from '../outbox/createOutbox';
import type { SessionCore } from '../session/SessionCore';
import type { Transfers } from '../transfers/loadTransfers';

export interface VoiceContext extends SessionCore {
  store: VoiceStore;
  outbox: Outbox;
  transfers: Transfers;
}

export interface Voice extends VoiceRecorder, VoicePlayer, VoiceDrafts {
  store: VoiceStore;
  /** Stops the playback, and saves a recording in progress as a draft. */
  interruptAudio: () => Promise<void>;
  /** Interrupts, and refuses to play or record until `resumeAudio`. Resolves when the microphone is free. */
  suspendAudio: () => Promise<void>;
  resumeAudio: () => void;
}

export async function loadVoice(core: SessionCore, outbox: Outbox, transfers: Transfers): Promise<Voice> {
  const { adapters, database, scope } = core;
  const store = await loadVoiceStore(database);
  const context: VoiceContext = { ...core, store, outbox, transfers };
  const drafts = createVoiceDrafts(context);
  const recorder = createVoiceRecorder(context, drafts);
  const player = createVoicePlayer(context);

  async function interruptAudio(): Promise<void> {
    player.stopPlayback();
    await recorder.saveRecording().catch(adapters.reportError);
  }

  scope.addCleanup(() => scope.runInBackground(interruptAudio()));
  scope.addCleanup(
    adapters.appState.subscribe((isForeground) => {
      if (!isForeground) {
        player.pausePlayback();
        scope.runInBackground(recorder.saveRecording());
      }
    }),
  );

  return {
    ...drafts,
    ...recorder,
    ...player,
    store,
    startRecording(conversationId) {
      player.stopPlayback();
      return recorder.startRecording(conversationId);
    },
    interruptAudio,
    suspendAudio() {
      store.setState({ isSuspended: true });
      return interruptAudio();
    },
    resumeAudio: () => store.setState({ isSuspended: false }),
  };
}

import { VOICE_MAX_DURATION_MS, VOICE_MIN_DURATION_MS, type Attachment, type ContentDetails } from '@tern/protocol';
import { noop } from 'es-toolkit';
import PQueue from 'p-queue';

import type { AudioRecording } from '@/adapters/Audio';
import type { CancelTimer } from '@/adapters/DeviceAdapters';

import type { VoiceDrafts } from './createVoiceDrafts';
import type { VoiceContext } from './loadVoice';
import { assertAudioAvailable, VoiceError } from './VoiceError';
import { buildWaveform, convertDecibelsToLevel } from './waveform';

const SAMPLE_INTERVAL_MS = 100;

/** Each function runs after the previous one has finished, and those that end a recording do nothing without one. */
export interface VoiceRecorder {
  startRecording: (conversationId: string) => Promise<void>;
  /** `getDetails` is called only if there is something to send. Rejects with the reason `tooShort` under a second. */
  sendRecording: (getDetails?: () => ContentDetails | undefined) => Promise<void>;
  /** Keeps the recording as its conversation's draft. This also happens at the maximum duration. */
  saveRecording: () => Promise<void>;
  discardRecording: () => Promise<void>;
}

interface ActiveRecording {
  conversationId: string;
  source: AudioRecording;
  startedAt: number;
  levels: number[];
}

function throwCannotRecord(cause: unknown): never {
  throw new VoiceError('cannotRecord', cause);
}

export function createVoiceRecorder(context: VoiceContext, drafts: VoiceDrafts): VoiceRecorder {
  const { adapters, outbox, scope, store, transfers } = context;
  const { audio, clock } = adapters;
  const operations = new PQueue({ concurrency: 1 });
  let activeRecording: ActiveRecording | undefined;
  let cancelSampling: CancelTimer = noop;

  function getElapsedMs({ startedAt }: ActiveRecording): number {
    return Math.min(clock.now() - startedAt, VOICE_MAX_DURATION_MS);
  }

  function sampleLevel(recording: ActiveRecording): void {
    const { conversationId, source, levels } = recording;
    const elapsedMs = getElapsedMs(recording);
    levels.push(convertDecibelsToLevel(source.getDecibels()));
    store.setState({ recording: { conversationId, elapsedMs, levels: [...levels] } });
    if (elapsedMs < VOICE_MAX_DURATION_MS) {
      cancelSampling = scope.setTimeout(() => sampleLevel(recording), SAMPLE_INTERVAL_MS);
    } else {
      scope.runInBackground(saveRecording().then(adapters.playHaptic));
    }
  }

  async function startRecording(conversationId: string): Promise<void> {
    if (activeRecording || store.getState().drafts[conversationId]) {
      return;
    }
    assertAudioAvailable(store);
    if (!(await audio.requestMicrophonePermission().catch(throwCannotRecord))) {
      throw new VoiceError('microphoneDenied');
    }
    // iOS plays no haptics while it records.
    adapters.playHaptic();
    const source = await audio.startRecording().catch(throwCannotRecord);
    activeRecording = { conversationId, source, startedAt: clock.now(), levels: [] };
    sampleLevel(activeRecording);
  }

  function endRecording(handleRecording: (recording: ActiveRecording) => Promise<void>): Promise<void> {
    return operations.add(async () => {
      const recording = activeRecording;
      if (recording) {
        activeRecording = undefined;
        cancelSampling();
        await handleRecording(recording).finally(() => store.setState({ recording: null }));
      }
    });
  }

  /** Discards a recording that is too short, and returns undefined. */
  async function importRecording(recording: ActiveRecording): Promise<Attachment | undefined> {
    const durationMs = getElapsedMs(recording);
    if (durationMs < VOICE_MIN_DURATION_MS) {
      await recording.source.discard();
      return undefined;
    }
    const file = await recording.source.finish().catch(throwCannotRecord);
    return transfers.importFile({ ...file, durationMs, waveform: buildWaveform(recording.levels) }, 'voice');
  }

  function saveRecording(): Promise<void> {
    return endRecording(async (recording) => {
      const attachment = await importRecording(recording);
      if (attachment) {
        await drafts.saveDraft(recording.conversationId, attachment);
      }
    });
  }

  return {
    startRecording: (conversationId) => operations.add(() => startRecording(conversationId)),
    sendRecording: (getDetails) =>
      endRecording(async (recording) => {
        const attachment = await importRecording(recording);
        if (!attachment) {
          throw new VoiceError('tooShort');
        }
        try {
          await outbox.sendImportedFile(recording.conversationId, attachment, { details: getDetails?.() });
        } catch (error) {
          await drafts.saveDraft(recording.conversationId, attachment);
          throw error;
        }
      }),
    saveRecording,
    discardRecording: () => endRecording(({ source }) => source.discard()),
  };
}

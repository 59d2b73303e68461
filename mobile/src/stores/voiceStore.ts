import type { Attachment } from '@tern/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDatabase } from '@/database/openLocalDatabase';
import { playedVoiceMessagesTable, voiceDraftsTable } from '@/database/voice';

/** Something playable. `id` is the message's id, or the attachment's for a draft. */
export interface VoiceTrack {
  id: string;
  attachment: Attachment;
}

export interface Playback {
  track: VoiceTrack;
  status: 'loading' | 'playing' | 'paused';
  positionMs: number;
}

export interface RecordingProgress {
  conversationId: string;
  elapsedMs: number;
  /** One input level a sample, from 0 to WAVEFORM_MAX_LEVEL. */
  levels: number[];
}

export interface VoiceState {
  recording: RecordingProgress | null;
  playback: Playback | null;
  playbackRate: number;
  /** By conversation id. */
  drafts: Record<string, Attachment>;
  playedTrackIds: Record<string, true>;
  /** True while a call has the audio session. */
  isSuspended: boolean;
}

export type VoiceStore = StoreApi<VoiceState>;

export async function loadVoiceStore(database: LocalDatabase): Promise<VoiceStore> {
  const state: VoiceState = {
    recording: null,
    playback: null,
    playbackRate: 1,
    drafts: await database.read(voiceDraftsTable.selectAll),
    playedTrackIds: await database.read(playedVoiceMessagesTable.selectAll),
    isSuspended: false,
  };
  return createStore(() => state);
}

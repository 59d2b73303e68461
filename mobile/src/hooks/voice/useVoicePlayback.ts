import { clamp } from 'es-toolkit';

import { useSession } from '@/context/SessionContext';
import { useTransfer } from '@/hooks/files/useTransfer';
import type { Transfer } from '@/stores/fileStore';
import type { VoiceTrack } from '@/stores/voiceStore';

import { useShowVoiceError } from './useShowVoiceError';
import { useVoiceState } from './useVoiceState';

export interface VoicePlayback {
  isPlaying: boolean;
  isPlayed: boolean;
  durationMs: number;
  /** Undefined, like `rate`, unless this is the current track. */
  positionMs?: number;
  rate?: number;
  /** An upload or download that has not failed. */
  activeTransfer?: Transfer;
  togglePlayback: () => void;
  playFrom: (positionMs: number) => void;
  cyclePlaybackRate: () => void;
  cancelTransfer: () => void;
}

export function useVoicePlayback(track: VoiceTrack): VoicePlayback {
  const { transfers, voice } = useSession();
  const showVoiceError = useShowVoiceError();
  const playback = useVoiceState((state) => (state.playback?.track.id === track.id ? state.playback : undefined));
  const rate = useVoiceState((state) => (state.playback?.track.id === track.id ? state.playbackRate : undefined));
  const isPlayed = useVoiceState((state) => track.id in state.playedTrackIds);
  const transfer = useTransfer(track.attachment.id);
  const { durationMs = 0 } = track.attachment;
  const isPlaying = playback?.status === 'playing';

  function playTrack(positionMs?: number): void {
    voice.playTrack(track, positionMs).catch(showVoiceError);
  }

  return {
    isPlaying,
    isPlayed,
    durationMs,
    positionMs: playback?.positionMs,
    rate,
    activeTransfer: transfer?.status === 'failed' ? undefined : transfer,
    togglePlayback: () => (isPlaying ? voice.pausePlayback() : playTrack()),
    playFrom: (positionMs) => playTrack(clamp(positionMs, 0, durationMs)),
    cyclePlaybackRate: voice.cyclePlaybackRate,
    cancelTransfer: () => transfers.cancelTransfer(track.attachment.id),
  };
}

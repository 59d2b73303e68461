import { getAttachmentPath } from '@tern/protocol';

import type { AudioPlayer } from '@/adapters/Audio';
import { playedVoiceMessagesTable } from '@/database/voice';
import type { Playback, VoiceTrack } from '@/stores/voiceStore';

import type { VoiceContext } from './loadVoice';
import { assertAudioAvailable, VoiceError } from './VoiceError';

const PLAYBACK_RATES = [1, 1.5, 2];

/** Plays one track at a time. */
export interface VoicePlayer {
  /**
   * Downloads the track if needed, and plays it from `positionMs` or from where it was paused. It rejects with a
   * VoiceError also if the playback fails later, so for a new track it resolves only when that ends or is stopped.
   */
  playTrack: (track: VoiceTrack, positionMs?: number) => Promise<void>;
  pausePlayback: () => void;
  stopPlayback: () => void;
  cyclePlaybackRate: () => void;
}

/** One track from its download until its end. */
interface PlaybackRun {
  player?: AudioPlayer;
  resolve: () => void;
}

export function createVoicePlayer({ adapters, database, scope, store, transfers }: VoiceContext): VoicePlayer {
  let currentRun: PlaybackRun | undefined;

  function updatePlayback(change: Partial<Playback>): void {
    store.setState(({ playback }) => ({ playback: playback && { ...playback, ...change } }));
  }

  function stopPlayback(): void {
    currentRun?.player?.release();
    currentRun?.resolve();
    currentRun = undefined;
    store.setState({ playback: null });
  }

  function markPlayed({ id }: VoiceTrack): void {
    store.setState(({ playedTrackIds }) => ({ playedTrackIds: { ...playedTrackIds, [id]: true } }));
    scope.runInBackground(
      database.write((connection) => playedVoiceMessagesTable.saveValues(connection, { [id]: true })),
    );
  }

  async function resumePlayer(player: AudioPlayer, positionMs?: number): Promise<void> {
    if (positionMs !== undefined) {
      updatePlayback({ positionMs });
      await player.seekTo(positionMs);
    }
    if (currentRun?.player === player) {
      player.setRate(store.getState().playbackRate);
      player.play();
      updatePlayback({ status: 'playing' });
    }
  }

  async function loadTrack(
    run: PlaybackRun,
    { track, positionMs }: Playback,
    onError: (error: Error) => void,
  ): Promise<void> {
    const { uri } = await transfers.downloadAttachment(track.attachment);
    if (currentRun !== run) {
      return;
    }
    const player = await adapters.audio.createPlayer(uri, {
      onProgress: ({ isPlaying, ...position }) =>
        updatePlayback({ ...position, status: isPlaying ? 'playing' : 'paused' }),
      onEnd: stopPlayback,
      onError: () => onError(new VoiceError('cannotPlay')),
    });
    if (currentRun !== run) {
      player.release();
      return;
    }
    run.player = player;
    markPlayed(track);
    await resumePlayer(player, positionMs || undefined);
  }

  function startRun(track: VoiceTrack, positionMs = 0): Promise<void> {
    stopPlayback();
    return new Promise((resolve, reject) => {
      const run: PlaybackRun = { resolve };
      function failRun(error: Error): void {
        reject(error);
        if (currentRun === run) {
          stopPlayback();
        }
      }
      const playback: Playback = { track, positionMs, status: 'loading' };
      currentRun = run;
      store.setState({ playback });
      loadTrack(run, playback, failRun).catch(failRun);
    });
  }

  // A recall, or clearing the cache, deletes the file.
  scope.addCleanup(
    transfers.store.subscribe(({ files }) => {
      const { playback } = store.getState();
      if (playback && currentRun?.player && !files[getAttachmentPath(playback.track.attachment.id)]) {
        stopPlayback();
      }
    }),
  );

  return {
    async playTrack(track, positionMs) {
      assertAudioAvailable(store);
      const player = store.getState().playback?.track.id === track.id ? currentRun?.player : undefined;
      await (player ? resumePlayer(player, positionMs) : startRun(track, positionMs));
    },
    pausePlayback() {
      if (currentRun?.player) {
        currentRun.player.pause();
        updatePlayback({ status: 'paused' });
      } else {
        stopPlayback();
      }
    },
    stopPlayback,
    cyclePlaybackRate() {
      const playbackRate = PLAYBACK_RATES.find((rate) => rate > store.getState().playbackRate) ?? 1;
      store.setState({ playbackRate });
      if (store.getState().playback?.status === 'playing') {
        currentRun?.player?.setRate(playbackRate);
      }
    },
  };
}

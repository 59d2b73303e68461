import { WAVEFORM_BAR_COUNT, WAVEFORM_MAX_LEVEL } from '@tern/protocol';
import { clamp, mean, range } from 'es-toolkit';

// Anything quieter is the noise of a room.
const SILENCE_DECIBELS = -50;

export function convertDecibelsToLevel(decibels: number): number {
  return Math.round(clamp(1 - decibels / SILENCE_DECIBELS, 0, 1) * WAVEFORM_MAX_LEVEL);
}

/** Resamples at least one level to WAVEFORM_BAR_COUNT bars, scaled so that the loudest has the full height. */
export function buildWaveform(levels: number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  const bars = range(WAVEFORM_BAR_COUNT).map((index) =>
    mean(levels.slice(Math.floor(index * levelsPerBar), Math.ceil((index + 1) * levelsPerBar))),
  );
  const scale = WAVEFORM_MAX_LEVEL / Math.max(1, ...bars);
  return bars.map((bar) => Math.round(bar * scale));
}

import { MAX_WAVEFORM_LEVEL, WAVEFORM_LENGTH } from '@atrium/domain/attachments/attachment';

const SILENCE_DECIBELS = -60;

export function toWaveformLevel(decibels: number): number {
  const fraction = 1 - decibels / SILENCE_DECIBELS;
  return Math.round(Math.min(Math.max(fraction, 0), 1) * MAX_WAVEFORM_LEVEL);
}

/** Resamples `levels` to `WAVEFORM_LENGTH` bars, each the peak of its interval. */
export function buildWaveform(levels: readonly number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_LENGTH;

  return Array.from({ length: WAVEFORM_LENGTH }, (_value, index) =>
    Math.max(0, ...levels.slice(Math.floor(index * levelsPerBar), Math.ceil((index + 1) * levelsPerBar))),
  );
}

import { WAVEFORM_LENGTH } from "@moonthread/core/base";

/** Quieter than this is drawn as silence. Recorders report down to -160 dB. */
const SILENCE_DB = -55;
/** Limits the amplification, so that background noise does not look like speech. */
const MIN_PEAK_LEVEL = 0.2;

/** Returns a level from 0 to 1. */
export function convertDecibelsToLevel(decibels: number | undefined = SILENCE_DB): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB)) ** 2;
}

/** Returns `count` levels, each the peak of its share of `levels`. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / count));
    return Math.max(0, ...levels.slice(start, end));
  });
}

/** Returns a recording's `MediaRef.waveform`, scaled so that its loudest moment is 1. */
export function createWaveform(levels: readonly number[]): number[] {
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...levels);
  return resampleLevels(levels, WAVEFORM_LENGTH).map((level) => Math.round((100 * level) / peakLevel) / 100);
}

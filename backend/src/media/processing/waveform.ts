import { WAVEFORM_LENGTH } from "@moonthread/core/base";

/** Reduces audio samples to `WAVEFORM_LENGTH` RMS levels, scaled so that the loudest is 1. */
export function computeWaveform(samples: Float32Array): number[] {
  const levels = Array.from({ length: WAVEFORM_LENGTH }, (_, index) => {
    const start = Math.floor((index * samples.length) / WAVEFORM_LENGTH);
    const bar = samples.subarray(start, Math.ceil(((index + 1) * samples.length) / WAVEFORM_LENGTH));
    return Math.sqrt(bar.reduce((total, sample) => total + sample ** 2, 0) / bar.length);
  });
  const maxLevel = Math.max(...levels);
  return levels.map((level) => (maxLevel > 0 ? Math.round((100 * level) / maxLevel) / 100 : 0));
}

const BAR_COUNT = 64;

/** Reduces evenly spaced amplitudes to `BAR_COUNT` RMS levels, scaled so that the loudest is 1. */
export function computeWaveform(amplitudes: Float32Array): number[] {
  const levels = Array.from({ length: BAR_COUNT }, (_, index) => {
    const start = Math.floor((index * amplitudes.length) / BAR_COUNT);
    const bar = amplitudes.subarray(start, Math.ceil(((index + 1) * amplitudes.length) / BAR_COUNT));
    return Math.sqrt(bar.reduce((total, amplitude) => total + amplitude ** 2, 0) / bar.length);
  });
  const maxLevel = Math.max(...levels);
  return levels.map((level) => (maxLevel > 0 ? Math.round((100 * level) / maxLevel) / 100 : 0));
}

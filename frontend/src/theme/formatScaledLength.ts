const DEFAULT_ROOT_FONT_SIZE = 16;

/** A CSS length that follows the browser's text-size setting, which px ignores, up to `maxScale` times `length`. */
export function formatScaledLength(length: number, maxScale: number): string {
  return `min(${length / DEFAULT_ROOT_FONT_SIZE}rem, ${length * maxScale}px)`;
}

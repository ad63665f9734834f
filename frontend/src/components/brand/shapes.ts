/** In a 100 by 100 box. */
export const CRESCENT_PATH = "M56.5 2.4A48 48 0 1 0 95.6 65A41 41 0 0 1 56.5 2.4Z";

/** Centred on the origin, with radius 10. */
export const SPARKLE_PATH = "M0 -10Q1.6 -1.6 10 0Q1.6 1.6 0 10Q-1.6 1.6 -10 0Q-1.6 -1.6 0 -10Z";

/** A thread that crosses a 120 by 48 box and ties a heart at its centre. */
export const KNOT_PATH =
  "M0 26C16 42 42 44 60 33C70 27 76 19 72 13C69 8 61 9 60 17C59 9 51 8 48 13C44 19 50 27 60 33C78 44 104 42 120 26";
export const KNOT_PATH_LENGTH = 224;

/** The mark, in a 390 by 240 box: the crescent's placement, the thread through it, and stars as [x, y, scale]. */
export const MARK = {
  width: 390,
  height: 240,
  crescentTransform: "translate(120 32) scale(1.56)",
  threadPath:
    "M-130 176C-70 166 -30 188 20 208C95 238 140 186 190 150C226 124 278 116 282 146C286 178 216 192 202 168C188 142 246 122 296 140C340 156 366 166 410 142C450 120 490 124 520 136",
  stars: [
    [86, 62, 1],
    [256, 78, 1.3],
    [304, 42, 0.65],
    [58, 142, 0.5],
    [326, 212, 0.65],
  ],
} as const;

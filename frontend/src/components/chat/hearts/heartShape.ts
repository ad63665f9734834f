/** Centred on the origin, with a radius of about 10, like `SPARKLE_PATH`. */
export const HEART_PATH =
  "M0 9C-3 6.5 -10 2 -10 -3.4C-10 -9.6 -2.4 -10.8 0 -5.2C2.4 -10.8 10 -9.6 10 -3.4C10 2 3 6.5 0 9Z";

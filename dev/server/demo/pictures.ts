import { join } from "node:path";

import { drawLandscape, SCENES, type Scene } from "@moonthread/backend/test/support/landscapes";
import sharp from "sharp";

/** The names of the files in `illustrations/`. */
type Illustration =
  | "balloons"
  | "bench"
  | "branch"
  | "cake"
  | "clementine"
  | "dumplings"
  | "lanterns"
  | "lighthouse"
  | "skyline"
  | "tea"
  | "tent"
  | "umbrella";

export type Picture = Illustration | Scene;

/** Draws a demo photo as a JPEG. `seed` varies a landscape; an illustration is always the same. */
export function drawPicture(picture: Picture, seed: number): Promise<Buffer> {
  const scene = SCENES.find((name) => name === picture);
  if (scene) return drawLandscape(scene, seed, 1200, 900);
  const path = join(import.meta.dirname, "illustrations", `${picture}.svg`);
  return sharp(path).jpeg({ quality: 90 }).toBuffer();
}

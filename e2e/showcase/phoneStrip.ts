import sharp from "sharp";

const CORNER_RADIUS_PX = 80;
const SAFE_AREA_PX = 32;
const GAP_PX = 40;
const OUTPUT_WIDTH_PX = 2800;

async function framePhone(screenshot: Buffer) {
  const screen = await sharp(screenshot)
    .extend({ top: SAFE_AREA_PX, bottom: SAFE_AREA_PX, extendWith: "copy" })
    .toBuffer();
  const { width, height } = await sharp(screen).metadata();
  const createShape = (attributes: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS_PX}" ${attributes}/></svg>`,
    );
  return sharp(screen)
    .composite([
      { input: createShape('fill="none" stroke="#96868D" stroke-opacity="0.5" stroke-width="5"') },
      { input: createShape(""), blend: "dest-in" },
    ])
    .toBuffer();
}

/** Writes equally sized `screenshots` side by side on a transparent background, as WebP. */
export async function writePhoneStrip(screenshots: Buffer[], outputPath: string) {
  const phones = await Promise.all(screenshots.map(framePhone));
  const strip = await sharp(phones, { join: { across: phones.length, shim: GAP_PX, background: "transparent" } })
    .png()
    .toBuffer();
  return sharp(strip).resize(OUTPUT_WIDTH_PX).webp({ quality: 90, smartSubsample: true }).toFile(outputPath);
}

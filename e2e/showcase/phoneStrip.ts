import sharp from "sharp";

const CORNER_RADIUS_PX = 64;
const GAP_PX = 40;
const OUTPUT_WIDTH_PX = 2800;

async function roundCorners(screenshot: Buffer) {
  const { width, height } = await sharp(screenshot).metadata();
  const createShape = (attributes: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS_PX}" ${attributes}/></svg>`,
    );
  return sharp(screenshot)
    .composite([
      { input: createShape('fill="none" stroke="#96868D" stroke-opacity="0.5" stroke-width="5"') },
      { input: createShape(""), blend: "dest-in" },
    ])
    .toBuffer();
}

/** Writes equally sized `screenshots` side by side on a transparent background, as WebP. */
export async function writePhoneStrip(screenshots: Buffer[], outputPath: string) {
  const phones = await Promise.all(screenshots.map(roundCorners));
  const strip = await sharp(phones, { join: { across: phones.length, shim: GAP_PX, background: "transparent" } })
    .png()
    .toBuffer();
  return sharp(strip).resize(OUTPUT_WIDTH_PX).webp({ quality: 90, smartSubsample: true }).toFile(outputPath);
}

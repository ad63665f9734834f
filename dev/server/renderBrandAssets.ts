// Regenerates the icon, splash and notification images from the mark: `npm run assets --workspace dev`.
import { fileURLToPath } from "node:url";

import sharp from "sharp";

import { CRESCENT_PATH, MARK, SPARKLE_PATH } from "../../frontend/src/components/brand/shapes";
import { darkColors } from "../../frontend/src/theme/tokens";

interface AssetOptions {
  sizePx: number;
  /** The side of the square, in the mark's units, centred on the crescent. */
  viewSize: number;
  hasGround?: boolean;
  /** Draws everything in one colour, as Android requires of a notification icon. */
  monochrome?: string;
}

const CRESCENT_CENTER = { x: 198, y: 112 };

async function renderAsset(
  relativePath: string,
  { sizePx, viewSize, hasGround, monochrome }: AssetOptions,
): Promise<void> {
  const [left, top] = [CRESCENT_CENTER.x - viewSize / 2, CRESCENT_CENTER.y - viewSize / 2];
  const threadColor = monochrome ?? darkColors.thread;
  const threadEndOpacity = hasGround ? 1 : 0;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${left} ${top} ${viewSize} ${viewSize}">
    <linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="${darkColors.ground[0]}"/><stop offset="1" stop-color="${darkColors.ground[2]}"/>
    </linearGradient>
    <linearGradient id="thread" gradientUnits="userSpaceOnUse" x1="${left}" x2="${left + viewSize}">
      <stop stop-color="${threadColor}" stop-opacity="${threadEndOpacity}"/><stop offset="0.15" stop-color="${threadColor}"/>
      <stop offset="0.85" stop-color="${threadColor}"/><stop offset="1" stop-color="${threadColor}" stop-opacity="${threadEndOpacity}"/>
    </linearGradient>
    <rect x="${left}" y="${top}" width="${viewSize}" height="${viewSize}" fill="${hasGround ? "url(#ground)" : "none"}"/>
    <g fill="${monochrome ?? darkColors.moon}">
      <path d="${CRESCENT_PATH}" transform="${MARK.crescentTransform}"/>
      <path d="${SPARKLE_PATH}" transform="translate(252 72) scale(1.7)"/>
    </g>
    <path d="${MARK.threadPath}" fill="none" stroke="url(#thread)" stroke-width="6" stroke-linecap="round"/>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon with an alpha channel.
  if (hasGround) image.removeAlpha();
  await image.png().toFile(fileURLToPath(new URL(`../../frontend/${relativePath}`, import.meta.url)));
}

await renderAsset("assets/icon.png", { sizePx: 1024, viewSize: 250, hasGround: true });
await renderAsset("public/icon.png", { sizePx: 192, viewSize: 230, hasGround: true });
await renderAsset("assets/mark.png", { sizePx: 1024, viewSize: 360 });
await renderAsset("assets/notification-icon.png", { sizePx: 96, viewSize: 190, monochrome: "#FFFFFF" });

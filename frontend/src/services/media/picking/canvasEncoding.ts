import type { EncodedImage } from "./PickedAsset";
import { JPEG_QUALITY, type ResizePlan } from "./resizePlan";

/** Draws `source` according to the plan, and encodes it without metadata. Browsers only. */
export async function encodeWithCanvas(
  source: CanvasImageSource,
  { crop, outputSize }: ResizePlan,
  outputType: string,
): Promise<EncodedImage> {
  const { width, height } = outputSize;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) throw new Error(`no 2d context for a ${width}x${height} canvas`);
  context.imageSmoothingQuality = "high";
  context.drawImage(source, crop.originX, crop.originY, crop.width, crop.height, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: outputType, quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), width, height };
}

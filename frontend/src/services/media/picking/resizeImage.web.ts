import type { MediaPurpose } from "../LocalFile";
import { encodeWithCanvas } from "./canvasEncoding";
import type { EncodedImage } from "./PickedAsset";
import { planResize } from "./resizePlan";

/** expo-image-manipulator is not used here: in a browser it resamples pixel by pixel on the main thread. */
export async function resizeImage(uri: string, purpose: MediaPurpose, outputType: string): Promise<EncodedImage> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    return await encodeWithCanvas(bitmap, planResize(bitmap, purpose), outputType);
  } finally {
    bitmap.close();
  }
}

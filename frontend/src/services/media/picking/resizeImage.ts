import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";

import type { MediaPurpose } from "../LocalFile";
import type { EncodedImage } from "./PickedAsset";
import { JPEG_QUALITY, planResize } from "./resizePlan";

/** Writes the context's image to a temporary file, without metadata. */
export async function encodeImage(context: ImageManipulatorContext, outputType: string): Promise<EncodedImage> {
  const image = await context.renderAsync();
  try {
    const format = outputType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
    return await image.saveAsync({ format, compress: JPEG_QUALITY });
  } finally {
    image.release();
    context.release();
  }
}

export async function resizeImage(uri: string, purpose: MediaPurpose, outputType: string): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the EXIF orientation applied; the picker's may not.
  const original = await context.renderAsync();
  try {
    const { crop, outputSize } = planResize(original, purpose);
    return await encodeImage(context.crop(crop).resize(outputSize), outputType);
  } finally {
    original.release();
  }
}

import { launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";

import { createCacheFile } from "./cacheFiles";

export function createImageAsset({
  width = 4032,
  height = 3024,
  ...fields
}: Partial<ImagePickerAsset> = {}): ImagePickerAsset {
  const uri = createCacheFile("jpg", JSON.stringify({ width, height }));
  return { uri, type: "image", mimeType: "image/jpeg", fileName: "photo.jpg", width, height, ...fields };
}

/** The picker reports the stored size, 640x360; the fake player's frames are rotated to 360x640. */
export function createVideoAsset(fields: Partial<ImagePickerAsset> = {}): ImagePickerAsset {
  const uri = createCacheFile("mp4");
  return {
    uri,
    type: "video",
    mimeType: "video/mp4",
    fileName: "clip.mp4",
    width: 640,
    height: 360,
    duration: 3000,
    ...fields,
  };
}

/** Sets what the user chooses the next time that the library opens. */
export function selectAssets(assets: ImagePickerAsset[]) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
}

import { File } from "expo-file-system";

import { createCacheFile } from "./cacheFiles";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

/** A fake image file holds its size as JSON; any other content fails to decode. */
function manipulate(source: string | { width: number; height: number }) {
  let size = typeof source === "string" ? undefined : source;
  function setSize({ width, height }) {
    size = { width, height };
    return context;
  }
  const context = {
    crop: setSize,
    resize: setSize,
    release: () => undefined,
    async renderAsync() {
      const imageSize = size ?? JSON.parse(await new File(source as string).text());
      return {
        ...imageSize,
        release: () => undefined,
        saveAsync: async ({ format }) => ({ ...imageSize, uri: createCacheFile(format, JSON.stringify(imageSize)) }),
      };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };

import { convertBrowserFile } from "./browserFiles";
import type { PickedAsset, PickRequest } from "./PickedAsset";

const ACCEPTED_TYPES = { image: "image/*,.heic,.heif", video: "video/mp4,video/quicktime,video/webm" };

/** expo-image-picker is not used here: in a browser it rejects a whole selection for one unsupported file. */
export async function openSystemPicker(_userId: string, request: PickRequest): Promise<PickedAsset[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.hidden = true;
  input.accept = request.kinds.map((kind) => ACCEPTED_TYPES[kind]).join(",");
  input.multiple = request.maxCount > 1;
  if (request.source === "camera") input.capture = "environment";

  // Safari sends no events for an input outside the document.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  input.remove();
  return Promise.all(Array.from(input.files ?? [], convertBrowserFile));
}

/** A browser keeps the page alive while its file chooser is open, so no result is ever pending. */
export async function takePendingAssets(): Promise<PickedAsset[]> {
  return [];
}

import type { LocalFile, MediaPurpose } from "../LocalFile";
import { createLocalFileName, getExtension } from "../localFileNames";
import { storeLocalFile } from "../localFileStore";
import { inspectVideo } from "./inspectVideo";
import { checkFileSize, checkVideoDuration, FileRefusal } from "./limits";
import type { PickedAsset, VisualKind } from "./PickedAsset";
import { resizeImage } from "./resizeImage";

/** Resizing would keep only the first frame of an animation. */
const ANIMATED_TYPES = ["image/gif", "image/webp"];
/** Not every device decodes these; the server does. */
const SERVER_DECODED_TYPES = ["image/heic", "image/heif", "image/avif"];

type StoredContent = Omit<LocalFile, "kind" | "purpose">;

async function storeContent(userId: string, uri: string, contentType: string): Promise<StoredContent> {
  const name = createLocalFileName(getExtension(contentType));
  return { name, sizeBytes: await storeLocalFile(userId, name, uri) };
}

async function convertImage(asset: PickedAsset, purpose: MediaPurpose): Promise<PickedAsset> {
  const keepsAnimation = purpose !== "avatar" && ANIMATED_TYPES.includes(asset.contentType);
  if (purpose === "album" || keepsAnimation) return asset;
  // PNG keeps transparency and sharp text.
  const contentType = ["image/png", ...ANIMATED_TYPES].includes(asset.contentType) ? "image/png" : "image/jpeg";
  try {
    return { ...asset, ...(await resizeImage(asset.uri, purpose, contentType)), contentType };
  } catch {
    if (SERVER_DECODED_TYPES.includes(asset.contentType)) return asset;
    throw new FileRefusal("is damaged or isn't a photo that Moonthread can open.");
  }
}

async function prepareImage(userId: string, asset: PickedAsset, purpose: MediaPurpose): Promise<StoredContent> {
  const { uri, contentType, width, height } = await convertImage(asset, purpose);
  return { ...(await storeContent(userId, uri, contentType)), width, height, takenAt: asset.takenAt };
}

async function prepareVideo(userId: string, asset: PickedAsset, purpose: MediaPurpose): Promise<StoredContent> {
  const { posterUri, ...details } = await inspectVideo(asset);
  checkVideoDuration(details.durationSec, purpose);
  const poster = posterUri ? await storeContent(userId, posterUri, "image/jpeg") : undefined;
  return { ...(await storeContent(userId, asset.uri, asset.contentType)), ...details, posterName: poster?.name };
}

/** Checks, converts and stores one asset. Throws `FileRefusal` when it is damaged or over a limit. */
export async function prepareFile(
  userId: string,
  asset: PickedAsset,
  kind: VisualKind,
  purpose: MediaPurpose,
): Promise<LocalFile> {
  checkFileSize(asset.sizeBytes, kind, purpose);
  const prepareContent = kind === "image" ? prepareImage : prepareVideo;
  return { ...(await prepareContent(userId, asset, purpose)), kind, purpose };
}

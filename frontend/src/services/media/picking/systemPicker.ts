import { SECOND_MS } from "@moonthread/core/base";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";

import { showToast, showToastWhilePending } from "@/services/toasts";
import { formatCount } from "@/utils/format";

import { inferContentType } from "../localFileNames";
import { explainDeniedPermission } from "../permissions";
import { findDateTaken } from "./exifDates";
import { getMaxVideoDurationSec } from "./limits";
import type { ImportRequest, PickedAsset, PickRequest } from "./PickedAsset";

/** Holds the target of the open picker, in case Android destroys the app before the picker returns. */
const PENDING_TARGET_KEY = "moonthread:pendingPickTarget";

function formatTarget(userId: string, { purpose, targetId = "" }: ImportRequest): string {
  return `${userId}/${purpose}/${targetId}`;
}

function createPickerOptions({ purpose, kinds, maxCount }: ImportRequest): ImagePicker.ImagePickerOptions {
  const { Compatible, Current } = ImagePicker.UIImagePickerPreferredAssetRepresentationMode;
  const { H264_1280x720, Passthrough } = ImagePicker.VideoExportPreset;
  const keepsOriginal = purpose === "album";
  return {
    mediaTypes: kinds.map((kind) => `${kind}s` as const),
    allowsMultipleSelection: maxCount > 1,
    // Numbers the selection, and returns it in that order. An album sorts by date instead.
    orderedSelection: purpose !== "album",
    // 0 is the system's maximum. Android's picker throws when asked for more than that.
    selectionLimit: keepsOriginal ? 0 : maxCount,
    // Any lower quality makes the picker re-encode the photo.
    quality: 1,
    exif: true,
    preferredAssetRepresentationMode: keepsOriginal ? Current : Compatible,
    videoExportPreset: keepsOriginal ? Passthrough : H264_1280x720,
    videoMaxDuration: getMaxVideoDurationSec(purpose) ?? 0,
    shouldDownloadFromNetwork: true,
  };
}

function convertAsset(asset: ImagePicker.ImagePickerAsset): PickedAsset {
  return {
    uri: asset.uri,
    fileName: asset.fileName ?? undefined,
    contentType: asset.mimeType ?? inferContentType(asset.uri),
    // `asset.fileSize` can be missing, and on Android it describes the original instead of this copy.
    sizeBytes: new File(asset.uri).size,
    // The picker reports 0 for a value that it could not read.
    width: asset.width || undefined,
    height: asset.height || undefined,
    durationSec: asset.duration ? asset.duration / SECOND_MS : undefined,
    takenAt: findDateTaken(String(asset.exif?.DateTimeOriginal ?? "")),
  };
}

/** For a file of unknown type Android returns the original instead of a copy, and an import would delete it. */
function convertAssets(assets: ImagePicker.ImagePickerAsset[]): PickedAsset[] {
  const copiedAssets = assets.filter((asset) => asset.uri.startsWith("file:"));
  const unknownCount = assets.length - copiedAssets.length;
  if (unknownCount > 0) showToast(`${formatCount(unknownCount, "file")} couldn't be opened.`, { tone: "error" });
  return copiedAssets.map(convertAsset);
}

/** The result comes long after the picker has closed when the system downloads originals or transcodes a video. */
function openLibrary(request: ImportRequest): Promise<ImagePicker.ImagePickerResult> {
  const selection = ImagePicker.launchImageLibraryAsync(createPickerOptions(request));
  return showToastWhilePending("Loading from your library…", selection);
}

async function openCamera(request: ImportRequest): Promise<ImagePicker.ImagePickerResult | undefined> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    await explainDeniedPermission("Camera");
    return undefined;
  }
  return ImagePicker.launchCameraAsync(createPickerOptions({ ...request, maxCount: 1 }));
}

export async function openSystemPicker(userId: string, request: PickRequest): Promise<PickedAsset[]> {
  await AsyncStorage.setItem(PENDING_TARGET_KEY, formatTarget(userId, request));
  try {
    const result = request.source === "camera" ? await openCamera(request) : await openLibrary(request);
    return convertAssets(result?.assets ?? []);
  } finally {
    await AsyncStorage.removeItem(PENDING_TARGET_KEY);
  }
}

/** Returns what was picked for `request` while Android had destroyed the app. */
export async function takePendingAssets(userId: string, request: ImportRequest): Promise<PickedAsset[]> {
  if ((await AsyncStorage.getItem(PENDING_TARGET_KEY)) !== formatTarget(userId, request)) return [];
  await AsyncStorage.removeItem(PENDING_TARGET_KEY);
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? convertAssets(result.assets ?? []) : [];
}

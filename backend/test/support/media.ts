import { randomUUID } from "node:crypto";

import {
  api,
  ApiError,
  WAVEFORM_LENGTH,
  type ErrorBody,
  type MediaKind,
  type MediaRef,
  type MediaVariant,
} from "@moonthread/core";
import sharp from "sharp";

import type { TestClient } from "./TestClient";
import type { TestVideoOptions } from "./testVideo";

/** Sends `bytes` to an upload URL. Returns the response body, or throws the `ApiError`. */
export async function putBytes(url: string, bytes: Uint8Array, headers?: Record<string, string>) {
  const response = await fetch(url, { method: "PUT", body: bytes as Uint8Array<ArrayBuffer>, headers });
  const body: unknown = response.status === 204 ? undefined : await response.json();
  if (response.ok) return body as MediaRef;
  const { code, message } = (body as ErrorBody).error;
  throw new ApiError(code, message);
}

/** Uploads a whole file and returns it unattached. `poster` is an image for a video's thumbnails. */
export async function uploadMedia(user: TestClient, bytes: Uint8Array, kind: MediaKind = "image", poster?: Uint8Array) {
  const waveform = kind === "audio" ? TEST_VOICE_WAVEFORM : undefined;
  const { uploadUrl } = await user.call(api.createUpload, { body: { kind, sizeBytes: bytes.length, waveform } });
  if (poster) await putBytes(`${uploadUrl}/poster`, poster);
  return putBytes(uploadUrl, bytes);
}

/** Returns the body behind a link, and throws unless the status is 2xx. */
export async function fetchBytes(url: string, headers?: Record<string, string>) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`the download answered ${response.status}: ${await response.text()}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Requests a fresh link as `user` and downloads it. */
export async function downloadMedia(user: TestClient, objectKey: string, variant?: MediaVariant) {
  const { url } = await user.call(api.getMediaLink, { params: { objectKey }, query: { variant } });
  return fetchBytes(url);
}

interface TestImageOptions {
  width?: number;
  height?: number;
  color?: string;
  /** The Exif orientation; 6 swaps width and height. */
  orientation?: number;
  /** An ISO instant, stored as the Exif date taken. */
  takenAt?: string;
}

/** A JPEG of one colour with a camera name and a location. Each call returns different bytes. */
export function createTestImage(options: TestImageOptions = {}) {
  const { width = 64, height = 48, color = "#e2647e", orientation, takenAt } = options;
  const exifDate = takenAt && new Date(takenAt).toISOString().slice(0, 19).replaceAll("-", ":").replace("T", " ");
  return sharp({ create: { width, height, channels: 3, background: color } })
    .withMetadata({ orientation })
    .withExif({
      IFD0: { Make: "TestCamera", ImageDescription: randomUUID() },
      IFD2: exifDate ? { DateTimeOriginal: exifDate, OffsetTimeOriginal: "+00:00" } : {},
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" },
    })
    .jpeg()
    .toBuffer();
}

// The encoders are imported on demand, because most tests need neither.
export async function createTestVideo(options?: TestVideoOptions) {
  const { encodeTestVideo } = await import("./testVideo");
  return encodeTestVideo(options);
}

/** `position` runs from 0 to 1. The volume pulses like syllables. */
function getTestVoiceVolume(position: number) {
  return Math.sin(Math.PI * position) ** 0.5 * (0.55 + 0.3 * Math.sin(43 * position) + 0.15 * Math.sin(109 * position));
}

export const TEST_VOICE_WAVEFORM = Array.from({ length: WAVEFORM_LENGTH }, (_, index) =>
  Number(getTestVoiceVolume((index + 0.5) / WAVEFORM_LENGTH).toFixed(2)),
);

/** An AAC recording of a tone whose volume follows `TEST_VOICE_WAVEFORM`. */
export async function createTestVoice({ durationSec = 2 } = {}) {
  const { encodeAac, SAMPLE_RATE } = await import("../../src/media/processing/opus");
  const length = Math.round(durationSec * SAMPLE_RATE);
  const samples = Float32Array.from(
    { length },
    (_, index) => 0.5 * getTestVoiceVolume(index / length) * Math.sin((2 * Math.PI * 330 * index) / SAMPLE_RATE),
  );
  return Buffer.from(await encodeAac(samples));
}

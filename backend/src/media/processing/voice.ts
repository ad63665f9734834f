import { ApiError, MAX_RECORDING_SECONDS, RECORDING_TOLERANCE_SECONDS } from "@moonthread/core/base";

import type { Container } from "./container";
import type { ProcessedMedia } from "./ProcessedMedia";
import { remuxInMemory } from "./remux";
import { computeWaveform } from "./waveform";

/**
 * Phones record AAC, which is only remuxed and keeps the waveform that the recorder measured. Browsers record Opus,
 * which the iOS player cannot play.
 */
async function convertToAac(container: Container): Promise<{ bytes: Uint8Array; waveform?: number[] }> {
  const track = container.audioTrack;
  const codec = await track?.getCodec();
  if (codec === "aac") return { bytes: await remuxInMemory(container) };
  if (track && codec === "opus") {
    const { decodeOpus, encodeAac } = await import("./opus");
    const samples = await decodeOpus(track);
    return { bytes: await encodeAac(samples), waveform: computeWaveform(samples) };
  }
  throw new ApiError("unsupported_media", "A voice message must be an AAC or Opus recording.");
}

export async function processVoice(container: Container): Promise<ProcessedMedia> {
  if (container.durationSec > MAX_RECORDING_SECONDS + RECORDING_TOLERANCE_SECONDS) {
    throw new ApiError("too_large", "A voice message can be up to 60 seconds long.");
  }
  const { bytes, waveform } = await convertToAac(container);
  return {
    kind: "audio",
    viewContentType: "audio/mp4",
    variants: [{ variant: "view", bytes }],
    durationSec: container.durationSec,
    waveform,
  };
}

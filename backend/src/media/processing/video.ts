import { IsobmffInputFormat, type InputVideoTrack } from "mediabunny";

import type { Container } from "./container";
import { readMovie } from "./mp4/movie";
import { buildMp4View } from "./mp4/view";
import type { ProcessedMedia } from "./ProcessedMedia";
import { chooseRemuxType, MAX_IN_MEMORY_REMUX_BYTES, remuxInMemory } from "./remux";
import type { SourceFile } from "./SourceFile";

const MAX_DIMENSION_PIXELS = 65_535;

export async function processVideo(
  file: SourceFile,
  container: Container,
  videoTrack: InputVideoTrack,
): Promise<ProcessedMedia> {
  const { input, audioTrack, durationSec } = container;
  const [width, height] = [await videoTrack.getDisplayWidth(), await videoTrack.getDisplayHeight()];
  if (![width, height].every((side) => Number.isInteger(side) && side > 0 && side <= MAX_DIMENSION_PIXELS)) {
    throw new Error(`the display size is ${width}x${height}`);
  }
  const movie = (await input.getFormat()) instanceof IsobmffInputFormat ? await readMovie(file) : undefined;
  const takenAt = (await input.getMetadataTags()).date ?? movie?.createdAt;
  const video = { kind: "video", width, height, durationSec, takenAt } as const;

  const trackIds = audioTrack ? [videoTrack.id, audioTrack.id] : [videoTrack.id];
  const view = movie && buildMp4View(movie, trackIds, file.sizeBytes);
  if (view) {
    return {
      ...video,
      viewContentType: "video/mp4",
      variants: [{ variant: "view", bytes: view.header }],
      viewRanges: view.sampleRanges,
    };
  }

  const viewContentType = await chooseRemuxType(container);
  if (file.sizeBytes > MAX_IN_MEMORY_REMUX_BYTES) return { ...video, viewContentType, variants: [] };
  return { ...video, viewContentType, variants: [{ variant: "view", bytes: await remuxInMemory(container) }] };
}

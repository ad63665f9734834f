import { MEBIBYTE } from "@moonthread/core/base";
import { ADTS, CustomSource, Input, Logging, LogLevel, MATROSKA, MP4, OGG, QTFF, WEBM } from "mediabunny";
import type { InputAudioTrack, InputVideoTrack } from "mediabunny";

import type { SourceFile } from "./SourceFile";

/** A video or audio file, reduced to the two tracks that its view keeps. */
export interface Container {
  input: Input;
  videoTrack: InputVideoTrack | null;
  audioTrack: InputAudioTrack | null;
  /** Negative when an edit list hides the first frames. */
  startSec: number;
  durationSec: number;
}

const READ_CACHE_BYTES = 4 * MEBIBYTE;

// Its console messages quote bytes of users' files, and would break the JSON log.
Logging.level = LogLevel.Silent;

export async function openContainer(file: SourceFile): Promise<Container> {
  const input = new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA, OGG, ADTS],
    source: new CustomSource({
      getSize: () => file.sizeBytes,
      read: file.readBytes,
      maxCacheSize: READ_CACHE_BYTES,
      prefetchProfile: "fileSystem",
      // A failed prefetch would be an unhandled rejection. A later read of those bytes reports the fault.
      handleUnhandledError: () => undefined,
    }),
  });
  const [videoTrack, audioTrack] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  const tracks = [videoTrack, audioTrack].filter((track) => track !== null);
  const startSec = await input.getFirstTimestamp(tracks);
  const durationSec = (await input.computeDuration(tracks)) - Math.max(startSec, 0);
  if (!(durationSec > 0 && Number.isFinite(durationSec))) throw new Error(`durationSec is ${durationSec}`);
  return { input, videoTrack, audioTrack, startSec, durationSec: Math.round(durationSec * 1000) / 1000 };
}

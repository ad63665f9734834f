import { sumRangeSizes, type ByteRange } from "../../storage/byteRanges";
import { findBox, getBox, getTimestampsEnd, HEADER_BYTES, LARGE_HEADER_BYTES } from "./boxes";
import { parseChildren, serializeBox, type Box } from "./boxes";
import { listChunks, type Chunk } from "./chunks";
import type { Movie } from "./movie";
import { clearTimestamps, sanitizeTrack } from "./sanitize";

/** A fast-start MP4 without metadata: `header`, followed by `sampleRanges` of the original file. */
export interface Mp4View {
  header: Buffer;
  sampleRanges: ByteRange[];
}

/** Every download loads the ranges. A phone's metadata tracks cause about two a second. */
const MAX_RANGE_COUNT = 20_000;

// QuickTime's sound descriptions are only valid under its own brand.
const QUICKTIME_BRANDS = "qt  \0\0\0\0qt  ";
const ISO_BRANDS = "isom\0\0\0\0isomiso2mp41mp42";

function readTrackId(track: Box): number {
  const header = getBox(track, "tkhd");
  return header.payload.readUInt32BE(getTimestampsEnd(header));
}

/** Closes the gaps between `chunks`: sets each offset to its position in the new mdat, and returns the source ranges. */
function packChunks(chunks: Chunk[], fileSize: number): ByteRange[] {
  const ranges: ByteRange[] = [];
  let packedSize = 0;
  for (const chunk of chunks.toSorted((first, second) => first.offset - second.offset || first.size - second.size)) {
    const [start, end] = [chunk.offset, chunk.offset + chunk.size];
    const lastRange = ranges.at(-1);
    if (end > fileSize) throw new RangeError(`a chunk ends at ${end}, past the end of the file`);
    if (lastRange && start < lastRange[1]) throw new RangeError(`chunks overlap at ${start}`);
    if (lastRange?.[1] === start) lastRange[1] = end;
    else ranges.push([start, end]);
    chunk.offset = packedSize;
    packedSize += chunk.size;
  }
  return ranges;
}

function serializeMdatHeader(payloadSize: number): Buffer {
  const header = Buffer.alloc(LARGE_HEADER_BYTES);
  header.write("\0\0\0\x01mdat", "latin1");
  header.writeBigUInt64BE(BigInt(LARGE_HEADER_BYTES + payloadSize), HEADER_BYTES);
  return header;
}

/**
 * Describes a copy of the tracks in `trackIds` without reading a sample. The ranges hold exactly those tracks' samples,
 * so metadata tracks and trailers are left out. Undefined when the file needs a full remux, as a fragmented one does.
 */
export function buildMp4View({ moov, isQuickTime }: Movie, trackIds: number[], fileSize: number): Mp4View | undefined {
  if (findBox(moov, "mvex")) return undefined;
  const tracks: { box: Box; chunks: Chunk[] }[] = [];
  for (const box of parseChildren(moov)) {
    if (box.type !== "trak" || !trackIds.includes(readTrackId(box))) continue;
    const chunks = listChunks(box);
    if (!chunks) return undefined;
    tracks.push({ box, chunks });
  }
  const allChunks = tracks.flatMap((track) => track.chunks);
  const sampleRanges = packChunks(allChunks, fileSize);
  if (sampleRanges.length > MAX_RANGE_COUNT) return undefined;

  function serializeHeader(headerSize: number): Buffer {
    const trackBoxes = tracks.map(({ box, chunks }) => {
      const chunkOffsets = chunks.map((chunk) => headerSize + chunk.offset);
      return sanitizeTrack(box, chunkOffsets);
    });
    return Buffer.concat([
      serializeBox("ftyp", Buffer.from(isQuickTime ? QUICKTIME_BRANDS : ISO_BRANDS, "latin1")),
      serializeBox("moov", clearTimestamps(getBox(moov, "mvhd")), ...trackBoxes),
      serializeMdatHeader(sumRangeSizes(sampleRanges)),
    ]);
  }
  // Offsets have a fixed width, so a first pass with any value measures the header.
  return { header: serializeHeader(serializeHeader(0).length), sampleRanges };
}

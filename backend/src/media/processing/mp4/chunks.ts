import { findBox, getBox, type Box } from "./boxes";

/** A contiguous run of one track's samples. */
export interface Chunk {
  offset: number;
  size: number;
}

/** A table's payload starts with a version, flags and an entry count. */
const ENTRIES_OFFSET = 8;

function readTable<Entry>({ type, payload }: Box, entryBytes: number, readEntry: (offset: number) => Entry): Entry[] {
  const length = payload.readUInt32BE(4);
  if (ENTRIES_OFFSET + length * entryBytes > payload.length) throw new RangeError(`box ${type} is truncated`);
  return Array.from({ length }, (_, index) => readEntry(ENTRIES_OFFSET + index * entryBytes));
}

function readChunkOffsets(sampleTable: Box): number[] {
  const co64 = findBox(sampleTable, "co64");
  if (co64) return readTable(co64, 8, (offset) => Number(co64.payload.readBigUInt64BE(offset)));
  const stco = getBox(sampleTable, "stco");
  return readTable(stco, 4, (offset) => stco.payload.readUInt32BE(offset));
}

/** Locates a track's samples in the file. Undefined when the tables do not give their sizes in bytes. */
export function listChunks(track: Box): Chunk[] | undefined {
  const sampleTable = getBox(track, "mdia/minf/stbl");
  const sampleSizes = findBox(sampleTable, "stsz")?.payload;
  const uniformSize = sampleSizes?.readUInt32BE(4);
  // QuickTime writes a uniform size of 1 for uncompressed audio, whatever the real size is.
  if (!sampleSizes || uniformSize === 1) return undefined;

  const stsc = getBox(sampleTable, "stsc");
  const sampleCountsByFirstChunk = new Map(
    readTable(stsc, 12, (offset) => [stsc.payload.readUInt32BE(offset) - 1, stsc.payload.readUInt32BE(offset + 4)]),
  );
  let sampleCount = 0;
  let sampleIndex = 0;
  return readChunkOffsets(sampleTable).map((offset, chunkIndex) => {
    sampleCount = sampleCountsByFirstChunk.get(chunkIndex) ?? sampleCount;
    if (uniformSize) return { offset, size: uniformSize * sampleCount };
    let size = 0;
    for (let count = 0; count < sampleCount; count++) size += sampleSizes.readUInt32BE(12 + 4 * sampleIndex++);
    return { offset, size };
  });
}

/** The payload of a co64 box. */
export function serializeChunkOffsets(offsets: number[]): Buffer {
  const payload = Buffer.alloc(ENTRIES_OFFSET + 8 * offsets.length);
  payload.writeUInt32BE(offsets.length, 4);
  offsets.forEach((offset, index) => payload.writeBigUInt64BE(BigInt(offset), ENTRIES_OFFSET + 8 * index));
  return payload;
}

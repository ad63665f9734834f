/** `end` is exclusive. */
export type ByteRange = [start: number, end: number];

export function sumRangeSizes(ranges: ByteRange[]): number {
  return ranges.reduce((total, [start, end]) => total + end - start, 0);
}

/** Treats `ranges` as one concatenated sequence, and returns the ranges that hold its bytes from `start` up to `end`. */
export function sliceRanges(ranges: ByteRange[], start: number, end: number): ByteRange[] {
  const slices: ByteRange[] = [];
  let position = 0;
  for (const [rangeStart, rangeEnd] of ranges) {
    const sliceStart = Math.max(rangeStart + start - position, rangeStart);
    const sliceEnd = Math.min(rangeStart + end - position, rangeEnd);
    if (sliceStart < sliceEnd) slices.push([sliceStart, sliceEnd]);
    position += rangeEnd - rangeStart;
  }
  return slices;
}

/** Yields only the bytes inside the ascending `ranges`. One read spans them all, so no chunk is decrypted twice. */
export async function* readRanges(
  ranges: ByteRange[],
  read: (start: number, end: number) => AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  const [firstRange, lastRange] = [ranges[0], ranges.at(-1)];
  if (!firstRange || !lastRange) return;
  let rangeIndex = 0;
  let pieceStart = firstRange[0];
  for await (const piece of read(firstRange[0], lastRange[1])) {
    const pieceEnd = pieceStart + piece.length;
    for (let range = ranges[rangeIndex]; range && range[0] < pieceEnd; range = ranges[++rangeIndex]) {
      yield piece.subarray(Math.max(range[0] - pieceStart, 0), range[1] - pieceStart);
      if (range[1] > pieceEnd) break;
    }
    pieceStart = pieceEnd;
  }
}

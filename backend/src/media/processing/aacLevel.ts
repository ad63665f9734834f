// Reads the start of an AAC raw_data_block (ISO/IEC 14496-3, 4.4.2).
const SINGLE_CHANNEL_ELEMENT = 0;
const CHANNEL_PAIR_ELEMENT = 1;
const EIGHT_SHORT_SEQUENCE = 2;

class BitReader {
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  skipBits(count: number): void {
    this.position += count;
  }

  readBits(count: number): number {
    let value = 0;
    for (const end = this.position + count; this.position < end; this.position++) {
      value = (value << 1) | (((this.bytes[this.position >> 3] ?? 0) >> (7 - (this.position & 7))) & 1);
    }
    return value;
  }
}

/** Reads an ics_info and returns the number of scale factor bands in all window groups. */
function readBandCount(reader: BitReader): number {
  reader.skipBits(1);
  const windowSequence = reader.readBits(2);
  reader.skipBits(1);
  if (windowSequence !== EIGHT_SHORT_SEQUENCE) return reader.readBits(7) >> 1;
  const bandsPerGroup = reader.readBits(4);
  let groupCount = 1;
  for (let window = 1; window < 8; window++) groupCount += 1 - reader.readBits(1);
  return bandsPerGroup * groupCount;
}

/** Estimates a frame's relative amplitude from its global gain, the quantizer step that encoders scale with loudness. */
export function estimateAacAmplitude(frame: Uint8Array): number {
  if (frame.length < 16) return 0;
  const reader = new BitReader(frame);
  const elementType = reader.readBits(3);
  if (elementType !== SINGLE_CHANNEL_ELEMENT && elementType !== CHANNEL_PAIR_ELEMENT) return 0;
  reader.skipBits(4);
  const hasCommonWindow = elementType === CHANNEL_PAIR_ELEMENT && reader.readBits(1) === 1;
  const commonBandCount = hasCommonWindow ? readBandCount(reader) : undefined;
  if (commonBandCount !== undefined && reader.readBits(2) === 1) reader.skipBits(commonBandCount);
  const globalGain = reader.readBits(8);
  return (commonBandCount ?? readBandCount(reader)) === 0 ? 0 : 2 ** ((globalGain - 100) / 4);
}

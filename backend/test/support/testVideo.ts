// A minimal H.264 encoder: a key frame derives from a row of uncompressed (I_PCM) macroblocks, and delta frames repeat it.
import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output } from "mediabunny";

export interface TestVideoOptions {
  durationSec?: number;
  /** The stored size, before `rotation`. Both must be even. */
  width?: number;
  height?: number;
  rotation?: 0 | 90 | 180 | 270;
  /** Pads the frames with filler data, so that the file has at least this size. */
  sizeBytes?: number;
  /** Writes a fragmented MP4, as a browser's recorder does. */
  isFragmented?: boolean;
  /** Stored as a metadata tag. Different comments also make different files. */
  comment?: string;
}

const FRAME_RATE = 10;
const NAL_HEADERS = { sequence: 0x67, picture: 0x68, keySlice: 0x65, deltaSlice: 0x41, filler: 0x0c };

function encodeFixed(value: number, bitCount: number) {
  return value.toString(2).padStart(bitCount, "0");
}

function encodeGolomb(...values: number[]) {
  return values.map((value) => encodeFixed(value + 1, 2 * Math.floor(Math.log2(value + 1)) + 1)).join("");
}

/** Pads with zeros to a whole byte. */
function packBits(bits: string) {
  return Buffer.from(bits.match(/.{1,8}/g)!.map((byte) => parseInt(byte.padEnd(8, "0"), 2)));
}

function createNalUnit(header: number, bits: string) {
  return packBits(`${encodeFixed(header, 8)}${bits}1`);
}

function prefixLength(unit: Buffer, lengthBytes: number) {
  const prefix = Buffer.alloc(lengthBytes);
  prefix.writeUIntBE(unit.length, 0, lengthBytes);
  return Buffer.concat([prefix, unit]);
}

function createDecoderConfig(width: number, height: number) {
  const [columnCount, rowCount] = [Math.ceil(width / 16), Math.ceil(height / 16)];
  const cropping = encodeGolomb(0, (columnCount * 16 - width) / 2, 0, (rowCount * 16 - height) / 2);
  const sequenceBits = `${encodeFixed(0x42c028, 24)}${encodeGolomb(0, 0, 2, 1)}0${encodeGolomb(columnCount - 1, rowCount - 1)}111${cropping}0`;
  const description = Buffer.concat([
    Buffer.from([1, 0x42, 0xc0, 0x28, 0xff, 0xe1]),
    prefixLength(createNalUnit(NAL_HEADERS.sequence, sequenceBits), 2),
    Buffer.from([1]),
    prefixLength(createNalUnit(NAL_HEADERS.picture, "1100111000111000"), 2),
  ]);
  return { codec: "avc1.42c028", codedWidth: width, codedHeight: height, description };
}

/** The top row is a gradient that gets lighter to the right, and the other rows predict it downwards. */
function createKeyFrame(columnCount: number, rowCount: number, keyFrameIndex: number) {
  const pieces: Buffer[] = [];
  let bits = `${encodeFixed(NAL_HEADERS.keySlice, 8)}${encodeGolomb(0, 7, 0)}0000${encodeGolomb(keyFrameIndex % 2)}001`;
  for (let column = 0; column < columnCount; column++) {
    const luma = Buffer.alloc(256, 60 + Math.floor((140 * column) / columnCount));
    const chroma = [Buffer.alloc(64, 110 + ((keyFrameIndex * 15) % 60)), Buffer.alloc(64, 165)];
    pieces.push(packBits(bits + encodeGolomb(25)), luma, ...chroma);
    bits = "";
  }
  for (let row = 1; row < rowCount; row++) {
    // Vertical prediction with no residual, whose code depends on whether the macroblock above is I_PCM.
    bits += (encodeGolomb(1, 2, 0) + (row === 1 ? "000011" : "1")).repeat(columnCount);
  }
  return Buffer.concat([...pieces, packBits(`${bits}1`)]);
}

function createDeltaFrame(macroblockCount: number, frameNumber: number) {
  const bits = `${encodeGolomb(0, 5, 0)}${encodeFixed(frameNumber, 4)}0001${encodeGolomb(macroblockCount)}`;
  return createNalUnit(NAL_HEADERS.deltaSlice, bits);
}

/** A silent H.264 MP4 that browsers play and seek. Like a phone's, it has its moov box at the end. */
export async function encodeTestVideo(options: TestVideoOptions = {}) {
  const { durationSec = 2, width = 320, height = 180, rotation = 0, sizeBytes = 0, isFragmented, comment } = options;
  const format = new Mp4OutputFormat({ fastStart: isFragmented ? "fragmented" : false });
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource("avc");
  output.addVideoTrack(source, { rotation, frameRate: FRAME_RATE });
  output.setMetadataTags({ comment });
  await output.start();

  const decoderConfig = createDecoderConfig(width, height);
  const [columnCount, rowCount] = [Math.ceil(width / 16), Math.ceil(height / 16)];
  const frameCount = Math.round(durationSec * FRAME_RATE);
  const filler = Buffer.alloc(Math.ceil(sizeBytes / frameCount) + 2, 0xff);
  filler[0] = NAL_HEADERS.filler;
  filler[filler.length - 1] = 0x80;
  for (let index = 0; index < frameCount; index++) {
    const isKey = index % FRAME_RATE === 0;
    const slice = isKey
      ? createKeyFrame(columnCount, rowCount, index / FRAME_RATE)
      : createDeltaFrame(columnCount * rowCount, index % FRAME_RATE);
    const data = Buffer.concat([prefixLength(slice, 4), prefixLength(filler, 4)]);
    const packet = new EncodedPacket(data, isKey ? "key" : "delta", index / FRAME_RATE, 1 / FRAME_RATE);
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

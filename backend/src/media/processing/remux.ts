import { PassThrough, Writable, type Readable } from "node:stream";

import { MEBIBYTE } from "@moonthread/core/base";
import { AppendOnlyStreamTarget, BufferTarget, Mp4OutputFormat, Output, WebMOutputFormat } from "mediabunny";
import { EncodedAudioPacketSource, EncodedPacketSink, EncodedVideoPacketSource } from "mediabunny";
import type { EncodedPacket, InputAudioTrack, InputVideoTrack } from "mediabunny";

import { openContainer, type Container } from "./container";
import { convertParserError } from "./parserErrors";
import type { SourceFile } from "./SourceFile";

/** A larger file is remuxed as a stream, by a job. */
export const MAX_IN_MEMORY_REMUX_BYTES = 32 * MEBIBYTE;

interface TrackCopy {
  packets: AsyncGenerator<EncodedPacket, void>;
  addPacket(packet: EncodedPacket): Promise<void>;
}

async function addVideoCopy(output: Output, track: InputVideoTrack): Promise<TrackCopy> {
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  if (!codec || !decoderConfig) throw new Error("the video codec is unknown");
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, { rotation: await track.getRotation() });
  return {
    packets: new EncodedPacketSink(track).packets(),
    addPacket: (packet) => source.add(packet, { decoderConfig }),
  };
}

async function addAudioCopy(output: Output, track: InputAudioTrack): Promise<TrackCopy> {
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  if (!codec || !decoderConfig) throw new Error("the audio codec is unknown");
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  return {
    packets: new EncodedPacketSink(track).packets(),
    addPacket: (packet) => source.add(packet, { decoderConfig }),
  };
}

/**
 * Copies the packets and nothing else, in timestamp order so that the muxer buffers little. mediabunny's `Conversion`
 * is not used, because it silently drops a video track whose key frames it does not recognize.
 */
async function copyPackets(container: Container, output: Output): Promise<void> {
  const copies: TrackCopy[] = [];
  if (container.videoTrack) copies.push(await addVideoCopy(output, container.videoTrack));
  if (container.audioTrack) copies.push(await addAudioCopy(output, container.audioTrack));
  await output.start();

  const queue: { copy: TrackCopy; packet: EncodedPacket }[] = [];
  async function enqueueNextPacket(copy: TrackCopy): Promise<void> {
    const next = await copy.packets.next();
    if (!next.done) queue.push({ copy, packet: next.value });
    queue.sort((first, second) => first.packet.timestamp - second.packet.timestamp);
  }
  for (const copy of copies) await enqueueNextPacket(copy);

  let remainingBytes = await container.input.source.getSize();
  for (let entry = queue.shift(); entry; entry = queue.shift()) {
    const { copy, packet } = entry;
    // Sample tables that reuse the same bytes could otherwise expand a small file without limit.
    remainingBytes -= packet.byteLength;
    if (remainingBytes < 0) throw new Error("the packets are larger than the file");
    await copy.addPacket(packet.clone({ timestamp: packet.timestamp - container.startSec }));
    await enqueueNextPacket(copy);
  }
  await output.finalize();
}

/** Browsers play VP8 and Vorbis only in WebM. Everything else goes into MP4. */
export async function chooseRemuxType({ videoTrack, audioTrack }: Container): Promise<"video/webm" | "video/mp4"> {
  const needsWebm = (await videoTrack?.getCodec()) === "vp8" || (await audioTrack?.getCodec()) === "vorbis";
  return needsWebm ? "video/webm" : "video/mp4";
}

export function getOutputBytes(target: BufferTarget): Uint8Array {
  if (!target.buffer) throw new Error("the output is not finalized");
  return new Uint8Array(target.buffer);
}

export async function remuxInMemory(container: Container): Promise<Uint8Array> {
  const isWebm = (await chooseRemuxType(container)) === "video/webm";
  const format = isWebm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: "in-memory" });
  const target = new BufferTarget();
  await copyPackets(container, new Output({ format, target }));
  return getOutputBytes(target);
}

/** Remuxes in constant memory, into a layout that is written strictly front to back. */
export function streamRemuxedVideo(file: SourceFile): Readable {
  const stream = new PassThrough({ objectMode: true, highWaterMark: 1 });
  async function writeStream(): Promise<void> {
    const container = await openContainer(file);
    const isWebm = (await chooseRemuxType(container)) === "video/webm";
    const format = isWebm
      ? new WebMOutputFormat({ appendOnly: true })
      : new Mp4OutputFormat({ fastStart: "fragmented" });
    await copyPackets(container, new Output({ format, target: new AppendOnlyStreamTarget(Writable.toWeb(stream)) }));
  }
  // The reader may start after the failure; it then receives the error from the destroyed stream.
  stream.on("error", () => undefined);
  writeStream().catch((error: unknown) => stream.destroy(convertParserError(error)));
  return stream;
}

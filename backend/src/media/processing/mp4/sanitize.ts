import { findBox, getTimestampsEnd, parseChildren, serializeBox, type Box } from "./boxes";
import { serializeChunkOffsets } from "./chunks";

/** Only what playback needs. Location, device and dates live in udta, meta, uuid and other boxes that are not listed. */
const ALLOWED_CHILDREN: Record<string, string[]> = {
  trak: ["tkhd", "edts", "mdia"],
  edts: ["elst"],
  mdia: ["mdhd", "hdlr", "minf"],
  minf: ["vmhd", "smhd", "hdlr", "dinf", "stbl"],
  stbl: ["stsd", "stts", "ctts", "cslg", "stss", "stps", "sdtp", "sgpd", "sbgp", "stsc", "stsz", "stco", "co64"],
};

/** One data reference with the flag "in this file". */
const SELF_REFERENCE = serializeBox(
  "dref",
  Buffer.from([0, 0, 0, 0, 0, 0, 0, 1]),
  serializeBox("url ", Buffer.from([0, 0, 0, 1])),
);

/** The position of the first entry's compressor name in a video track's stsd payload. */
const COMPRESSOR_NAME = { start: 58, end: 90 };

export function clearTimestamps(box: Box): Buffer {
  return serializeBox(box.type, Buffer.from(box.payload).fill(0, 4, getTimestampsEnd(box)));
}

/** Keeps the handler's types and drops its manufacturer and name, which can name the camera. */
function clearHandlerName({ payload }: Box): Buffer {
  const types = payload.toString("latin1", 0, 12).replace("alis", "url ");
  return serializeBox("hdlr", Buffer.from(types, "latin1"), Buffer.alloc(13));
}

/** Serializes a track without metadata, with its samples at `chunkOffsets`. */
export function sanitizeTrack(track: Box, chunkOffsets: number[]): Buffer {
  const isVideo = findBox(track, "mdia/minf/vmhd") !== undefined;
  function sanitizeBox(box: Box): Buffer {
    const allowedTypes = ALLOWED_CHILDREN[box.type];
    if (allowedTypes) {
      const children = parseChildren(box).filter((child) => allowedTypes.includes(child.type));
      if (children.length > 2 * allowedTypes.length) throw new RangeError(`box ${box.type} has too many children`);
      return serializeBox(box.type, ...children.map(sanitizeBox));
    }
    switch (box.type) {
      case "tkhd":
      case "mdhd":
        return clearTimestamps(box);
      case "hdlr":
        return clearHandlerName(box);
      case "dinf":
        return serializeBox("dinf", SELF_REFERENCE);
      case "stco":
      case "co64":
        return serializeBox("co64", serializeChunkOffsets(chunkOffsets));
      case "stsd":
        return serializeBox(
          "stsd",
          isVideo ? Buffer.from(box.payload).fill(0, COMPRESSOR_NAME.start, COMPRESSOR_NAME.end) : box.payload,
        );
      default:
        return serializeBox(box.type, box.payload);
    }
  }
  return sanitizeBox(track);
}

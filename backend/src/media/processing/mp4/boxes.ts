// ISO base media (MP4, MOV) boxes. Reading past the end of a payload throws, which refuses the file as damaged.

export interface Box {
  type: string;
  payload: Buffer;
}

interface BoxHeader {
  type: string;
  headerSize: number;
  /** Includes the header. */
  size: number;
}

export const HEADER_BYTES = 8;
export const LARGE_HEADER_BYTES = 16;

/** `remainingBytes` is the distance from the start of `bytes` to the end of the enclosing box or file. */
export function parseBoxHeader(bytes: Buffer, remainingBytes: number): BoxHeader {
  const type = bytes.toString("latin1", 4, 8);
  // A size field of 1 announces a 64-bit size, and 0 means "up to the end".
  const sizeField = bytes.readUInt32BE(0);
  const headerSize = sizeField === 1 ? LARGE_HEADER_BYTES : HEADER_BYTES;
  const size = sizeField === 1 ? Number(bytes.readBigUInt64BE(HEADER_BYTES)) : sizeField || remainingBytes;
  if (size < headerSize || size > remainingBytes) throw new RangeError(`box ${type} has size ${size}`);
  return { type, headerSize, size };
}

export function parseChildren({ payload }: Box): Box[] {
  const children: Box[] = [];
  for (let offset = 0; offset + HEADER_BYTES <= payload.length;) {
    const { type, headerSize, size } = parseBoxHeader(payload.subarray(offset), payload.length - offset);
    children.push({ type, payload: payload.subarray(offset + headerSize, offset + size) });
    offset += size;
  }
  return children;
}

/** `path` is a list of box types, such as "mdia/minf/stbl". */
export function findBox(parent: Box, path: string): Box | undefined {
  let box: Box | undefined = parent;
  for (const type of path.split("/")) box = box && parseChildren(box).find((child) => child.type === type);
  return box;
}

export function getBox(parent: Box, path: string): Box {
  const box = findBox(parent, path);
  if (!box) throw new Error(`box ${parent.type} has no ${path}`);
  return box;
}

export function serializeBox(type: string, ...payloads: Buffer[]): Buffer {
  const bytes = Buffer.concat([Buffer.from(`\0\0\0\0${type}`, "latin1"), ...payloads]);
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

/** mvhd, tkhd and mdhd start with a version, flags, and two timestamps whose width depends on the version. */
export function getTimestampsEnd({ payload }: Box): number {
  return payload.readUInt8(0) === 1 ? 20 : 12;
}

import { SECOND_MS } from "@moonthread/core/base";

import type { SourceFile } from "../SourceFile";
import { getBox, LARGE_HEADER_BYTES, parseBoxHeader, type Box } from "./boxes";

export interface Movie {
  moov: Box;
  isQuickTime: boolean;
  createdAt: Date;
}

const MP4_EPOCH_MS = Date.UTC(1904, 0, 1);
const MAX_BOXES_BEFORE_MOOV = 1000;

async function readMoov(file: SourceFile): Promise<Box> {
  for (let boxCount = 0, offset = 0; boxCount < MAX_BOXES_BEFORE_MOOV; boxCount++) {
    const headerBytes = await file.readBytes(offset, offset + LARGE_HEADER_BYTES);
    const { type, headerSize, size } = parseBoxHeader(headerBytes, file.sizeBytes - offset);
    if (type === "moov") return { type, payload: await file.readBytes(offset + headerSize, offset + size) };
    offset += size;
  }
  throw new Error("no moov box within MAX_BOXES_BEFORE_MOOV");
}

function readCreationTime(moov: Box): Date {
  const { payload } = getBox(moov, "mvhd");
  const seconds = payload.readUInt8(0) === 1 ? Number(payload.readBigUInt64BE(4)) : payload.readUInt32BE(4);
  return new Date(MP4_EPOCH_MS + seconds * SECOND_MS);
}

export async function readMovie(file: SourceFile): Promise<Movie> {
  const moov = await readMoov(file);
  const majorBrand = (await file.readBytes(8, 12)).toString("latin1");
  return { moov, isQuickTime: majorBrand === "qt  ", createdAt: readCreationTime(moov) };
}

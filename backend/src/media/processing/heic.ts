import decodeHeic from "heic-decode";
import sharp from "sharp";

const START_OF_IMAGE_BYTES = 2;
/** The APP2 marker, room for the length, the identifier, and "segment 1 of 1". */
const ICC_SEGMENT_HEADER = Buffer.from("\xff\xe2\0\0ICC_PROFILE\0\x01\x01", "latin1");
const MAX_SEGMENT_BYTES = 0xffff;

/** sharp cannot tag raw pixels with a profile, and without its Display P3 profile an iPhone photo looks dull. */
function insertIccProfile(jpeg: Buffer, iccProfile: Buffer): Buffer {
  const segment = Buffer.concat([ICC_SEGMENT_HEADER, iccProfile]);
  if (segment.length > MAX_SEGMENT_BYTES) return jpeg;
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, START_OF_IMAGE_BYTES), segment, jpeg.subarray(START_OF_IMAGE_BYTES)]);
}

/** sharp's build has no HEVC decoder. The pixels that heic-decode returns are already upright. */
export async function convertHeicToJpeg(heic: Buffer, iccProfile: Buffer | undefined): Promise<Buffer> {
  const { data, width, height } = await decodeHeic({ buffer: heic });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: "white" })
    .jpeg({ quality: 98, optimiseCoding: false })
    .toBuffer();
  return iccProfile ? insertIccProfile(jpeg, iccProfile) : jpeg;
}

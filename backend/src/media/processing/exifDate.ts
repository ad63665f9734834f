const EXIF_PREFIX = "Exif\0\0";
const EXIF_DIRECTORY_TAG = 0x8769;
const DATE_TIME_ORIGINAL_TAG = 0x9003;
const OFFSET_TIME_ORIGINAL_TAG = 0x9011;
const ENTRY_BYTES = 12;

/** Returns the first `length` characters of a text tag in the Exif directory. Throws a RangeError on a bad offset. */
function readExifText(tiff: Buffer, tag: number, length: number): string | undefined {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = tiff.toString("latin1", 0, 2) === "II";

  function findValueOffset(directoryOffset: number, expectedTag: number): number | undefined {
    const entryCount = view.getUint16(directoryOffset, isLittleEndian);
    for (let index = 0; index < entryCount; index++) {
      const entryOffset = directoryOffset + 2 + index * ENTRY_BYTES;
      const isMatch = view.getUint16(entryOffset, isLittleEndian) === expectedTag;
      if (isMatch) return view.getUint32(entryOffset + 8, isLittleEndian);
    }
    return undefined;
  }

  const exifDirectoryOffset = findValueOffset(view.getUint32(4, isLittleEndian), EXIF_DIRECTORY_TAG);
  const textOffset = exifDirectoryOffset && findValueOffset(exifDirectoryOffset, tag);
  return textOffset ? tiff.toString("latin1", textOffset, textOffset + length) : undefined;
}

/** Returns an offset such as "+08:00". */
function formatUtcOffset(instant: Date, timeZone: string): string {
  const text = new Intl.DateTimeFormat("en-US", { timeZone, timeZoneName: "longOffset" }).format(instant);
  return /[+-]\d\d:\d\d/.exec(text)?.[0] ?? "+00:00";
}

/** Returns when the photo was taken. A date without a UTC offset is read in `timeZone`. */
export function readExifDate(exif: Buffer, timeZone: string): Date | undefined {
  const hasPrefix = exif.toString("latin1", 0, EXIF_PREFIX.length) === EXIF_PREFIX;
  const tiff = exif.subarray(hasPrefix ? EXIF_PREFIX.length : 0);
  try {
    const localTime = readExifText(tiff, DATE_TIME_ORIGINAL_TAG, 19)?.replace(/^(\d{4}):(\d\d):(\d\d) /, "$1-$2-$3T");
    if (!localTime) return undefined;
    const recordedOffset = readExifText(tiff, OFFSET_TIME_ORIGINAL_TAG, 6)?.match(/^[+-]\d\d:\d\d$/)?.[0];
    return new Date(localTime + (recordedOffset ?? formatUtcOffset(new Date(`${localTime}Z`), timeZone)));
  } catch (error) {
    // Malformed Exif data costs the date, not the photo.
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

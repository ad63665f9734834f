import { ApiError } from "@moonthread/core/base";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { formatBytes } from "@/utils/format";

import type { ExportTransfer } from "./transferTypes";

/** A ZIP archive without a comment ends in a record of this size that starts with this signature. */
const END_RECORD_BYTES = 22;
const END_RECORD_SIGNATURE = "PK\x05\x06";

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "export");
}

function deleteArchive(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/** The response has no Content-Length, so a connection that closed early can look like a finished download. */
function isCompleteArchive(file: File): boolean {
  const handle = file.open();
  try {
    handle.offset = Math.max(0, file.size - END_RECORD_BYTES);
    return String.fromCharCode(...handle.readBytes(END_RECORD_SIGNATURE.length)) === END_RECORD_SIGNATURE;
  } finally {
    handle.close();
  }
}

export const exportTransfer: ExportTransfer = {
  isManagedByBrowser: false,
  deleteArchive,

  async downloadArchive(_account, { link, estimatedBytes, signal, onProgress }) {
    deleteArchive();
    if (Paths.availableDiskSpace < estimatedBytes) {
      const message = `This phone needs about ${formatBytes(estimatedBytes)} free. Make room, or export from a computer's browser.`;
      throw new ApiError("storage_full", message);
    }
    getExportDirectory().create();
    const file = new File(getExportDirectory(), link.fileName);
    // Unlike `File.downloadFileAsync`, a task goes on while iOS suspends the app.
    const task = File.createDownloadTask(link.url, file, {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    try {
      await task.downloadAsync();
      if (!isCompleteArchive(file)) throw new Error("the archive has no end of central directory record");
    } catch (error) {
      deleteArchive();
      throw error;
    }
  },

  shareArchive: (fileName) =>
    shareAsync(new File(getExportDirectory(), fileName).uri, {
      mimeType: "application/zip",
      UTI: "public.zip-archive",
      dialogTitle: "Save your export",
    }),
};

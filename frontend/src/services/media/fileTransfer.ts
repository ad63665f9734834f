import createLimiter from "p-limit";

import type { FileTransfer } from "@/services/account/Account";
import { acquireWakeLock } from "@/utils/wakeLock";

import type { LocalFile } from "./LocalFile";
import { deleteLocalFile, listLocalFileNames } from "./localFileStore";
import { cancelReservation } from "./upload/reservations";
import { uploadFile } from "./upload/uploadFile";
import { clearSentBytes } from "./upload/uploadProgress";

/**
 * Separate queues, so that neither an album import nor a video delays a chat photo or a voice message. Together they
 * stay below a browser's six connections to one host, which leaves one for the rest of the app.
 */
const uploadQueues = { album: createLimiter(2), video: createLimiter(1), small: createLimiter(2) };

function getQueueName(file: LocalFile): keyof typeof uploadQueues {
  if (file.purpose === "album") return "album";
  return file.kind === "video" ? "video" : "small";
}

export const fileTransfer: FileTransfer = {
  uploadFile(account, file, options) {
    const releaseWakeLock = acquireWakeLock();
    return uploadQueues[getQueueName(file)](() => uploadFile(account, file, options)).finally(releaseWakeLock);
  },

  async releaseFile(account, file, outcome) {
    clearSentBytes(file);
    await Promise.all([
      deleteLocalFile(account.userId, file.name),
      file.posterName && deleteLocalFile(account.userId, file.posterName),
      outcome === "cancelled" && cancelReservation(account, file),
    ]);
  },

  async deleteAllFiles(userId) {
    const names = await listLocalFileNames(userId);
    await Promise.all(names.map((name) => deleteLocalFile(userId, name)));
  },
};

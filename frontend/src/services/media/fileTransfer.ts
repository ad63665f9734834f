import type { FileTransfer } from "@/services/account/Account";

export const fileTransfer: FileTransfer = {
  uploadFile: () => Promise.reject(new Error("the server has no media routes")),
  releaseFile: () => Promise.resolve(),
  deleteAllFiles: () => Promise.resolve(),
};

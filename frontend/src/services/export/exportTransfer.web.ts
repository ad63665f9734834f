import { saveFromUrl } from "@/services/media/deviceLibrary";

import type { ExportTransfer } from "./transferTypes";

export const exportTransfer: ExportTransfer = {
  isManagedByBrowser: true,

  // The browser streams the link to disk, out of the page's sight, so the progress comes from the server.
  downloadArchive: ({ socket }, { link, signal, onProgress }) =>
    new Promise((resolve, reject) => {
      const stopListening = socket.onFrame("export.progress", ({ exportId, status, sentBytes }) => {
        if (exportId !== link.id) return;
        onProgress(sentBytes);
        if (status === "running") return;
        stopListening();
        if (status === "finished") resolve();
        else reject(new Error("the export response was aborted"));
      });
      signal.addEventListener("abort", () => {
        stopListening();
        reject(new Error("the export is no longer observed"));
      });
      saveFromUrl(link.url).catch(reject);
    }),
};

/** Browsers drop downloads that start less than about 100 ms apart. */
const DOWNLOAD_INTERVAL_MS = 200;

export const SAVE_LOCATION = "your downloads";

export async function requestSavePermission(): Promise<boolean> {
  return true;
}

export async function saveFromUrl(url: string): Promise<void> {
  const anchor = document.createElement("a");
  anchor.href = url;
  anchor.download = "";
  // A browser ignores `download` for another origin, and would otherwise navigate away from the app.
  anchor.target = "_blank";
  anchor.click();
  await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
}

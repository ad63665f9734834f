import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const DISABLED_FEATURES = [
  // The address bar's hidden pages take a second of CPU time in every new browser context.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // This switch replaces Playwright's, so the entries that keep navigation predictable and the browser offline follow.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "ThirdPartyStoragePartitioning",
];

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error("Chromium is not on PATH: install it, or set CHROMIUM_PATH.");
  return executablePath;
}

export const chromiumLaunchOptions = {
  executablePath: findChromium(),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--disable-sync",
    "--use-fake-device-for-media-stream",
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};

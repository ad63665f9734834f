import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import type { ZipWriter } from "../ZipWriter";
import { STYLESHEET } from "./stylesheet";

const require = createRequire(import.meta.url);

/** Adds the style sheet, and the app's fonts with their licences. */
export async function writeAssets(zip: ZipWriter): Promise<void> {
  const sourcePaths = {
    "DMSans-Regular.ttf": require.resolve("@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf"),
    "DMSans-Bold.ttf": require.resolve("@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf"),
    "DMSans-LICENSE.txt": require.resolve("@expo-google-fonts/dm-sans/LICENSE_FONT"),
    "Fraunces-Bold.ttf": require.resolve("@expo-google-fonts/fraunces/700Bold/Fraunces_700Bold.ttf"),
    "Fraunces-LICENSE.txt": require.resolve("@expo-google-fonts/fraunces/LICENSE_FONT"),
  };
  await zip.addEntry("assets/keepsake.css", STYLESHEET);
  for (const [fileName, sourcePath] of Object.entries(sourcePaths)) {
    await zip.addEntry(`assets/${fileName}`, await readFile(sourcePath));
  }
}

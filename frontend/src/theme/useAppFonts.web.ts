import { fontAssets } from "./fontAssets";

// expo-font would download every font at once. A browser downloads each of these when text first uses it.
for (const [family, url] of Object.entries(fontAssets)) {
  document.fonts.add(new FontFace(family, `url("${url}")`, { display: "swap" }));
}

/** A browser swaps fonts in as they load, so text can always be drawn. */
export function useAppFonts(): boolean {
  return true;
}

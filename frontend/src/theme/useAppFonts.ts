import { useFonts } from "expo-font";

import { fontAssets } from "./fontAssets";

/** Returns whether text can be drawn. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(fontAssets);
  return isLoaded || error !== null;
}

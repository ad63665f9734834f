import type { TextStyle } from "react-native";

import type { FontToken } from "./tokens";

/** The system scales these sizes by the user's text-size setting, up to a text's `maxFontSizeMultiplier`. */
export function createFontStyle({ font, size, lineHeight }: FontToken): TextStyle {
  return { fontFamily: font, fontSize: size, lineHeight };
}

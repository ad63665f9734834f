import type { TextStyle } from "react-native";

import { formatScaledLength } from "./formatScaledLength";
import type { FontToken } from "./tokens";

export function createFontStyle({ font, size, lineHeight, maxScale }: FontToken): TextStyle {
  return {
    fontFamily: `${font}, system-ui, sans-serif`,
    fontSize: formatScaledLength(size, maxScale),
    lineHeight: formatScaledLength(lineHeight, maxScale),
  } as unknown as TextStyle;
}

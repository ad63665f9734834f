import type { TextStyle } from "react-native";

/** The system scales these sizes by the user's text-size setting. */
export function createFontStyle(font: string, size: number, lineHeight: number): TextStyle {
  return { fontFamily: font, fontSize: size, lineHeight };
}

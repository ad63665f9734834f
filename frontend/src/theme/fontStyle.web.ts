import type { TextStyle } from "react-native";

const DEFAULT_ROOT_FONT_SIZE = 16;

/** Uses rem, because px ignores the browser's text-size setting. */
export function createFontStyle(font: string, size: number, lineHeight: number): TextStyle {
  return {
    fontFamily: `${font}, system-ui, sans-serif`,
    fontSize: `${size / DEFAULT_ROOT_FONT_SIZE}rem`,
    lineHeight: `${lineHeight / DEFAULT_ROOT_FONT_SIZE}rem`,
  } as unknown as TextStyle;
}

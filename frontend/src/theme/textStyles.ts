import { StyleSheet, type TextStyle } from "react-native";

import { createFontStyle } from "./fontStyle";
import { typography } from "./tokens";

export type TextVariant = keyof typeof typography;

const fontStyles = Object.fromEntries(
  Object.entries(typography).map(([variant, token]) => [variant, createFontStyle(token)]),
) as Record<TextVariant, TextStyle>;

export const textStyles: Record<TextVariant, TextStyle> = StyleSheet.create({
  ...fontStyles,
  eyebrow: { ...fontStyles.eyebrow, letterSpacing: 1, textTransform: "uppercase" },
  code: { ...fontStyles.code, letterSpacing: 6 },
});

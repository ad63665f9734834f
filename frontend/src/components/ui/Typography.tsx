import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { createFontStyle } from "@/theme/fontStyle";
import { textStyles, type TextVariant } from "@/theme/textStyles";
import { typography } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export type TextColor = "textMain" | "textSecond" | "textQuiet" | "accent" | "onButton" | "success";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  centered?: boolean;
}

export function Typography({
  variant = "body",
  color = "textMain",
  centered,
  style,
  maxFontSizeMultiplier,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const token = typography[variant];
  // A browser ignores the `maxFontSizeMultiplier` prop, so the limit is also part of the font style.
  const limitedFontStyle = maxFontSizeMultiplier
    ? createFontStyle({ ...token, maxScale: maxFontSizeMultiplier })
    : undefined;
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? token.maxScale}
      {...props}
      style={[
        textStyles[variant],
        limitedFontStyle,
        { color: colors[color] },
        centered && { textAlign: "center" },
        style,
      ]}
    />
  );
}

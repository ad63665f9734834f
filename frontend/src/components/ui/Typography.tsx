import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { textStyles, type TextVariant } from "@/theme/textStyles";
import { useTheme } from "@/theme/useTheme";

export type TextColor = "textMain" | "textSecond" | "textQuiet" | "accent" | "onButton" | "success";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  centered?: boolean;
}

export function Typography({ variant = "body", color = "textMain", centered, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[textStyles[variant], { color: colors[color] }, centered && { textAlign: "center" }, style]}
    />
  );
}

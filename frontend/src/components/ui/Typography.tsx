import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { textStyles, type TextVariant } from "@/theme/textStyles";
import { typography } from "@/theme/tokens";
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
      maxFontSizeMultiplier={typography[variant].maxScale}
      {...props}
      style={[textStyles[variant], { color: colors[color] }, centered && { textAlign: "center" }, style]}
    />
  );
}

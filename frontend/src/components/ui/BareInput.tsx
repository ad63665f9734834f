import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { textStyles, type TextVariant } from "@/theme/textStyles";
import { typography } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export interface BareInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input without a label; the other inputs are built on it. */
export function BareInput({ variant = "body", style, ...props }: BareInputProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = { color: colors.textMain, backgroundColor: colors.raised, borderColor: colors.fieldBorder };
  return (
    <TextInput
      placeholderTextColor={colors.textQuiet}
      cursorColor={colors.thread}
      maxFontSizeMultiplier={typography[variant].maxScale}
      {...props}
      style={[textStyles[variant], { borderWidth: 1, minWidth: 0 }, colorStyle, style]}
    />
  );
}

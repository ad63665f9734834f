import { countCharacters } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatNumber } from "@/utils/format";

import { BareInput, type BareInputProps } from "./BareInput";
import { Field } from "./Field";
import { Typography } from "./Typography";

interface Props extends BareInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hidesLabel?: boolean;
  error?: string;
  /** Shows a counter. Text over the limit is kept, so a paste loses nothing; validation refuses it. */
  maxCharacters?: number;
}

export function TextField({ label, hidesLabel, error, maxCharacters, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const characterCount = maxCharacters === undefined ? 0 : countCharacters(props.value?.trim() ?? "");
  const counter = maxCharacters !== undefined && (
    <Typography
      variant="caption"
      color={characterCount > maxCharacters ? "accent" : "textQuiet"}
      style={styles.counter}
    >
      {formatNumber(characterCount)} / {formatNumber(maxCharacters)}
    </Typography>
  );
  return (
    <Field label={hidesLabel ? undefined : label} labelAccessory={counter} error={error}>
      <BareInput
        aria-label={label}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          error ? { borderColor: colors.accent } : null,
          style,
        ]}
      />
      {hidesLabel && counter}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 52, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.medium },
  multiline: { minHeight: 132, textAlignVertical: "top" },
  counter: { alignSelf: "flex-end" },
});

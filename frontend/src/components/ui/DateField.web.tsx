import { formatDate, isCalendarDate } from "@moonthread/core/base";
import { useState, type CSSProperties, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { fonts, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import type { DateFieldProps } from "./DateFieldProps";
import { Field } from "./Field";
import { Typography } from "./Typography";

export function DateField({
  label,
  value,
  onChange,
  minDate = "1901-01-01",
  maxDate,
  error,
}: DateFieldProps): ReactNode {
  const { colors } = useTheme();
  // While a date is being typed, the input passes through values such as "" and "0002-05-20".
  const [typedValue, setTypedValue] = useState<string>();
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(text: string): void {
    setTypedValue(text);
    if (isCalendarDate(text) && text >= "1000") onChange(text);
  }

  function handleBlur(): void {
    setIsFocused(false);
    setTypedValue(undefined);
  }

  return (
    <Field label={label} error={error}>
      <View>
        <input
          type="date"
          aria-label={label}
          required
          value={typedValue ?? value}
          min={minDate}
          max={maxDate ?? "9999-12-31"}
          onChange={(event) => handleChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={{
            ...inputStyle,
            color: colors.textMain,
            background: colors.raised,
            border: `1px solid ${colors.fieldBorder}`,
          }}
        />
        {/* The browser writes "01/08/2027", which is a different day in different countries. */}
        {!isFocused && (
          <View aria-hidden style={[styles.writtenDate, { backgroundColor: colors.raised }]}>
            <Typography numberOfLines={1}>{formatDate(value, "D MMM YYYY")}</Typography>
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Leaves the input's border and its calendar button visible.
  writtenDate: {
    position: "absolute",
    top: 3,
    bottom: 3,
    left: spacing.lg,
    right: 60,
    justifyContent: "center",
    pointerEvents: "none",
  },
});

const inputStyle: CSSProperties = {
  boxSizing: "border-box",
  width: "100%",
  minHeight: 52,
  padding: `${spacing.md}px ${spacing.lg}px`,
  borderRadius: radius.medium,
  font: `1rem ${fonts.regular}, system-ui, sans-serif`,
};

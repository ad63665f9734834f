import { isCalendarDate } from "@moonthread/core/base";
import { useState, type CSSProperties, type ReactNode } from "react";

import { fonts, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import type { DateFieldProps } from "./DateFieldProps";
import { Field } from "./Field";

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

  function handleChange(text: string): void {
    setTypedValue(text);
    if (isCalendarDate(text) && text >= "1000") onChange(text);
  }

  return (
    <Field label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        required
        value={typedValue ?? value}
        min={minDate}
        max={maxDate ?? "9999-12-31"}
        onChange={(event) => handleChange(event.target.value)}
        onBlur={() => setTypedValue(undefined)}
        style={{
          ...inputStyle,
          color: colors.textMain,
          background: colors.raised,
          border: `1px solid ${colors.border}`,
        }}
      />
    </Field>
  );
}

const inputStyle: CSSProperties = {
  boxSizing: "border-box",
  width: "100%",
  minHeight: 52,
  padding: `0 ${spacing.lg}px`,
  borderRadius: radius.medium,
  font: `1rem ${fonts.regular}, system-ui, sans-serif`,
};

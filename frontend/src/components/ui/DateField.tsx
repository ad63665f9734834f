import { formatDate } from "@moonthread/core/base";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import { useState, type ReactNode } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";

import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { convertToCalendarDate, convertToLocalNoon } from "@/utils/localDates";

import type { DateFieldProps } from "./DateFieldProps";
import { Field } from "./Field";
import { Touchable } from "./motion/Touchable";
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
  const [isExpanded, setIsExpanded] = useState(false);
  const formattedDate = formatDate(value, "D MMMM YYYY");
  const pickerProps = {
    mode: "date",
    value: convertToLocalNoon(value),
    minimumDate: convertToLocalNoon(minDate),
    maximumDate: maxDate === undefined ? undefined : convertToLocalNoon(maxDate),
    onValueChange: (_event: unknown, date: Date) => onChange(convertToCalendarDate(date)),
  } as const;

  function openPicker(): void {
    Keyboard.dismiss();
    // As a component, Android's dialog would reopen whenever a callback prop changes.
    if (Platform.OS === "android") DateTimePickerAndroid.open(pickerProps);
    else setIsExpanded(!isExpanded);
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${formattedDate}`}
        feedback="fade"
        onPress={openPicker}
        style={[styles.control, { backgroundColor: colors.raised, borderColor: colors.fieldBorder }]}
      >
        <Typography style={styles.value}>{formattedDate}</Typography>
        <Calendar size={18} color={colors.textSecond} />
      </Touchable>
      {isExpanded && <DateTimePicker {...pickerProps} display="spinner" testID="date-picker" />}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.medium,
    borderWidth: 1,
  },
  value: { flex: 1 },
});

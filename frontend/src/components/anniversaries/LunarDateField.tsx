import { addToDate, formatDate, type OriginalDate } from "@moonthread/core/base";
import { getLunarMonth, listLunarMonths } from "@moonthread/core/lunar";
import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Field } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { Typography } from "@/components/ui/Typography";
import { convertDate } from "@/services/anniversaries/anniversaryEditing";
import { spacing } from "@/theme/tokens";

import { DatePartButton } from "./DatePartButton";
import { MoonPhase } from "./MoonPhase";
import { OptionGrid, type GridOption } from "./OptionGrid";
import { YearGrid } from "./YearGrid";

type DatePart = "year" | "month" | "day";

interface Props {
  value: OriginalDate;
  onChange(date: OriginalDate): void;
  error?: string;
}

function formatMonth({ month, isLeapMonth }: Pick<OriginalDate, "month" | "isLeapMonth">): string {
  return isLeapMonth ? `Leap ${month}` : String(month);
}

/** Offers only the months and days that the chosen lunar year has. */
export function LunarDateField({ value, onChange, error }: Props): ReactNode {
  // `part` outlasts `isOpen`, so the sheet keeps its content while it closes.
  const [{ part, isOpen }, setSheet] = useState({ part: "year" as DatePart, isOpen: false });
  const months = listLunarMonths(value.year);
  const leapMonth = months.find((month) => month.isLeapMonth);
  const { firstDay, dayCount } = getLunarMonth(value);

  function openSheet(newPart: DatePart): void {
    Keyboard.dismiss();
    setSheet({ part: newPart, isOpen: true });
  }

  function closeSheet(): void {
    setSheet({ part, isOpen: false });
  }

  function selectPart(changes: Partial<OriginalDate>): void {
    onChange(convertDate({ ...value, ...changes }, "lunar"));
    closeSheet();
  }

  const monthOptions = months.map<GridOption>(({ month, isLeapMonth, firstDay: monthStart }) => ({
    label: formatMonth({ month, isLeapMonth }),
    accessibilityLabel: `${isLeapMonth ? "Leap month" : "Month"} ${month}`,
    caption: formatDate(monthStart, "D MMM"),
    isSelected: month === value.month && isLeapMonth === value.isLeapMonth,
    onSelect: () => selectPart({ month, isLeapMonth }),
  }));
  const dayOptions = Array.from({ length: dayCount }, (_item, index) => index + 1).map<GridOption>((day) => ({
    label: String(day),
    accessibilityLabel: `Day ${day}`,
    caption: formatDate(addToDate(firstDay, day - 1, "days"), "D MMM"),
    icon: <MoonPhase day={day} size={18} />,
    isSelected: day === value.day,
    onSelect: () => selectPart({ day }),
  }));

  return (
    <Field label="Lunar date" error={error}>
      <View style={styles.parts}>
        <DatePartButton label="Year" value={value.year} onPress={() => openSheet("year")} />
        <DatePartButton label="Month" value={formatMonth(value)} onPress={() => openSheet("month")} />
        <DatePartButton label="Day" value={value.day} onPress={() => openSheet("day")} />
      </View>
      <Sheet title={`Lunar ${part}`} visible={isOpen} onClose={closeSheet}>
        {part === "year" && <YearGrid value={value.year} onSelect={(year) => selectPart({ year })} />}
        {part === "month" && (
          <>
            <Typography variant="small" color="textSecond">
              {value.year} has {leapMonth ? `a leap month after month ${leapMonth.month}` : "no leap month"}. Each month
              shows the day it begins.
            </Typography>
            <OptionGrid label="Lunar month" columnCount={4} options={monthOptions} />
          </>
        )}
        {part === "day" && <OptionGrid label="Lunar day" columnCount={5} options={dayOptions} />}
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});

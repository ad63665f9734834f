import { MAX_CALENDAR_YEAR, MIN_CALENDAR_YEAR } from "@moonthread/core/base";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Typography } from "@/components/ui/Typography";

import { OptionGrid } from "./OptionGrid";

const YEARS_PER_PAGE = 20;

export function YearGrid({ value, onSelect }: { value: number; onSelect(year: number): void }): ReactNode {
  const nearestYear = Math.min(Math.max(value, MIN_CALENDAR_YEAR), MAX_CALENDAR_YEAR);
  const [firstYear, setFirstYear] = useState(nearestYear - ((nearestYear - MIN_CALENDAR_YEAR) % YEARS_PER_PAGE));
  const lastYear = firstYear + YEARS_PER_PAGE - 1;
  const years = Array.from({ length: YEARS_PER_PAGE }, (_item, index) => firstYear + index);
  return (
    <>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label="Earlier years"
          disabled={firstYear <= MIN_CALENDAR_YEAR}
          onPress={() => setFirstYear(firstYear - YEARS_PER_PAGE)}
        />
        <Typography variant="bodyStrong">
          {firstYear} – {lastYear}
        </Typography>
        <IconButton
          icon={ChevronRight}
          label="Later years"
          disabled={lastYear >= MAX_CALENDAR_YEAR}
          onPress={() => setFirstYear(lastYear + 1)}
        />
      </View>
      <OptionGrid
        label="Lunar year"
        columnCount={4}
        options={years.map((year) => ({
          label: String(year),
          accessibilityLabel: String(year),
          isSelected: year === value,
          onSelect: () => onSelect(year),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});

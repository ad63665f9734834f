import { countDaysBetween, formatDate, type CalendarDate } from "@moonthread/core/base";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { ItemSelection } from "@/hooks/albums/useItemSelection";
import { useToday } from "@/hooks/useToday";
import type { GridItem } from "@/services/albums/itemPages";

const RECENT_DAY_NAMES = ["Today", "Yesterday"];

interface Props {
  date: CalendarDate;
  items: GridItem[];
  selection: ItemSelection;
}

export function DayHeading({ date, items, selection: { selectedIds, toggleItems } }: Props): ReactNode {
  const today = useToday();
  const title = RECENT_DAY_NAMES[countDaysBetween(date, today)] ?? formatDate(date, "ddd D MMM YYYY");
  const label = items.every((item) => selectedIds?.has(item.id)) ? "Clear" : "Select all";
  return (
    <SectionHeader title={title}>
      {selectedIds && (
        <Button
          compact
          variant="plain"
          label={label}
          accessibilityLabel={`${label}: ${title}`}
          onPress={() => toggleItems(items)}
        />
      )}
    </SectionHeader>
  );
}

import { useMemo, useState } from "react";

import { useHardwareBack } from "@/hooks/useHardwareBack";
import type { GridItem } from "@/services/albums/itemPages";

export interface ItemSelection {
  /** Undefined outside select mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Enters select mode and selects `items`; deselects them when all are selected already. */
  toggleItems(items: GridItem[]): void;
  endSelection(): void;
}

export function useItemSelection(): ItemSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  useHardwareBack(selectedIds !== undefined, () => setSelectedIds(undefined));

  return useMemo(
    () => ({
      selectedIds,
      endSelection: () => setSelectedIds(undefined),
      toggleItems: (items) =>
        setSelectedIds((currentIds) => {
          const nextIds = new Set(currentIds);
          const areAllSelected = items.every((item) => nextIds.has(item.id));
          for (const { id } of items) {
            if (areAllSelected) nextIds.delete(id);
            else nextIds.add(id);
          }
          return nextIds;
        }),
    }),
    [selectedIds],
  );
}

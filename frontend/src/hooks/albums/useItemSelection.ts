import type { AlbumItem } from "@moonthread/core/base";
import { useEffect, useMemo, useState } from "react";
import { BackHandler, Platform } from "react-native";

export interface ItemSelection {
  /** Undefined outside select mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Enters select mode and selects `items`; deselects them when all are selected already. */
  toggleItems(items: AlbumItem[]): void;
  endSelection(): void;
}

export function useItemSelection(): ItemSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isSelecting = selectedIds !== undefined;

  useEffect(() => {
    if (!isSelecting || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelectedIds(undefined);
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting]);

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

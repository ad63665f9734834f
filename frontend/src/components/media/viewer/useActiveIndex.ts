import { useState } from "react";

import { getMediaKey, type DisplayMedia } from "@/services/media/LocalFile";

/** The index of the item on screen. It follows that item when others are added or removed while the viewer is open. */
export function useActiveIndex(items: DisplayMedia[], initialIndex: number): [number, (index: number) => void] {
  const [storedIndex, setIndex] = useState(initialIndex);
  const [indexedItems, setIndexedItems] = useState(items);

  let index = storedIndex;
  if (items !== indexedItems) {
    const shownItem = indexedItems[storedIndex];
    const movedIndex = items.findIndex((item) => shownItem && getMediaKey(item) === getMediaKey(shownItem));
    if (movedIndex >= 0) index = movedIndex;
    setIndexedItems(items);
  }
  index = Math.max(0, Math.min(index, items.length - 1));
  if (index !== storedIndex) setIndex(index);
  return [index, setIndex];
}

/**
 * Returns a function that collects items until `schedule` calls back, and then handles them in one loop. Under load,
 * one stage run for many items stays in the CPU's caches; every stage run for each item in turn does not.
 */
export function createDeferredLoop<Item>(
  schedule: (callback: () => void) => unknown,
  handleItem: (item: Item) => unknown,
): (item: Item) => void {
  const items: Item[] = [];
  const handleItems = (): void => items.splice(0).forEach((item) => handleItem(item));
  return (item) => {
    if (items.push(item) === 1) schedule(handleItems);
  };
}

/** Runs a task once the event loop has read every socket that is ready. */
export const runAfterSocketReads = createDeferredLoop<() => unknown>(setImmediate, (task) => task());

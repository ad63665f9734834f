/** Under load, a bound keeps the database and the server busy at once; with one unbounded batch they take turns. */
const MAX_BATCH_SIZE = 256;

interface PendingItem<Item, Result> {
  item: Item;
  resolve(result: Result | undefined): void;
  reject(error: unknown): void;
}

/** Group commit with no timer: the items submitted while one batch is in flight form the next batch. */
export class Batcher<Item, Result = never> {
  private readonly pendingItems: PendingItem<Item, Result>[] = [];
  private flushPromise: Promise<void> | undefined;

  /** `processBatch` may return results, each at the index of its item. */
  constructor(private readonly processBatch: (items: Item[]) => Promise<(Result | undefined)[] | void>) {}

  submitItem(item: Item): Promise<Result | undefined> {
    return new Promise((resolve, reject) => {
      this.pendingItems.push({ item, resolve, reject });
      this.flushPromise ??= this.flushPendingItems();
    });
  }

  get isIdle(): boolean {
    return this.flushPromise === undefined;
  }

  async waitUntilIdle(): Promise<void> {
    await this.flushPromise;
  }

  private async flushPendingItems(): Promise<void> {
    // The items that the current task submits share the first batch.
    await Promise.resolve();
    while (this.pendingItems.length > 0) {
      const batch = this.pendingItems.splice(0, MAX_BATCH_SIZE);
      try {
        const results = await this.processBatch(batch.map(({ item }) => item));
        const resolveBatch = (): void => batch.forEach(({ resolve }, index) => resolve(results?.[index]));
        // Deferred, so that the database works on the next batch while the callers handle these results.
        if (this.pendingItems.length > 0) setImmediate(resolveBatch);
        else resolveBatch();
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    this.flushPromise = undefined;
  }
}

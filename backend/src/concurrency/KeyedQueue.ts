/** Runs tasks with the same key one at a time, in order. A failed task does not affect the next. */
export class KeyedQueue {
  private readonly tailsByKey = new Map<string, Promise<void>>();

  enqueueTask(key: string, task: () => Promise<void>): Promise<void> {
    const result = this.tailsByKey.get(key)?.then(task) ?? task();
    const releaseKey = (): void => {
      if (this.tailsByKey.get(key) === tail) this.tailsByKey.delete(key);
    };
    const tail = result.then(releaseKey, releaseKey);
    this.tailsByKey.set(key, tail);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.tailsByKey.values());
  }
}

import type { KeyValueStorage } from "./KeyValueStorage";

const READ_ATTEMPTS = 3;

/** redux-persist stores a reducer as a JSON object with one serialized string for each top-level field. */
type StoredFields = Record<string, string>;

export function parseFields(value: string | null): StoredFields {
  return JSON.parse(value ?? "{}") as StoredFields;
}

/**
 * Wraps `storage` so that a write changes only the fields that this instance changed. redux-persist otherwise replaces
 * the whole value, which would erase entries that a failed read did not load, or that another browser tab added.
 */
export function createDurableStorage(storage: KeyValueStorage): KeyValueStorage {
  const knownFieldsByKey = new Map<string, StoredFields>();
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function readWithRetry(key: string): Promise<string | null> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await storage.getItem(key);
      } catch (error) {
        if (attempt === READ_ATTEMPTS) throw error;
      }
    }
  }

  async function writeChangedFields(key: string, nextFields: StoredFields): Promise<void> {
    const storedFields = parseFields(await readWithRetry(key));
    const knownFields = knownFieldsByKey.get(key) ?? {};
    for (const name of Object.keys(knownFields)) {
      if (!(name in nextFields)) delete storedFields[name];
    }
    for (const [name, value] of Object.entries(nextFields)) {
      if (value !== knownFields[name]) storedFields[name] = value;
    }
    await storage.setItem(key, JSON.stringify(storedFields));
    knownFieldsByKey.set(key, nextFields);
  }

  return {
    async getItem(key) {
      const value = await readWithRetry(key);
      knownFieldsByKey.set(key, parseFields(value));
      return value;
    },
    setItem(key, value) {
      const write = lastWrite.then(() => writeChangedFields(key, parseFields(value)));
      lastWrite = write.catch(() => undefined);
      return write;
    },
    async removeItem(key) {
      await lastWrite;
      await storage.removeItem(key);
    },
  };
}

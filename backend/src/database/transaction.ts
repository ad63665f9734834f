import pg from "pg";

import type { Database, Transaction } from "./schema";

const DEADLOCK_DETECTED = "40P01";
const MAX_ATTEMPTS = 3;

const commitCallbacks = new WeakMap<Transaction, (() => void)[]>();

/** Defers `callback` until the transaction has committed; a rollback discards it. Socket frames are sent this way. */
export function runAfterCommit(transaction: Transaction, callback: () => void): void {
  const callbacks = commitCallbacks.get(transaction);
  if (!callbacks) throw new Error("runAfterCommit requires a transaction started by runTransaction");
  callbacks.push(callback);
}

/** Runs `work` in a transaction. A deadlock victim is retried, so `work` must have no side effect outside it. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const callbacks: (() => void)[] = [];
    try {
      const result = await database.transaction().execute((transaction) => {
        commitCallbacks.set(transaction, callbacks);
        return work(transaction);
      });
      for (const callback of callbacks) callback();
      return result;
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

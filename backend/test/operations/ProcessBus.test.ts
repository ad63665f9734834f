import pg from "pg";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";

import { createLogger } from "../../src/logger";
import { ProcessBus } from "../../src/realtime/ProcessBus";
import { createTestDatabase } from "../support/database";

const TOPIC = { name: "greeting" };

const database = await createTestDatabase();
const pool = new pg.Pool({ connectionString: database.url }).on("error", () => undefined);
afterAll(() => pool.end().then(database.drop));

function createBus() {
  const bus = new ProcessBus(database.url, pool, createLogger("silent"));
  const [onEvent, onMissedEvents] = [vi.fn(), vi.fn()];
  bus.subscribe(TOPIC, onEvent);
  bus.onMissedEvents(onMissedEvents);
  onTestFinished(() => bus.stop());
  return { bus, onEvent, onMissedEvents };
}

test("a process that was alone tells a new peer that it skipped events", async () => {
  const [first, second] = [createBus(), createBus()];
  await first.bus.start();
  first.bus.publish(TOPIC, "while alone");

  await second.bus.start();

  await expect.poll(() => second.onMissedEvents).toHaveBeenCalledOnce();
  expect(first.onMissedEvents).not.toHaveBeenCalled();
});

test("events reach a new peer once it has been told of the skipped ones", async () => {
  const [first, second] = [createBus(), createBus()];
  await first.bus.start();
  first.bus.publish(TOPIC, "while alone");
  await second.bus.start();
  await expect.poll(() => second.onMissedEvents).toHaveBeenCalled();

  first.bus.publish(TOPIC, "with a peer");

  await expect.poll(() => second.onEvent.mock.calls).toEqual([["with a peer"]]);
});

test("processes that start together each receive the other's event or learn that they missed it", async () => {
  const processes = [createBus(), createBus()];

  await Promise.all(processes.map(({ bus }) => bus.start().then(() => bus.publish(TOPIC, "at start"))));

  for (const { onEvent, onMissedEvents } of processes) {
    await expect.poll(() => onEvent.mock.calls.length + onMissedEvents.mock.calls.length).toBe(1);
  }
});

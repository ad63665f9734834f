import pg from "pg";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";

import { createLogger } from "../../src/logger";
import { ProcessBus } from "../../src/realtime/ProcessBus";
import { createTestDatabase } from "../support/database";

const TOPIC = { name: "greeting" };
const FROM_LISTEN_CONNECTIONS =
  "FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'moonthread-listen'";

const database = await createTestDatabase();
const pool = new pg.Pool({ connectionString: database.url }).on("error", () => undefined);
afterAll(() => pool.end().then(database.drop));

async function countListenConnections() {
  return (await pool.query(`SELECT pid ${FROM_LISTEN_CONNECTIONS}`)).rowCount;
}

function createBus() {
  const bus = new ProcessBus(database.url, pool, createLogger("silent"));
  const [onEvent, onMissedEvents] = [vi.fn(), vi.fn()];
  bus.subscribe(TOPIC, onEvent);
  bus.onMissedEvents(onMissedEvents);
  onTestFinished(() => bus.stop());
  return { bus, onEvent, onMissedEvents };
}

async function startPeerAfterSkippedEvent() {
  const [first, second] = [createBus(), createBus()];
  await first.bus.start();
  first.bus.publish(TOPIC, "while alone");
  await second.bus.start();
  return { first, second };
}

test("a process that was alone tells a new peer that it skipped events", async () => {
  const { first, second } = await startPeerAfterSkippedEvent();

  await expect.poll(() => second.onMissedEvents).toHaveBeenCalledOnce();
  expect(first.onMissedEvents).not.toHaveBeenCalled();
});

test("events reach a new peer once it has been told of the skipped ones", async () => {
  const { first, second } = await startPeerAfterSkippedEvent();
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

test("a process that is alone sends no NOTIFY", async () => {
  const { bus } = createBus();
  await bus.start();
  const spy = vi.spyOn(pool, "query");
  onTestFinished(() => spy.mockRestore());

  bus.publish(TOPIC, "while alone");
  await bus.stop();

  expect(spy).not.toHaveBeenCalled();
});

test("a process that starts while its peer has no LISTEN connection still reaches that peer", async () => {
  const [first, second] = [createBus(), createBus()];
  await first.bus.start();
  const startSpy = vi.spyOn(first.bus, "start").mockRejectedValue(new Error("connection refused"));
  await pool.query(`SELECT pg_terminate_backend(pid) ${FROM_LISTEN_CONNECTIONS}`);
  await expect.poll(countListenConnections).toBe(0);
  first.bus.publish(TOPIC, "while disconnected");
  await second.bus.start();
  startSpy.mockRestore();
  await expect.poll(() => second.onMissedEvents).toHaveBeenCalled();

  second.bus.publish(TOPIC, "after the reconnect");

  await expect.poll(() => first.onEvent.mock.calls).toEqual([["after the reconnect"]]);
});

test("a refused LISTEN leaves no connection open", async () => {
  const spy = vi.spyOn(pg.Client.prototype, "query");
  onTestFinished(() => spy.mockRestore());
  spy.mockRejectedValueOnce(new Error("cannot execute LISTEN during recovery"));

  await expect(createBus().bus.start()).rejects.toThrow("during recovery");

  await expect.poll(countListenConnections).toBe(0);
});

import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { setImmediate as waitForNextTurn, setTimeout as sleep } from "node:timers/promises";

import { SECOND_MS } from "@moonthread/core";
import pg from "pg";
import type { Logger } from "pino";

import { holdProcessLock } from "./processLock";

const CHANNEL = "moonthread";
/** PostgreSQL rejects a NOTIFY payload of 8,000 bytes or more; the remainder is for the envelope. */
const MAX_BATCH_BYTES = 7800;
const RETRY_DELAY_MS = SECOND_MS / 2;

/** Carries the payload type at compile time. */
export interface Topic<Payload> {
  name: string;
  readonly payloadType?: Payload;
}

interface Envelope {
  origin: string;
  events: [topicName: string, payload: unknown][];
}

/** Sends small events (ids, never content) to the other server processes through batched LISTEN/NOTIFY. */
export class ProcessBus {
  readonly processId: string = randomUUID();
  private readonly envelopePrefix = `{"origin":"${this.processId}"`;
  private readonly subscriptions = new EventEmitter();
  private readonly reconnectListeners: (() => void)[] = [];
  private pendingEvents: string[] = [];
  private flushPromise: Promise<void> | undefined;
  private listenClient: pg.Client | undefined;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {}

  /** Call after the commit: a NOTIFY inside a transaction serializes all commits. Local subscribers are not called. */
  publish<Payload>(topic: Topic<Payload>, payload: Payload): void {
    const event = JSON.stringify([topic.name, payload]);
    if (Buffer.byteLength(event) > MAX_BATCH_BYTES) {
      throw new Error(`payload of topic ${topic.name} exceeds ${MAX_BATCH_BYTES} bytes`);
    }
    this.pendingEvents.push(event);
    this.flushPromise ??= this.flushPendingEvents();
  }

  subscribe<Payload>(topic: Topic<Payload>, handler: (payload: Payload) => void | Promise<void>): void {
    this.subscriptions.on(topic.name, async (payload: Payload) => {
      try {
        await handler(payload);
      } catch (error) {
        this.logger.error({ err: error, topic: topic.name }, "bus subscriber failed");
      }
    });
  }

  /** `listener` runs after the LISTEN connection was lost and restored; events in between were missed. */
  onReconnect(listener: () => void): void {
    this.reconnectListeners.push(listener);
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: "moonthread-listen",
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND_MS,
    });
    this.listenClient = client;
    client.on("error", (error) => this.logger.warn({ reason: error.message }, "LISTEN connection failed"));
    client.on("notification", ({ payload = "" }) => this.dispatchEnvelope(payload));
    await client.connect();
    await holdProcessLock(client, this.processId);
    await client.query(`LISTEN ${CHANNEL}`);
    client.once("end", () => void this.reconnect());
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.flushPromise;
    await this.listenClient?.end();
  }

  private dispatchEnvelope(envelope: string): void {
    // PostgreSQL also notifies the publisher; its own envelopes are dropped unparsed.
    if (envelope.startsWith(this.envelopePrefix)) return;
    const { events } = JSON.parse(envelope) as Envelope;
    for (const [topicName, payload] of events) this.subscriptions.emit(topicName, payload);
  }

  private async reconnect(): Promise<void> {
    while (!this.isStopped) {
      try {
        await this.start();
        for (const listener of this.reconnectListeners) listener();
        return;
      } catch {
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  private async flushPendingEvents(): Promise<void> {
    await waitForNextTurn();
    while (this.pendingEvents.length > 0) {
      const events = this.pendingEvents;
      this.pendingEvents = [];
      try {
        await this.pool.query({
          name: "publish_bus_events",
          text: `SELECT count(pg_notify('${CHANNEL}', payload)) FROM string_to_table($1, E'\\n') AS payload`,
          values: [this.packEnvelopes(events).join("\n")],
        });
      } catch (error) {
        this.logger.warn({ err: error }, "NOTIFY failed");
        if (this.isStopped) break;
        this.pendingEvents = events.concat(this.pendingEvents);
        await sleep(RETRY_DELAY_MS);
      }
    }
    this.flushPromise = undefined;
  }

  private packEnvelopes(events: string[]): string[] {
    const batches: string[][] = [];
    let batch: string[] = [];
    let batchBytes = Infinity;
    for (const event of events) {
      const eventBytes = Buffer.byteLength(event) + 1;
      if (batchBytes + eventBytes > MAX_BATCH_BYTES) {
        batch = [];
        batchBytes = 0;
        batches.push(batch);
      }
      batch.push(event);
      batchBytes += eventBytes;
    }
    return batches.map((batchEvents) => `${this.envelopePrefix},"events":[${batchEvents.join()}]}`);
  }
}

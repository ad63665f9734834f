import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { setImmediate as waitForNextTurn, setTimeout as sleep } from "node:timers/promises";

import { SECOND_MS } from "@moonthread/core";
import pg from "pg";
import type { Logger } from "pino";

import { MAX_BATCH_BYTES, packEnvelopes, unpackEnvelope } from "./envelopes";
import { hasOtherProcesses, holdProcessLock } from "./processLock";

const CHANNEL = "moonthread";
const RETRY_DELAY_MS = SECOND_MS / 2;

/** Carries the payload type at compile time. */
export interface Topic<Payload> {
  name: string;
  readonly payloadType?: Payload;
}

const PEER_TOPIC: Topic<{ hasSkippedEvents: boolean }> = { name: "peer" };

/**
 * Sends small events (ids, never content) to the other server processes through batched LISTEN/NOTIFY. A process that
 * knows of no other skips its events. When a peer appears, it says so, because the peer may have needed the last few.
 */
export class ProcessBus {
  readonly processId: string = randomUUID();
  private readonly subscriptions = new EventEmitter();
  private readonly missedEventListeners: (() => void)[] = [];
  private pendingEvents: string[] = [];
  private flushPromise: Promise<void> | undefined;
  private listenClient: pg.Client | undefined;
  private hasPeers = false;
  private hasSkippedEvents = false;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {
    this.subscribe(PEER_TOPIC, ({ hasSkippedEvents }) => {
      if (!this.hasPeers) this.announceToPeers();
      if (hasSkippedEvents) this.reportMissedEvents();
    });
  }

  /** Call after the commit: a NOTIFY inside a transaction serializes all commits. Local subscribers are not called. */
  publish<Payload>(topic: Topic<Payload>, payload: Payload): void {
    if (!this.hasPeers) {
      this.hasSkippedEvents = true;
      return;
    }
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

  /** `listener` runs after the LISTEN connection was lost and restored, or when a peer reports skipped events. */
  onMissedEvents(listener: () => void): void {
    this.missedEventListeners.push(listener);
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
    try {
      // In this order, one of two processes that start together sees the other's lock, and the other is listening.
      await client.query(`LISTEN ${CHANNEL}`);
      await holdProcessLock(client, this.processId);
      if (await hasOtherProcesses(client)) this.announceToPeers();
    } catch (error) {
      // During a failover a standby accepts the connection but refuses LISTEN; each retry would leave one open.
      await client.end();
      throw error;
    }
    client.once("end", () => void this.reconnect());
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.flushPromise;
    await this.listenClient?.end();
  }

  private announceToPeers(): void {
    this.hasPeers = true;
    this.publish(PEER_TOPIC, { hasSkippedEvents: this.hasSkippedEvents });
    this.hasSkippedEvents = false;
  }

  private reportMissedEvents(): void {
    for (const listener of this.missedEventListeners) listener();
  }

  private dispatchEnvelope(envelope: string): void {
    for (const [topicName, payload] of unpackEnvelope(this.processId, envelope)) {
      this.subscriptions.emit(topicName, payload);
    }
  }

  private async reconnect(): Promise<void> {
    while (!this.isStopped) {
      try {
        await this.start();
        this.reportMissedEvents();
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
          values: [packEnvelopes(this.processId, events).join("\n")],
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
}

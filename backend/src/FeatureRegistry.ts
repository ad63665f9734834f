import { parseInput, type ClientFrame, type RouteDefinition } from "@moonthread/core";
import type { FastifyInstance } from "fastify";
import type { InferType, Schema } from "yup";

import type { ServerContext } from "./context";
import { mountRoute, type RouteHandler } from "./http/routes";
import type { JobType } from "./jobs/queue";
import type { JobHandler } from "./jobs/worker";
import type { Connection } from "./realtime/Connection";
import type { FrameHandler } from "./realtime/frameDispatch";

export type Feature = (registry: FeatureRegistry, context: ServerContext) => void | Promise<void>;

/** Collects each feature's entry points: REST routes, socket frames and jobs. */
export class FeatureRegistry {
  readonly frameHandlers = new Map<string, FrameHandler>();
  readonly jobHandlers = new Map<string, JobHandler>();
  readonly shutdownHooks: (() => void | Promise<void>)[] = [];

  constructor(
    private readonly context: ServerContext,
    /** For routes that need their own body parser: register a plugin, and call `mountRoute` in its scope. */
    readonly app: FastifyInstance,
  ) {}

  addRoute<Route extends RouteDefinition>(route: Route, handler: RouteHandler<Route>): void {
    mountRoute(this.context, this.app, route, handler);
  }

  /** `schema` describes the whole frame, `type` included. Handlers start in arrival order and may overlap. */
  addFrameHandler<FrameSchema extends Schema>(
    type: ClientFrame["type"],
    schema: FrameSchema,
    handler: (connection: Connection, frame: InferType<FrameSchema>) => void | Promise<void>,
  ): void {
    this.addUncheckedFrameHandler(type, (connection, frame) => handler(connection, parseInput(schema, frame)));
  }

  /** For a hot path: `handler` must validate the frame itself. */
  addUncheckedFrameHandler(type: ClientFrame["type"], handler: FrameHandler): void {
    this.frameHandlers.set(type, handler);
  }

  addJob<Payload>(jobType: JobType<Payload>, handler: (payload: Payload) => Promise<void>): void {
    this.jobHandlers.set(jobType.name, { run: (payload) => handler(payload as Payload) });
  }

  /** One process runs each tick. `handler` must catch up on missed ticks, and read the time from `context.clock`. */
  addRecurringJob(name: string, cronPattern: string, handler: () => Promise<void>): void {
    this.jobHandlers.set(name, { run: handler, cronPattern });
  }

  /** `hook` runs after requests, sockets and jobs have drained, while the database is still open. */
  addShutdownHook(hook: () => void | Promise<void>): void {
    this.shutdownHooks.push(hook);
  }
}

import { SECOND_MS } from "@moonthread/core";

import { Batcher } from "../concurrency/Batcher";
import type { ServerContext } from "../context";
import type { Connection } from "../realtime/Connection";
import { savePresence } from "./presence";

const RETRY_DELAY_MS = 2 * SECOND_MS;

/** Keeps `user_presence` in step with this process's sockets. */
export class PresenceTracker {
  private readonly inactiveConnections = new WeakSet<Connection>();
  private readonly batcher = new Batcher<string>((userIds) => this.saveBatch(userIds));
  private isStopped = false;

  constructor(private readonly context: ServerContext) {
    context.sockets.on("connect", ({ session }) => void this.saveUser(session.userId));
    context.sockets.on("disconnect", (connection) => {
      // A background socket that closes must not move the time at which the user was last seen.
      if (this.isActive(connection)) void this.saveUser(connection.session.userId);
    });
  }

  async setActive(connection: Connection, isActive: boolean): Promise<void> {
    if (this.isActive(connection) === isActive) return;
    if (isActive) this.inactiveConnections.delete(connection);
    else this.inactiveConnections.add(connection);
    await this.saveUser(connection.session.userId);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.batcher.waitUntilIdle();
  }

  private isActive(connection: Connection): boolean {
    return !this.inactiveConnections.has(connection);
  }

  private async saveUser(userId: string): Promise<void> {
    if (!this.isStopped) await this.batcher.submitItem(userId);
  }

  private async saveBatch(userIds: string[]): Promise<void> {
    const activeUserIds = userIds.filter((userId) =>
      this.context.sockets.listConnections(userId).some((connection) => this.isActive(connection)),
    );
    try {
      await savePresence(this.context, userIds, activeUserIds);
    } catch (error) {
      this.context.logger.warn({ err: error }, "saving presence failed");
      setTimeout(() => userIds.forEach((userId) => void this.saveUser(userId)), RETRY_DELAY_MS).unref();
    }
  }
}

import { SECOND_MS } from "@moonthread/core";
import { WebSocket } from "ws";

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
    context.sockets.on("connect", (connection) => void this.saveConnectionChange(connection));
    context.sockets.on("disconnect", (connection) => {
      // A background socket that closes must not move the time at which the user was last seen.
      if (this.isActive(connection)) void this.saveConnectionChange(connection);
    });
  }

  async setActive(connection: Connection, isActive: boolean): Promise<void> {
    if (this.isActive(connection) === isActive) return;
    if (isActive) this.inactiveConnections.delete(connection);
    else this.inactiveConnections.add(connection);
    await this.saveConnectionChange(connection);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.batcher.waitUntilIdle();
  }

  private isActive(connection: Connection): boolean {
    return !this.inactiveConnections.has(connection);
  }

  /** A user with another active socket on this process is online before and after the change. */
  private async saveConnectionChange(connection: Connection): Promise<void> {
    const { userId } = connection.session;
    const hasOtherActiveSocket = this.context.sockets
      .listConnections(userId)
      .some((other) => other !== connection && other.socket.readyState === WebSocket.OPEN && this.isActive(other));
    if (!hasOtherActiveSocket) await this.saveUser(userId);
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

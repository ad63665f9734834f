import { EventEmitter } from "node:events";

import { MINUTE_MS, SOCKET_CLOSE_UNAUTHENTICATED, type ServerFrame } from "@moonthread/core";

import type { Session } from "../auth/Session";
import type { Connection } from "./Connection";
import type { ProcessBus, Topic } from "./ProcessBus";

export const SOCKET_CLOSE_RESTART = 1012;

const FRAME_TOPIC: Topic<{ userId: string; frame: ServerFrame }> = { name: "frame" };
const REVOCATION_TOPIC: Topic<Session> = { name: "revocation" };

/** Indexes this process's connections by user, and routes frames to users on any process. */
export class SocketHub extends EventEmitter<{ connect: [Connection]; disconnect: [Connection] }> {
  private readonly connectionsByUser = new Map<string, readonly Connection[]>();
  private readonly recentlyRevokedSessionIds = new Set<string>();

  constructor(private readonly bus: ProcessBus) {
    super();
    bus.subscribe(FRAME_TOPIC, ({ userId, frame }) => this.sendLocally(userId, frame));
    bus.subscribe(REVOCATION_TOPIC, (session) => this.closeLocalSession(session));
    // Frames and revocations were missed. Reconnecting makes each client authenticate and catch up again.
    bus.onMissedEvents(() => {
      for (const connection of this.listAllConnections()) connection.socket.close(SOCKET_CLOSE_RESTART);
    });
  }

  addConnection(connection: Connection): void {
    const { userId } = connection.session;
    this.connectionsByUser.set(userId, this.listConnections(userId).concat(connection));
    this.emit("connect", connection);
  }

  removeConnection(connection: Connection): void {
    const { userId } = connection.session;
    const remainingConnections = this.listConnections(userId).filter((candidate) => candidate !== connection);
    if (remainingConnections.length > 0) this.connectionsByUser.set(userId, remainingConnections);
    else this.connectionsByUser.delete(userId);
    this.emit("disconnect", connection);
  }

  /** The user's connections on this process. */
  listConnections(userId: string): readonly Connection[] {
    return this.connectionsByUser.get(userId) ?? [];
  }

  listAllConnections(): Connection[] {
    return [...this.connectionsByUser.values()].flat();
  }

  /** Sends `frame` to every device of each user, on every process. It crosses NOTIFY, so it must hold no content. */
  sendToUsers(userIds: Iterable<string>, frame: ServerFrame): void {
    for (const userId of userIds) {
      this.sendLocally(userId, frame);
      this.bus.publish(FRAME_TOPIC, { userId, frame });
    }
  }

  /** Closes a revoked session's sockets on every process. */
  closeSession(session: Session): void {
    this.closeLocalSession(session);
    this.bus.publish(REVOCATION_TOPIC, session);
  }

  /** Detects a revocation that arrived while the socket's session lookup was in flight. */
  isRecentlyRevoked(session: Session): boolean {
    return this.recentlyRevokedSessionIds.has(session.id);
  }

  private sendLocally(userId: string, frame: ServerFrame): void {
    for (const connection of this.listConnections(userId)) connection.sendFrame(frame);
  }

  private closeLocalSession(session: Session): void {
    this.recentlyRevokedSessionIds.add(session.id);
    setTimeout(() => this.recentlyRevokedSessionIds.delete(session.id), MINUTE_MS).unref();
    for (const connection of this.listConnections(session.userId)) {
      if (connection.session.id === session.id) connection.socket.close(SOCKET_CLOSE_UNAUTHENTICATED);
    }
  }
}

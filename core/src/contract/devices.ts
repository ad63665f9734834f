import type { Instant } from "../dates";
import { pageQuerySchema } from "../schemas";
import { declareResponse, defineRoute, type Page } from "./route";

export interface SignedInDevice {
  /** The session's id. */
  id: string;
  name: string | null;
  isCurrent: boolean;
  createdAt: Instant;
  /** Accurate to one hour. */
  lastUsedAt: Instant;
}

export const deviceRoutes = {
  listDevices: defineRoute({
    method: "GET",
    path: "/me/devices",
    summary: "List the user's sessions, newest first.",
    query: pageQuerySchema,
    response: declareResponse<Page<SignedInDevice>>(),
  }),
  revokeDevice: defineRoute({
    method: "DELETE",
    path: "/me/devices/:id",
    summary: "Revoke one session, with its sockets and media links.",
    response: declareResponse(),
  }),
  revokeOtherDevices: defineRoute({
    method: "DELETE",
    path: "/me/devices",
    summary: "Revoke every session except the requesting one.",
    response: declareResponse(),
  }),
};

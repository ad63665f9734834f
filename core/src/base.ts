// What the app needs to start. It loads the schemas (./contract) and the lunar tables (./lunar) on demand.
export * from "./calendar";
export type * from "./contract";
export { endpoints as api } from "./contract/endpoints";
export { buildRoutePath } from "./contract/route";
export { SOCKET_CLOSE_UNAUTHENTICATED, SOCKET_PATH } from "./contract/socket";
export * from "./dates";
export * from "./errors";
export * from "./limits";
export * from "./mediaLimits";
export * from "./text";
export * from "./visibility";

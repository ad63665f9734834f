import type { PushSender } from "./PushSender";

export const socketPushSender: PushSender = {};

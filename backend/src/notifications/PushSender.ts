export type PushSender = Record<never, never>;

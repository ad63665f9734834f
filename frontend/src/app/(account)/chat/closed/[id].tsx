import { lazy, type ReactNode } from "react";

// Taken from the Chat tab's chunk. Imported by two routes, the thread and its players would be in the shared chunk.
const ClosedChatScreen = lazy(async () => ({ default: (await import("../../(tabs)/chat")).ClosedChatScreen }));

/** The web router passes the default export to `lazy`, which throws when it resolves to another lazy component. */
export default function ClosedChatRoute(): ReactNode {
  return <ClosedChatScreen />;
}

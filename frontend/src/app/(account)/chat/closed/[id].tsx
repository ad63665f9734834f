import { lazy } from "react";

// Taken from the Chat tab's chunk. Imported by two routes, the thread and its players would be in the first load.
export default lazy(async () => ({ default: (await import("../../(tabs)/chat")).ClosedChatScreen }));

import { queryKeys } from "@/api/queryKeys";

export const chatQueryKeys = {
  state: [...queryKeys.chat, "state"],
  presence: [...queryKeys.chat, "presence"],
  closedChats: [...queryKeys.chat, "closedChats"],
  /** The root of search results and the media grid. */
  messageLists: [...queryKeys.chat, "messageLists"],
} as const;

import { queryKeys } from "@/api/queryKeys";

export const assistantKeys = {
  status: [...queryKeys.assistant, "status"],
  conversations: [...queryKeys.assistant, "conversations"],
  /** Followed by the conversation's id. */
  messages: [...queryKeys.assistant, "messages"],
} as const;

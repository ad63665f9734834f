import { ApiError } from "@moonthread/core/base";

const USER_MESSAGES = {
  full: "The server has run out of space, so this file wasn't saved. Please try again later.",
  unreachable: "Files can't be reached right now. Please try again in a moment.",
  damaged: "This file is damaged on the server and can't be opened.",
};

export type StorageFailureReason = keyof typeof USER_MESSAGES;

/** A fault of the store. `message` is for the user and `detail` for the operator's log. */
export class StorageError extends ApiError {
  constructor(
    readonly reason: StorageFailureReason,
    readonly detail: string,
  ) {
    super(reason === "damaged" ? "internal" : "unavailable", USER_MESSAGES[reason]);
  }
}

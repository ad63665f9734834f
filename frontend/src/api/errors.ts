import { ApiError } from "@moonthread/core/base";

/** The request got no answer from our server: no connection, a timeout, or a proxy's error page. */
export class NetworkError extends Error {}

/** A 4xx answer: repeating the same request cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.statusCode < 500;
}

/** The text to show a user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof NetworkError) return "Can't reach Moonthread. Check your connection and try again.";
  return "Something went wrong. Please try again.";
}

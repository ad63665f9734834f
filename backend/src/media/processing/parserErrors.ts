import { ApiError } from "@moonthread/core";

/** Parsers and decoders report malformed input with untyped errors. */
export function convertParserError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return new ApiError("unsupported_media", "That file seems to be damaged, so it can't be opened.");
}

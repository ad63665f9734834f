import type { IncomingMessage } from "node:http";
import { finished, PassThrough } from "node:stream";

import { ApiError, MINUTE_MS } from "@moonthread/core";

const STALL_TIMEOUT_MS = 5 * MINUTE_MS;

/** Yields the request body, and throws before its end unless its size is from `minBytes` to `maxBytes`. */
export async function* readBody(request: IncomingMessage, minBytes: number, maxBytes: number): AsyncGenerator<Buffer> {
  request.setTimeout(STALL_TIMEOUT_MS);
  // Iterating `request` itself would copy its buffered pieces into one, and would close the connection on a refusal.
  const pieces = request.pipe(new PassThrough({ objectMode: true }));
  finished(request, (error) => {
    if (error) pieces.destroy(new ApiError("invalid_input", "The upload was interrupted."));
  });
  let receivedBytes = 0;
  try {
    for await (const piece of pieces as AsyncIterable<Buffer>) {
      receivedBytes += piece.length;
      if (receivedBytes > maxBytes) throw new ApiError("too_large", `This upload can have up to ${maxBytes} bytes.`);
      yield piece;
    }
  } finally {
    // Discards what is left: many clients read no response until they have sent everything.
    request.unpipe(pieces).resume();
  }
  if (receivedBytes < minBytes) {
    throw new ApiError("invalid_input", "Part of that file didn't arrive. Please try again.");
  }
}

export const ERROR_STATUS_CODES = {
  invalid_input: 400,
  invalid_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  stale_version: 409,
  not_paired: 409,
  upload_expired: 410,
  too_large: 413,
  storage_full: 413,
  unsupported_media: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  daily_limit: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** `message` is written for the user: the app displays it unchanged. */
export interface ErrorDetail {
  code: ErrorCode;
  message: string;
}

export interface ErrorBody {
  error: ErrorDetail;
}

/** An error response: the server throws it to send one, and the app's client throws it on receiving one. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.statusCode = ERROR_STATUS_CODES[code];
  }
}

/** The only 404: a hidden record must be indistinguishable from a missing one. */
export function createNotFoundError(): ApiError {
  return new ApiError("not_found", "This isn't available any more.");
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

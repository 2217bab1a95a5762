export const ERROR_STATUSES = {
  invalid_input: 400,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 502,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/**
 * Thrown by a route to answer `{ error: code }` with the status of `code`.
 * `message` is logged and never sent, so it must not quote request data or a key.
 */
export class HttpError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

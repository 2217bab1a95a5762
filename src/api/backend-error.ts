export type BackendErrorKind =
  | 'network'
  | 'timeout'
  | 'invalidInput'
  | 'notFound'
  | 'rateLimited'
  | 'unavailable'
  /** A success status with a body that is not the backend's, such as a captive portal's sign-in page. */
  | 'unexpectedResponse';

type BackendErrorOptions = { retryAfterMs?: number | null; cause?: unknown };

/** The one error that a backend request throws. */
export class BackendError extends Error {
  override readonly name = 'BackendError';
  readonly kind: BackendErrorKind;
  /** The delay that the Retry-After header asks for, or `null` without one. */
  readonly retryAfterMs: number | null;

  constructor(kind: BackendErrorKind, { retryAfterMs = null, cause }: BackendErrorOptions = {}) {
    super(`backend request failed: ${kind}`, { cause });
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}

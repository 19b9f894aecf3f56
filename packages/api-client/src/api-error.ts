import type { ErrorReply } from './types';

/**
 * `offline`: no reply in time, or a reply that is not the API's, such as a captive portal's.
 * `signed_out`: there is no session, or the server has ended it.
 */
export type ApiErrorCode = ErrorReply['error'] | 'limit_reached' | 'offline' | 'signed_out';

const TRANSIENT_CODES: ApiErrorCode[] = [
  'offline',
  'rate_limited',
  'unavailable',
  'internal_error',
];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The body of the server's refusal, with `retryAfterSeconds` and `invalidIndexes`. */
  readonly reply: Omit<ErrorReply, 'error'> | undefined;

  constructor(
    code: ApiErrorCode,
    message: string,
    options: { reply?: ErrorReply; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.code = code;
    this.reply = options.reply;
  }
}

export function isApiError(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.some((code) => isApiError(error, code));
}

import { z } from 'zod';

const STATUS_CODES = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  payment_required: 402,
  not_found: 404,
  story_changed: 409,
  receipt_in_use: 409,
  payload_too_large: 413,
  invalid_receipt: 422,
  receipt_expired: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

type ErrorCode = keyof typeof STATUS_CODES;

export const ErrorReplySchema = z
  .object({
    error: z.enum(Object.keys(STATUS_CODES) as ErrorCode[]),
    message: z.string(),
    retryAfterSeconds: z.int().optional(),
    invalidIndexes: z.array(z.int()).optional().describe('The invalid `changes` of a push.'),
  })
  .meta({ id: 'ErrorReply' });

type ErrorReply = z.infer<typeof ErrorReplySchema>;

/** A refusal that the client receives as an `ErrorReply`. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly body: ErrorReply;

  constructor(code: ErrorCode, message: string, details?: Omit<ErrorReply, 'error' | 'message'>) {
    super(message);
    this.statusCode = STATUS_CODES[code];
    this.body = { error: code, message, ...details };
  }
}

const MAX_ISSUE_LENGTH = 200;

export function createValidationError({ issues }: z.ZodError): HttpError {
  const message = issues
    .slice(0, 3)
    .map((issue) => `${issue.path.join('.')}: ${issue.message}`.slice(0, MAX_ISSUE_LENGTH))
    .join('; ');
  const indexes = issues.flatMap(({ path: [property, index] }) =>
    property === 'changes' && typeof index === 'number' ? [index] : [],
  );
  const details = indexes.length > 0 ? { invalidIndexes: [...new Set(indexes)] } : {};
  return new HttpError('invalid_request', message, details);
}

/** The client receives `message`. Only the log receives `cause`. */
export function createUnavailableError(message: string, cause: unknown): HttpError {
  return Object.assign(new HttpError('unavailable', message), { cause });
}

import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

export interface LogOptions {
  level: string;
  stream?: { write(line: string): void };
}

interface LoggedError {
  [property: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Copies a fixed set of properties: database errors carry row values in their other ones. */
export function serializeError(error: unknown): LoggedError {
  // Drizzle's message and stack list the query's parameters.
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  return {
    type: error.name,
    message: error.message,
    stack: error.stack ?? '',
    code: 'code' in error ? error.code : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route's pattern, because a story id in a URL tells which work someone reads. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url };
}

export function createLoggerOptions(options: LogOptions) {
  return { ...options, serializers: { req: serializeRequest, err: serializeError } };
}

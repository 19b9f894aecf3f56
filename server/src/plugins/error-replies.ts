import type { FastifyError } from 'fastify';
import fastifyPlugin from 'fastify-plugin';

import { HttpError } from '../errors';

function toHttpError(error: FastifyError | HttpError, bodyLimit: number): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new HttpError('payload_too_large', `The request body exceeds ${bodyLimit} bytes`);
  }
  if (statusCode < 500) return new HttpError('invalid_request', error.message);
  return new HttpError('internal_error', 'The server could not complete the request');
}

/** Turns every error into an `ErrorReply`. */
export const errorRepliesPlugin = fastifyPlugin((app, _options, done) => {
  app.setErrorHandler<FastifyError | HttpError>((error, request, reply) => {
    const { statusCode, body } = toHttpError(error, request.routeOptions.bodyLimit);
    if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
    if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
    return reply.code(statusCode).send(body);
  });
  done();
});

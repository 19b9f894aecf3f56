import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ErrorReplySchema } from '../errors';

export const NoContentSchema = z.undefined().describe('No content');

export function describeErrors<Status extends number>(...statusCodes: Status[]) {
  const entries = statusCodes.map((statusCode) => [statusCode, ErrorReplySchema]);
  return Object.fromEntries(entries) as Record<Status, typeof ErrorReplySchema>;
}

/** Collects the routes' schemas for `app.swagger()`, which produces `openapi.json`. */
export const openApiPlugin = fastifyPlugin(async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tuckleaf API', version: '1.0.0' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
      security: [{ accessToken: [] }],
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
});

import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { AppContext } from '../context';
import { pingDatabase } from '../database/connection';
import { createUnavailableError } from '../errors';
import { describeErrors } from '../plugins/openapi';

export const healthRoutes: FastifyPluginCallbackZod<AppContext> = (app, { database }, done) => {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        operationId: 'checkHealth',
        summary: 'Check that this instance can reach its database',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }), ...describeErrors(503) },
      },
    },
    async () => {
      await pingDatabase(database).catch((error: unknown) => {
        throw createUnavailableError('The database is unreachable', error);
      });
      return { status: 'ok' as const };
    },
  );
  done();
};

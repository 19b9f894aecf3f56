import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { AppContext } from '../context';
import { HttpError } from '../errors';
import { describeErrors } from '../plugins/openapi';
import { computeStats } from './compute-stats';
import { getPeriod } from './period';
import { loadActivity } from './repository';
import { StatsQuerySchema, StatsSchema } from './schemas';

export const statsRoutes: FastifyPluginCallbackZod<AppContext> = (
  app,
  { database, getTime },
  done,
) => {
  app.get(
    '/stats',
    {
      schema: {
        operationId: 'getStats',
        summary: "Read reading stats, with days counted in the reader's time zone",
        querystring: StatsQuerySchema,
        response: { 200: StatsSchema, ...describeErrors(400, 401, 402, 429) },
      },
    },
    async ({ account, query }) => {
      if (account.tier !== 'unlimited') {
        throw new HttpError('payment_required', 'Stats require the unlimited tier');
      }
      const period = getPeriod(query, getTime());
      return computeStats(await loadActivity(database, account.userId, period), period);
    },
  );
  done();
};

import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { AppContext } from '../context';
import { describeErrors, NoContentSchema } from '../plugins/openapi';
import { deleteAccount } from './repository';
import { AccountDetailsSchema, toAccountDetails } from './schemas';

export const accountRoutes: FastifyPluginCallbackZod<AppContext> = (
  app,
  { database, rateLimiter },
  done,
) => {
  app.get(
    '/account',
    {
      schema: {
        operationId: 'getAccount',
        summary: 'Read the tier and the synced story count',
        response: { 200: AccountDetailsSchema, ...describeErrors(401, 429) },
      },
    },
    (request) => toAccountDetails(request.account),
  );

  app.delete(
    '/account',
    {
      schema: {
        operationId: 'deleteAccount',
        summary: 'Delete the account and all its rows',
        response: { 204: NoContentSchema, ...describeErrors(401, 429) },
      },
    },
    async ({ account }, reply) => {
      await deleteAccount(database, account);
      await rateLimiter.deleteCounters([account.userId, account.email]);
      return reply.code(204).send();
    },
  );
  done();
};

import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import { getAccount } from '../account/repository';
import { AccountDetailsSchema, toAccountDetails } from '../account/schemas';
import type { AppContext } from '../context';
import { describeErrors } from '../plugins/openapi';
import { applyStoryLimit } from '../sync/service';
import { ReceiptSchema } from './schemas';
import { redeemReceipt } from './service';

export const billingRoutes: FastifyPluginCallbackZod<AppContext> = (app, context, done) => {
  const { database, rateLimiter, getTime } = context;
  app.post(
    '/billing/receipt',
    {
      schema: {
        operationId: 'submitReceipt',
        summary: "Verify a store's receipt and update the tier",
        body: ReceiptSchema,
        response: { 200: AccountDetailsSchema, ...describeErrors(400, 401, 409, 422, 429, 503) },
      },
    },
    async ({ account: { userId }, body }) => {
      await rateLimiter.countRequest('receiptsPerAccount', userId);
      await redeemReceipt(context, userId, body);
      const account = await getAccount(database, userId, getTime());
      return toAccountDetails(await applyStoryLimit(database, account, getTime()));
    },
  );
  done();
};

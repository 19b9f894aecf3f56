import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { AppContext } from '../context';
import { describeErrors, NoContentSchema } from '../plugins/openapi';
import { getClientNetwork } from '../rate-limits/client-network';
import {
  CodeRequestSchema,
  RefreshRequestSchema,
  TokenReplySchema,
  VerifyRequestSchema,
} from './schemas';
import { endSession, refreshSession, sendCode, verifyCode } from './service';

export const authRoutes: FastifyPluginCallbackZod<AppContext> = (app, context, done) => {
  const { rateLimiter } = context;
  app.addHook('onRequest', async ({ ip }) => {
    await rateLimiter.countRequest('authRequestsPerClient', getClientNetwork(ip));
  });

  app.post(
    '/auth/code',
    {
      schema: {
        operationId: 'requestCode',
        summary: 'Email a one-time sign-in code',
        security: [],
        body: CodeRequestSchema,
        response: { 204: NoContentSchema, ...describeErrors(400, 429, 503) },
      },
    },
    async ({ body, ip }, reply) => {
      await rateLimiter.countRequest('codesPerClient', getClientNetwork(ip));
      await rateLimiter.countRequest('codesPerAddress', body.email);
      await rateLimiter.countRequest('dailyCodesPerAddress', body.email);
      await sendCode(context, body.email);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        operationId: 'verifyCode',
        summary: 'Exchange a code for tokens, creating the account if it is new',
        security: [],
        body: VerifyRequestSchema,
        response: { 200: TokenReplySchema, ...describeErrors(400, 429) },
      },
    },
    ({ body }) => verifyCode(context, body.email, body.code),
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        operationId: 'refreshSession',
        summary: 'Exchange a refresh token for new tokens',
        security: [],
        body: RefreshRequestSchema,
        response: { 200: TokenReplySchema, ...describeErrors(400, 401, 429) },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    {
      schema: {
        operationId: 'signOut',
        summary: "Revoke one session's tokens",
        security: [],
        body: RefreshRequestSchema,
        response: { 204: NoContentSchema, ...describeErrors(400, 429) },
      },
    },
    async ({ body }, reply) => {
      await endSession(context, body.refreshToken);
      return reply.code(204).send();
    },
  );
  done();
};

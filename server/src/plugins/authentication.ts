import fastifyPlugin from 'fastify-plugin';

import { findSessionAccount, type Account } from '../account/repository';
import type { AppContext } from '../context';
import { HttpError } from '../errors';
import { applyStoryLimit } from '../sync/service';

declare module 'fastify' {
  interface FastifyRequest {
    /** Read from the database for each request, so a token's `tier` claim grants nothing. */
    account: Account;
  }
}

/** Requires an access token on every route of the enclosing scope, before the body is read. */
export const authenticationPlugin = fastifyPlugin<AppContext>(
  (app, { database, secrets, rateLimiter, getTime }, done) => {
    app.decorateRequest('account');
    app.addHook('onRequest', async (request) => {
      const now = getTime();
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const sessionId = token && (await secrets.verifyAccessToken(token, now));
      const account = sessionId && (await findSessionAccount(database, sessionId, now));
      if (!account) {
        throw new HttpError('unauthorized', 'The access token is missing, invalid or expired');
      }
      await rateLimiter.countRequest('requestsPerAccount', account.userId);
      request.account = await applyStoryLimit(database, account, now);
    });
    done();
  },
);

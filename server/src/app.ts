import compress from '@fastify/compress';
import fastify, { type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';

import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { createSecrets } from './auth/secrets';
import { billingRoutes } from './billing/routes';
import type { AppContext } from './context';
import { createValidationError } from './errors';
import { healthRoutes } from './health/routes';
import { DEFAULT_RECORD_LIMIT, MAX_BODY_BYTES, RATE_LIMITS, type RateLimits } from './limits';
import { createLoggerOptions, type LogOptions } from './logging';
import { authenticationPlugin } from './plugins/authentication';
import { browserLibraryPlugin } from './plugins/browser-library';
import { connectionDrainingPlugin } from './plugins/connection-draining';
import { errorRepliesPlugin } from './plugins/error-replies';
import { maintenancePlugin } from './plugins/maintenance';
import { openApiPlugin } from './plugins/openapi';
import { securityPlugin } from './plugins/security';
import { createRateLimiter } from './rate-limits/rate-limiter';
import { statsRoutes } from './stats/routes';
import { syncRoutes } from './sync/routes';

const REQUEST_TIMEOUT_MS = 60_000;
const MIN_COMPRESSED_BYTES = 4_096;

export interface AppDependencies extends Pick<
  AppContext,
  'database' | 'mailer' | 'storeClients' | 'getTime'
> {
  tokenSecret: string;
  log: LogOptions;
  rateLimits?: RateLimits;
  recordLimit?: number;
  allowedOrigins?: (string | RegExp)[];
  trustedProxies?: string[];
  webDirectory?: string;
}

const authenticatedRoutes: FastifyPluginAsync<AppContext> = async (app, context) => {
  await app.register(authenticationPlugin, context);
  await app.register(accountRoutes, context);
  await app.register(syncRoutes, context);
  await app.register(statsRoutes, context);
  await app.register(billingRoutes, context);
};

const apiRoutes: FastifyPluginAsync<AppContext> = async (app, context) => {
  app.addHook('onRequest', (_request, reply, next) => {
    reply.header('cache-control', 'no-store');
    next();
  });
  await app.register(healthRoutes, context);
  await app.register(authRoutes, context);
  await app.register(authenticatedRoutes, context);
};

export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { database, mailer, storeClients, getTime, rateLimits = RATE_LIMITS } = dependencies;
  const secrets = await createSecrets(dependencies.tokenSecret);
  const rateLimiter = createRateLimiter(database, secrets, rateLimits, getTime);
  const context: AppContext = {
    database,
    mailer,
    storeClients,
    secrets,
    rateLimiter,
    recordLimit: dependencies.recordLimit ?? DEFAULT_RECORD_LIMIT,
    getTime,
  };

  const app = fastify({
    logger: createLoggerOptions(dependencies.log),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: dependencies.trustedProxies,
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: createValidationError(error) } : { value: data };
  });

  await app.register(errorRepliesPlugin);
  await app.register(connectionDrainingPlugin);
  await app.register(openApiPlugin);
  await app.register(securityPlugin, { allowedOrigins: dependencies.allowedOrigins ?? [] });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    globalDecompression: false,
  });
  await app.register(maintenancePlugin, context);
  await app.register(browserLibraryPlugin, { webDirectory: dependencies.webDirectory });
  await app.register(apiRoutes, context);
  return app;
}

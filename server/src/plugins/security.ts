import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';

/** Firefox gives each installation a random origin, so extensions cannot be listed one by one. */
const EXTENSION_ORIGIN = /^(chrome|moz)-extension:\/\/[\w-]+$/;
const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

/** Security headers and CORS. The API uses no cookies, so an origin alone authorises nothing. */
export const securityPlugin = fastifyPlugin<{ allowedOrigins: (string | RegExp)[] }>(
  async (app, { allowedOrigins }) => {
    await app.register(helmet, {
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          // The browser library runs SQLite as WebAssembly in a worker.
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          workerSrc: ["'self'"],
          imgSrc: ["'self'", 'data:'],
          fontSrc: ["'self'", 'data:'],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
        },
      },
      crossOriginEmbedderPolicy: true,
      xFrameOptions: { action: 'deny' },
    });
    await app.register(cors, {
      origin: [EXTENSION_ORIGIN, ...allowedOrigins],
      methods: ['GET', 'POST', 'DELETE'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  },
);

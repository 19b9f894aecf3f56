import { join, resolve, sep } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';

import { HttpError } from '../errors';

function isPageRequest({ method, headers }: FastifyRequest): boolean {
  return ['GET', 'HEAD'].includes(method) && (headers.accept ?? '').includes('text/html');
}

/** Serves the build in `webDirectory`. A page request that matches no route gets `index.html`. */
export const browserLibraryPlugin = fastifyPlugin<{ webDirectory?: string }>(
  async (app, { webDirectory }) => {
    if (webDirectory) {
      const root = resolve(webDirectory);
      // Vite puts a content hash in the name of every file in `assets`.
      const assetsPrefix = join(root, 'assets') + sep;
      await app.register(fastifyStatic, {
        root,
        dotfiles: 'ignore',
        cacheControl: false,
        setHeaders(response, filePath) {
          const isHashed = filePath.startsWith(assetsPrefix);
          response.setHeader(
            'cache-control',
            isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
    }
    app.setNotFoundHandler((request, reply) => {
      if (webDirectory && isPageRequest(request)) return reply.sendFile('index.html');
      throw new HttpError('not_found', `No ${request.method} route matches the path`);
    });
  },
);

import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { AppContext } from '../context';
import { createValidationError } from '../errors';
import { MAX_PUSH_BODY_BYTES } from '../limits';
import { describeErrors, NoContentSchema } from '../plugins/openapi';
import { readPage } from './pages';
import { assertStoryDeleted, createPushReply, createStoryDeletion } from './push-messages';
import { createPageSource } from './repository';
import {
  BatchSizeSchema,
  DeleteStoryQuerySchema,
  LimitReachedSchema,
  PullPageSchema,
  PullQuerySchema,
  PushRequestSchema,
  PushResultSchema,
  StoryParamsSchema,
} from './schemas';
import { pushChanges } from './service';

/** Records were validated when they were pushed, so replies skip a second validation. */
const compileRecordSerializer = () => (body: unknown) => JSON.stringify(body);

export const syncRoutes: FastifyPluginCallbackZod<AppContext> = (app, context, done) => {
  app.get(
    '/sync',
    {
      serializerCompiler: compileRecordSerializer,
      schema: {
        operationId: 'pullChanges',
        summary: 'Read one page of the records that changed after `since`',
        querystring: PullQuerySchema,
        response: { 200: PullPageSchema, ...describeErrors(400, 401, 429) },
      },
    },
    (request) =>
      readPage(createPageSource(context.database, request.account.userId), request.query),
  );

  app.post(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BODY_BYTES,
      serializerCompiler: compileRecordSerializer,
      preValidation: (request, _reply, next) => {
        const { error } = BatchSizeSchema.safeParse(request.body);
        next(error && createValidationError(error));
      },
      schema: {
        operationId: 'pushChanges',
        summary: 'Merge a batch of changes',
        body: PushRequestSchema,
        response: {
          200: PushResultSchema,
          403: LimitReachedSchema,
          ...describeErrors(400, 401, 413, 429),
        },
      },
    },
    async (request, reply) => {
      const result = await pushChanges(context, request.account.userId, request.body);
      const { statusCode, body } = createPushReply(result);
      return reply.code(statusCode).send(body);
    },
  );

  app.delete(
    '/stories/:id',
    {
      schema: {
        operationId: 'deleteStory',
        summary: 'Replace a story and its records with a tombstone',
        params: StoryParamsSchema,
        querystring: DeleteStoryQuerySchema,
        response: { 204: NoContentSchema, ...describeErrors(400, 401, 409, 429) },
      },
    },
    async (request, reply) => {
      const deletion = createStoryDeletion(request.params.id, request.query);
      assertStoryDeleted(await pushChanges(context, request.account.userId, deletion));
      return reply.code(204).send();
    },
  );
  done();
};

import { z } from 'zod';

import { MAX_BATCH_SIZE, MAX_PAGE_SIZE } from '../limits';
import { IdSchema, SyncChangeSchema, SyncRecordSchema, TimestampSchema } from './record-schemas';

const ClientIdSchema = z.string().regex(/^[\w-]{1,64}$/);
const QueryTimestampSchema = z.coerce.number().int().min(0);

export const PushRequestSchema = z.strictObject({
  clientId: ClientIdSchema.describe('Random, and new at each sign-in.'),
  changes: z.array(SyncChangeSchema).max(MAX_BATCH_SIZE),
});

/** Checked first, so that an oversized batch is refused before its changes are validated. */
export const BatchSizeSchema = z.object({ changes: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

const RejectionSchema = z
  .object({
    index: z.int().describe('The index in `changes`.'),
    storyId: IdSchema.nullable(),
    reason: z.enum([
      'limit_reached',
      'account_full',
      'story_deleted',
      'story_changed',
      'incomplete',
    ]),
  })
  .meta({ id: 'Rejection' });

export const PushResultSchema = z
  .object({
    records: z.array(SyncRecordSchema),
    rejections: z.array(RejectionSchema),
    previousCursor: TimestampSchema,
    cursor: TimestampSchema,
  })
  .meta({ id: 'PushResult' });

export const LimitReachedSchema = PushResultSchema.extend({
  error: z.literal('limit_reached'),
  message: z.string(),
}).describe('The free limit refused a story. The rest of the batch is stored.');

export const PullQuerySchema = z.strictObject({
  since: QueryTimestampSchema.default(0),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
  scope: z
    .enum(['all', 'stories'])
    .default('all')
    .describe('`stories`: stories and progress only.'),
});

export const PullPageSchema = z
  .object({ records: z.array(SyncRecordSchema), cursor: TimestampSchema, hasMore: z.boolean() })
  .meta({ id: 'PullPage' });

export const StoryParamsSchema = z.strictObject({ id: IdSchema });

export const DeleteStoryQuerySchema = z
  .strictObject({
    clientId: ClientIdSchema.optional(),
    updatedAt: QueryTimestampSchema.optional(),
    since: QueryTimestampSchema.optional().describe(
      'Refuses with 409 if the story has changes after this cursor.',
    ),
  })
  .refine(({ clientId, updatedAt }) => (clientId === undefined) === (updatedAt === undefined), {
    error: 'clientId and updatedAt must be given together',
  });

export type PushRequest = z.infer<typeof PushRequestSchema>;
export type PushResult = z.infer<typeof PushResultSchema>;
export type Rejection = z.infer<typeof RejectionSchema>;
export type PullQuery = z.infer<typeof PullQuerySchema>;
export type PullPage = z.infer<typeof PullPageSchema>;
export type DeleteStoryQuery = z.infer<typeof DeleteStoryQuerySchema>;

import { z } from 'zod';

const MAX_METADATA_JSON_LENGTH = 64_000;

export const TimestampSchema = z.int().min(0);
export const IdSchema = z.guid();
const CountSchema = z.int().min(0);
const NameSchema = z.string().max(300);
const NamesSchema = z.array(NameSchema).max(1_000);
const StoryTagIdSchema = z.string().regex(/^[0-9a-f-]{36}:[0-9a-f-]{36}$/);

function createFieldSchema<Value extends z.ZodType>(value: Value) {
  return z.strictObject({ value, updatedAt: TimestampSchema });
}

/** Stamped by creation, Undo and "Include in sync". A deleted record is a `Tombstone`. */
const IsDeletedSchema = createFieldSchema(z.literal(false));

const MetadataSchema = z
  .strictObject({
    sourceWorkId: z.string().min(1).max(32),
    title: z.string().max(1_000),
    authors: NamesSchema,
    summary: z.string().max(5_000),
    rating: NameSchema,
    warnings: NamesSchema,
    categories: NamesSchema,
    fandoms: NamesSchema,
    relationships: NamesSchema,
    characters: NamesSchema,
    freeformTags: NamesSchema,
    series: z.array(z.strictObject({ name: NameSchema, part: z.number().nullable() })).max(1_000),
    language: NameSchema,
    words: CountSchema,
    chaptersPublished: CountSchema,
    chaptersTotal: CountSchema.nullable(),
    isComplete: z.boolean(),
    publishedAt: z.iso.date(),
    updatedAt: z.iso.date(),
  })
  .partial()
  .refine((metadata) => JSON.stringify(metadata).length <= MAX_METADATA_JSON_LENGTH, {
    error: `Too big: expected at most ${MAX_METADATA_JSON_LENGTH} characters of JSON`,
  })
  .meta({ id: 'Metadata', description: 'An absent property is unknown.' });

const StorySchema = z.strictObject({
  type: z.literal('story'),
  id: IdSchema,
  addedAt: TimestampSchema,
  metadata: createFieldSchema(MetadataSchema),
  status: createFieldSchema(
    z.strictObject({
      status: z.enum(['Saved', 'Reading', 'Paused', 'CaughtUp', 'Finished', 'Dropped']),
      finishedAt: TimestampSchema.nullable(),
    }),
  ),
  userRating: createFieldSchema(z.int().min(0).max(5).nullable()),
  lastOpenedAt: createFieldSchema(TimestampSchema.nullable()),
  isDeleted: IsDeletedSchema,
});

const StoryChangeSchema = StorySchema.partial()
  .extend({ type: z.literal('story'), id: IdSchema })
  .meta({ id: 'StoryChange' });

const StoryRecordSchema = StorySchema.extend({
  generation: TimestampSchema.describe('Changes when the story starts to sync again.'),
  isSuspended: z.boolean().describe('The story exceeds the free limit after a downgrade.'),
}).meta({ id: 'StoryRecord' });

const ProgressRecordSchema = z
  .strictObject({
    type: z.literal('progress'),
    id: IdSchema.describe('The story id.'),
    position: createFieldSchema(
      z.strictObject({
        chapterIndex: z.int(),
        offsetRatio: z.number().min(0).max(1),
        overallPercent: z.number().min(0).max(100),
        deviceId: z.string().max(100),
      }),
    ),
    overriddenAt: TimestampSchema.describe('The latest override that the sender knows, or 0.'),
  })
  .meta({ id: 'ProgressRecord' });

const HighlightRecordSchema = z
  .strictObject({
    type: z.literal('highlight'),
    id: IdSchema,
    storyId: IdSchema,
    createdAt: TimestampSchema,
    anchor: createFieldSchema(
      z.strictObject({
        chapterIndex: z.int(),
        quote: z.string().max(5_000),
        prefix: z.string().max(32),
        suffix: z.string().max(32),
      }),
    ),
    color: createFieldSchema(z.enum(['yellow', 'green', 'blue', 'pink'])),
    isDeleted: IsDeletedSchema,
  })
  .meta({ id: 'HighlightRecord' });

const HighlightChangeSchema = HighlightRecordSchema.partial({
  createdAt: true,
  anchor: true,
  color: true,
  isDeleted: true,
}).meta({ id: 'HighlightChange' });

const BaseRevisionSchema = IdSchema.describe(
  'The `revision` whose `body` the sender last applied.',
);

const NoteSchema = z.strictObject({
  type: z.literal('note'),
  id: IdSchema,
  storyId: IdSchema,
  isConflictCopy: z.boolean(),
  target: createFieldSchema(
    z.strictObject({
      scope: z.enum(['story', 'chapter', 'highlight']),
      chapterIndex: z.int().nullable(),
      highlightId: IdSchema.nullable(),
    }),
  ),
  body: createFieldSchema(z.string().max(10_000)),
  isDeleted: IsDeletedSchema,
});

const NoteChangeSchema = NoteSchema.partial({ isConflictCopy: true, body: true, isDeleted: true })
  .extend({ baseRevision: BaseRevisionSchema.optional() })
  .meta({ id: 'NoteChange' });

const NoteRecordSchema = NoteSchema.extend({
  revision: IdSchema.describe('Identifies the text of `body`.'),
}).meta({ id: 'NoteRecord' });

const PersonalTagRecordSchema = z
  .strictObject({
    type: z.literal('personalTag'),
    id: IdSchema,
    name: createFieldSchema(z.string().min(1).max(40)),
    isDeleted: IsDeletedSchema,
  })
  .meta({ id: 'PersonalTagRecord' });

const StoryTagRecordSchema = z
  .strictObject({
    type: z.literal('storyTag'),
    id: StoryTagIdSchema,
    storyId: IdSchema,
    personalTagId: IdSchema,
    isDeleted: IsDeletedSchema,
  })
  .refine(({ id, storyId, personalTagId }) => id === `${storyId}:${personalTagId}`, {
    error: 'id must equal storyId:personalTagId',
  })
  .meta({ id: 'StoryTagRecord' });

const SessionRecordSchema = z
  .strictObject({
    type: z.literal('session'),
    id: IdSchema,
    storyId: IdSchema,
    session: createFieldSchema(
      z.strictObject({
        startedAt: TimestampSchema,
        endedAt: TimestampSchema,
        wordsRead: CountSchema,
      }),
    ),
  })
  .meta({ id: 'SessionRecord' });

const TombstoneSchema = z
  .strictObject({
    type: z.literal('tombstone'),
    recordType: z.enum(['story', 'highlight', 'note', 'personalTag', 'storyTag']),
    id: z.union([IdSchema, StoryTagIdSchema]),
    storyId: IdSchema.nullable().describe('`null` for a personal tag.'),
    updatedAt: TimestampSchema,
    baseRevision: BaseRevisionSchema.optional(),
    since: TimestampSchema.optional().describe('Keeps a story that has changes after this cursor.'),
    replacedBy: IdSchema.optional().describe('The new id of a renamed or merged personal tag.'),
  })
  .refine(({ recordType, storyId }) => (recordType === 'personalTag') === (storyId === null), {
    error: 'storyId must be null for a personalTag, and only for it',
  })
  .meta({ id: 'Tombstone' });

const SYMMETRIC_SCHEMAS = [
  ProgressRecordSchema,
  PersonalTagRecordSchema,
  StoryTagRecordSchema,
  SessionRecordSchema,
  TombstoneSchema,
] as const;

export const SyncChangeSchema = z
  .discriminatedUnion('type', [
    StoryChangeSchema,
    HighlightChangeSchema,
    NoteChangeSchema,
    ...SYMMETRIC_SCHEMAS,
  ])
  .meta({ id: 'SyncChange' });

export const SyncRecordSchema = z
  .discriminatedUnion('type', [
    StoryRecordSchema,
    HighlightRecordSchema,
    NoteRecordSchema,
    ...SYMMETRIC_SCHEMAS,
  ])
  .meta({ id: 'SyncRecord' });

import { MAX_USER_RATING, READING_STATUSES } from '@tuckleaf/domain';
import { codeSchema, createServerUrlSchema, emailSchema } from '@tuckleaf/domain/account';
import { z } from 'zod';

export const serverUrlSchema = createServerUrlSchema({ allowsLocalHttp: true });

const workId = z.string().regex(/^\d+$/);
const count = z.int().min(0);
const timestamp = z.int().min(0);
const names = z.array(z.string()).optional();

const chapterCountsSchema = z.object({
  chaptersPublished: z.int().min(1),
  chaptersTotal: count.nullable(),
  isComplete: z.boolean().nullable(),
});

/** What a work's page states. An absent property is unknown. */
const workMetadataSchema = chapterCountsSchema.extend({
  sourceWorkId: workId,
  title: z.string().min(1),
  authors: names,
  summary: z.string().optional(),
  rating: z.string().optional(),
  warnings: names,
  categories: names,
  fandoms: names,
  relationships: names,
  characters: names,
  freeformTags: names,
  series: z.array(z.object({ name: z.string(), part: count.nullable() })).optional(),
  language: z.string().optional(),
  words: count.optional(),
  publishedAt: z.iso.date().optional(),
  updatedAt: z.iso.date().optional(),
});

const readingReportSchema = z.object({
  openedAt: timestamp,
  /** How long the work's text has been on screen, including on the pages just before this one. */
  readingMs: count,
  position: z
    .object({
      chapterIndex: count,
      offsetRatio: z.number().min(0).max(1),
      overallPercent: z.number().min(0).max(100),
    })
    .optional(),
  /** `position` replaces a further one, on every device. */
  isOverride: z.boolean(),
  session: z
    .object({ id: z.uuid(), startedAt: timestamp, endedAt: timestamp, wordsRead: count })
    .optional(),
});

const listedWorkSchema = z.object({ workId, chapterCounts: chapterCountsSchema.nullable() });

/** What a content script may ask of the background script. No reply identifies the account. */
export const contentRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('refreshLibrary') }),
  z.object({ type: z.literal('openListing'), works: z.array(listedWorkSchema) }),
  z.object({ type: z.literal('openWork'), metadata: workMetadataSchema }),
  z.object({
    type: z.literal('recordReading'),
    metadata: workMetadataSchema,
    report: readingReportSchema,
  }),
  z.object({ type: z.literal('undoEndStatus'), workId }),
]);

/** What the popup may ask of the background script. */
export const popupRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('getOverview') }),
  z.object({ type: z.literal('synchronize') }),
  z.object({ type: z.literal('setServerUrl'), serverUrl: serverUrlSchema }),
  z.object({ type: z.literal('requestCode'), email: emailSchema }),
  z.object({ type: z.literal('cancelSignIn') }),
  z.object({ type: z.literal('verifyCode'), email: emailSchema, code: codeSchema }),
  z.object({ type: z.literal('signOut') }),
  z.object({ type: z.literal('setPaused'), isPaused: z.boolean() }),
  z.object({ type: z.literal('getWorkState'), workId }),
  z.object({ type: z.literal('trackWork'), metadata: workMetadataSchema }),
  z.object({ type: z.literal('stopTracking'), workId }),
  z.object({ type: z.literal('setStatus'), workId, status: z.enum(READING_STATUSES) }),
  z.object({
    type: z.literal('setRating'),
    workId,
    userRating: count.max(MAX_USER_RATING).nullable(),
  }),
]);

export type WorkMetadata = z.infer<typeof workMetadataSchema>;
export type ReadingReport = z.infer<typeof readingReportSchema>;
export type ListedWork = z.infer<typeof listedWorkSchema>;
export type ContentRequest = z.infer<typeof contentRequestSchema>;
export type PopupRequest = z.infer<typeof popupRequestSchema>;

/** The export file, as docs/export-format.md describes it. Parsing drops unknown keys. */
import {
  HIGHLIGHT_COLORS,
  MAX_NOTE_LENGTH,
  MAX_QUOTE_LENGTH,
  MAX_USER_RATING,
  NOTE_SCOPES,
  READING_STATUSES,
} from '@tuckleaf/domain';
import { personalTagNameSchema, savedFilterSchema } from '@tuckleaf/domain/filters';
import { countNoteCharacters } from '@tuckleaf/domain/reading';
import { z } from 'zod';

export const EXPORT_FORMAT = 'tuckleaf-export';
/** Increment it for any change that an earlier release would restore with a loss. */
export const EXPORT_FORMAT_VERSION = 1;
export const EXPORT_MIME_TYPE = 'application/json';
export const MAX_EXPORT_BYTES = 200_000_000;

/** The largest value that `Date` accepts. */
const MAX_TIMESTAMP = 8.64e15;

const id = z.guid();
const count = z.int().nonnegative();
const ratio = z.number().min(0).max(1);
const timestamp = count.max(MAX_TIMESTAMP);
const calendarDate = z.string().regex(/^\d{4}-\d{2}-\d{2}$/);
const fileHash = z.string().regex(/^[0-9a-f]{64}$/);
const names = z.array(z.string());
const quoteText = z.string().max(MAX_QUOTE_LENGTH);
const textQuoteSchema = z.object({ quote: quoteText, prefix: quoteText, suffix: quoteText });

const metadataSchema = z.object({
  sourceWorkId: z.string().min(1).nullable(),
  title: z.string(),
  authors: names,
  summary: z.string(),
  rating: z.string(),
  warnings: names,
  categories: names,
  fandoms: names,
  relationships: names,
  characters: names,
  freeformTags: names,
  series: z.array(z.object({ name: z.string(), part: z.number().nullable() })),
  language: z.string(),
  words: count,
  chaptersPublished: count,
  chaptersTotal: count.nullable(),
  isComplete: z.boolean().nullable(),
  publishedAt: calendarDate.nullable(),
  updatedAt: calendarDate.nullable(),
});

const progressSchema = z.object({
  chapterIndex: count,
  textOffset: count.nullable(),
  offsetRatio: ratio,
  overallPercent: z.number().min(0).max(100),
  updatedAt: timestamp,
  deviceId: z.string(),
});

const highlightSchema = textQuoteSchema.extend({
  id,
  chapterIndex: count,
  startOffset: count,
  endOffset: count,
  color: z.enum(HIGHLIGHT_COLORS),
  orphaned: z.boolean(),
  createdAt: timestamp,
});

const noteSchema = z.object({
  id,
  scope: z.enum(NOTE_SCOPES),
  chapterIndex: count.nullable(),
  highlightId: id.nullable(),
  body: z.string().refine((body) => countNoteCharacters(body) <= MAX_NOTE_LENGTH),
  orphaned: z.boolean(),
  isConflictCopy: z.boolean(),
  updatedAt: timestamp,
});

const fingerprintSchema = z.object({
  title: z.string(),
  words: count,
  textHash: z.string(),
  textSketch: z.array(z.number()),
});

const changeSchema = z.object({
  addedCount: count,
  removedCount: count,
  movedCount: count,
  editedIndexes: z.array(count),
  hasTagChanges: z.boolean(),
  isMostTextRemoved: z.boolean(),
  isOlderCopy: z.boolean(),
});

const versionSchema = z.object({
  fileHash,
  fileSize: count,
  importedAt: timestamp,
  chapterCount: count,
  words: count,
  sourceUpdatedAt: calendarDate.nullable(),
  isCurrent: z.boolean(),
  previousFileHash: fileHash.nullable(),
  change: changeSchema.nullable(),
  newChapterIndexes: z.array(count),
  chapters: z.array(fingerprintSchema.extend({ textLength: count })),
});

export const originsSchema = z.object({
  position: z
    .object({
      chapter: fingerprintSchema,
      offsetRatio: ratio,
      passage: textQuoteSchema,
      substitute: z.object({ chapterIndex: count, textOffset: count }),
    })
    .nullable(),
  notesById: z.record(z.string(), z.object({ chapter: fingerprintSchema, substituteIndex: count })),
});

export const exportedStorySchema = metadataSchema.extend({
  id,
  status: z.enum(READING_STATUSES),
  userRating: count.max(MAX_USER_RATING).nullable(),
  addedAt: timestamp,
  lastOpenedAt: timestamp.nullable(),
  finishedAt: timestamp.nullable(),
  hasUpdate: z.boolean(),
  personalTags: z.array(personalTagNameSchema),
  progress: progressSchema.nullable(),
  highlights: z.array(highlightSchema),
  notes: z.array(noteSchema),
  sessions: z.array(z.object({ id, startedAt: timestamp, endedAt: timestamp, wordsRead: count })),
  nameReplacements: z.array(z.object({ placeholder: z.string(), name: z.string() })),
  versions: z.array(versionSchema),
  origins: originsSchema.nullable(),
});

export const formatNameSchema = z.object({ format: z.literal(EXPORT_FORMAT) });
export const formatVersionSchema = z.object({ formatVersion: z.int().positive() });

/** `stories` is validated one entry at a time, in time slices. */
export const exportBodySchema = z.object({
  lastEditedAt: timestamp,
  personalTags: z.array(personalTagNameSchema),
  savedFilters: z.array(savedFilterSchema),
  stories: z.array(z.unknown()),
});

export type ExportedStory = z.infer<typeof exportedStorySchema>;
export type ExportedVersion = z.infer<typeof versionSchema>;

export interface LibraryExport extends z.infer<typeof exportBodySchema> {
  stories: ExportedStory[];
}

import { z } from 'zod';

const indexSchema = z.int().nonnegative();
const positionSchema = z.object({ sectionIndex: indexSchema, textOffset: indexSchema });

const rangeSchema = z
  .object({ sectionIndex: indexSchema, startOffset: indexSchema, endOffset: indexSchema })
  .refine((range) => range.startOffset < range.endOffset);

const boundsSchema = z.object({ top: z.number(), bottom: z.number() });
/** In points from the top of the document. */
export type VerticalBounds = z.infer<typeof boundsSchema>;

const locationSchema = z.object({
  /** The passage being read. A change of layout never moves it. */
  position: positionSchema.extend({
    nonTextPoint: z.object({ segmentIndex: indexSchema, contentOffset: indexSchema }).optional(),
  }),
  /** The position just after the last visible character. */
  visibleEnd: positionSchema,
  /** The page within its section, from 1; an estimate until the section has been measured. */
  page: z.object({ number: z.int().positive(), count: z.int().positive() }).nullable(),
  isAtStoryEnd: z.boolean(),
  cause: z.enum(['open', 'turn', 'scroll', 'jump', 'reveal', 'layout']),
});
export type ReaderLocation = z.infer<typeof locationSchema>;

const selectionSchema = z.object({
  /** `null` when only a heading or an author's note is selected. */
  range: rangeSchema.nullable(),
  /** The selected text as displayed, with names replaced. */
  text: z.string(),
  bounds: boundsSchema,
});
export type ReaderSelection = z.infer<typeof selectionSchema>;

const imageSchema = z.object({
  /** Any other scheme would make the app fetch the image. */
  uri: z.string().startsWith('data:'),
  description: z.string(),
  /** The width divided by the height. */
  aspectRatio: z.number().positive(),
});
export type ReaderImage = z.infer<typeof imageSchema>;

const segmentQuerySchema = z.union([
  positionSchema,
  z.object({ sectionIndex: indexSchema, segmentIndex: z.union([indexSchema, z.literal('last')]) }),
]);
export type SegmentQuery = z.infer<typeof segmentQuerySchema>;

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('segmentRequested'),
    requestId: indexSchema,
    query: segmentQuerySchema,
  }),
  z.object({ type: z.literal('imageRequested'), requestId: indexSchema, path: z.string() }),
  z.object({ type: z.literal('locationChanged'), location: locationSchema }),
  z.object({ type: z.literal('selectionChanged'), selection: selectionSchema.nullable() }),
  z.object({ type: z.literal('turnedPastEnd') }),
  z.object({ type: z.literal('centerPressed') }),
  z.object({ type: z.literal('highlightPressed'), highlightId: z.string(), bounds: boundsSchema }),
  z.object({ type: z.literal('linkPressed'), sectionIndex: indexSchema, href: z.string() }),
  z.object({ type: z.literal('imagePressed'), image: imageSchema }),
  z.object({ type: z.literal('failed'), message: z.string() }),
]);
/** A message from the reader document to the app. */
export type ReaderEvent = z.infer<typeof eventSchema>;

function listSectionIndexes(event: ReaderEvent): number[] {
  switch (event.type) {
    case 'segmentRequested':
      return [event.query.sectionIndex];
    case 'locationChanged':
      return [event.location.position.sectionIndex, event.location.visibleEnd.sectionIndex];
    case 'selectionChanged':
      return event.selection?.range ? [event.selection.range.sectionIndex] : [];
    case 'linkPressed':
      return [event.sectionIndex];
    default:
      return [];
  }
}

/** Returns `null` unless `message` is a valid event for a story of `sectionCount` sections. */
export function parseReaderEvent(message: string, sectionCount: number): ReaderEvent | null {
  try {
    const event = eventSchema.parse(JSON.parse(message));
    return listSectionIndexes(event).every((index) => index < sectionCount) ? event : null;
  } catch {
    return null;
  }
}

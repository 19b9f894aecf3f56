import { z } from 'zod';

import { MAX_NOTE_LENGTH, type Note } from '../annotations';

export const noteTargetSchema = z.discriminatedUnion('scope', [
  z.object({ scope: z.literal('story') }),
  z.object({ scope: z.literal('chapter'), chapterIndex: z.int().nonnegative() }),
  z.object({ scope: z.literal('highlight'), highlightId: z.string() }),
]);

/** What a note is attached to. */
export type NoteTarget = z.infer<typeof noteTargetSchema>;

/** Counts code points, so that an emoji is one character and not two. */
export function countNoteCharacters(body: string): number {
  return body.length - (body.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
}

export const noteBodySchema = z
  .string()
  .refine((body) => body.trim() !== '', 'Write something first.')
  .refine(
    (body) => countNoteCharacters(body) <= MAX_NOTE_LENGTH,
    'A note holds up to 10,000 characters. Nothing was cut: shorten it to save.',
  );

export function getNoteTarget({ scope, chapterIndex, highlightId }: Note): NoteTarget {
  if (scope === 'highlight' && highlightId !== null) return { scope, highlightId };
  if (scope === 'chapter' && chapterIndex !== null) return { scope, chapterIndex };
  return { scope: 'story' };
}

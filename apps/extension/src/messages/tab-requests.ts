// The content script loads on every archive page, so it takes the small build of Zod.
import * as z from 'zod/mini';

/** What the popup may ask of a tab's content script. */
export const tabRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('describePage') }),
  z.object({ type: z.literal('savePosition'), isOverride: z.boolean() }),
  z.object({
    type: z.literal('goToPosition'),
    position: z.object({ chapterIndex: z.int(), offsetRatio: z.number() }),
  }),
]);

export type TabRequest = z.infer<typeof tabRequestSchema>;

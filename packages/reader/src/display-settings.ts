import { READER_THEME_NAMES } from '@tuckleaf/theme';
import { z } from 'zod';

export const READER_FONTS = ['serif', 'sans', 'dyslexic', 'legible', 'system'] as const;
export type ReaderFont = (typeof READER_FONTS)[number];

export const READER_MARGINS = ['small', 'medium', 'large'] as const;
export type ReaderMargin = (typeof READER_MARGINS)[number];

export const READER_MODES = ['paged', 'scroll'] as const;
export type ReaderMode = (typeof READER_MODES)[number];

export const DISPLAY_RANGES = {
  /** In points, before the system text scale. */
  fontSize: { min: 12, max: 32, step: 1 },
  /** A multiple of the font size. */
  lineSpacing: { min: 1, max: 2, step: 0.1 },
  /** In em. */
  paragraphSpacing: { min: 0, max: 2, step: 0.1 },
} as const;

function createRangeSchema({ min, max }: { min: number; max: number }) {
  return z.number().min(min).max(max);
}

/** A missing or invalid field takes its default, so that it does not reset the other fields. */
export const displaySettingsSchema = z.object({
  theme: z.enum(READER_THEME_NAMES).catch('paper'),
  font: z.enum(READER_FONTS).catch('serif'),
  fontSize: createRangeSchema(DISPLAY_RANGES.fontSize).catch(18),
  lineSpacing: createRangeSchema(DISPLAY_RANGES.lineSpacing).catch(1.6),
  paragraphSpacing: createRangeSchema(DISPLAY_RANGES.paragraphSpacing).catch(0.8),
  margin: z.enum(READER_MARGINS).catch('medium'),
  mode: z.enum(READER_MODES).catch('paged'),
  isJustified: z.boolean().catch(false),
  foldsAuthorNotes: z.boolean().catch(false),
  collapsesBlankParagraphs: z.boolean().catch(false),
});
export type DisplaySettings = z.infer<typeof displaySettingsSchema>;

export const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = displaySettingsSchema.parse({});

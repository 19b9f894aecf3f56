/** One unit of a story's reading order: a chapter, or the matter before or after the chapters. */
export interface Section {
  kind: 'front' | 'chapter' | 'back';
  title: string;
  /** The index among the author's chapters; `null` for front and back matter. */
  chapterIndex: number | null;
  /** The length of the section's text in UTF-16 code units. */
  textLength: number;
  words: number;
}

/** Sanitised, balanced markup that displays `text.slice(startOffset, endOffset)` of its section. */
export interface Segment {
  markup: string;
  startOffset: number;
  endOffset: number;
}

/** A section that is ready to display. */
export interface PreparedSection {
  text: string;
  segments: Segment[];
}

export type TextDirection = 'ltr' | 'rtl';

/** Matches the elements of a segment that are displayed but are not part of the section's text. */
export const NON_TEXT_SELECTOR = '[data-heading], [data-notes]';

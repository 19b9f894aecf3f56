import type { Timestamp } from './story';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

/** The longest `prefix` and `suffix` of a highlight, in UTF-16 code units. */
export const CONTEXT_LENGTH = 32;
/** The longest `quote` of a highlight, in UTF-16 code units. */
export const MAX_QUOTE_LENGTH = 5_000;
/** The longest `body` of a note, in Unicode code points. */
export const MAX_NOTE_LENGTH = 10_000;

/** A half-open range of UTF-16 offsets into one chapter's text. */
export interface TextRange {
  chapterIndex: number;
  startOffset: number;
  endOffset: number;
}

/** A passage with its surrounding text, which identifies it in any version of the story. */
export interface TextQuote {
  quote: string;
  prefix: string;
  suffix: string;
}

export interface Highlight extends TextRange, TextQuote {
  id: string;
  storyId: string;
  color: HighlightColor;
  /** The quote was not found in the current version, so the offsets are invalid. */
  orphaned: boolean;
  createdAt: Timestamp;
}

export const NOTE_SCOPES = ['story', 'chapter', 'highlight'] as const;
export type NoteScope = (typeof NOTE_SCOPES)[number];

export interface Note {
  id: string;
  storyId: string;
  scope: NoteScope;
  chapterIndex: number | null;
  highlightId: string | null;
  body: string;
  /** The note's chapter is not in the current version. */
  orphaned: boolean;
  /** The note holds the text that lost a concurrent edit on two devices. */
  isConflictCopy: boolean;
  updatedAt: Timestamp;
}

import type { HighlightColor } from '@tuckleaf/domain';
import type { NoteTarget } from '@tuckleaf/domain/reading';

const EXCERPT_LENGTH = 240;

export const COLOR_LABELS: Record<HighlightColor, string> = {
  yellow: 'Yellow',
  green: 'Green',
  blue: 'Blue',
  pink: 'Pink',
};

export function formatChapterNumber(chapterIndex: number): string {
  return `Chapter ${chapterIndex + 1}`;
}

export function describeNoteTarget(target: NoteTarget): string {
  switch (target.scope) {
    case 'story':
      return 'Story note';
    case 'chapter':
      return `${formatChapterNumber(target.chapterIndex)} note`;
    case 'highlight':
      return 'Highlight note';
  }
}

/** Shortens `text` for a list row, so that a row costs the same to lay out for any length. */
export function getExcerpt(text: string): string {
  if (text.length <= EXCERPT_LENGTH) return text;
  return `${text.slice(0, EXCERPT_LENGTH).replace(/\s+\S{0,20}$|[\uD800-\uDBFF]$/, '')}…`;
}

import type { Section } from '@tuckleaf/domain';
import { formatChapterNumber } from '@tuckleaf/state/annotations/annotation-text';

/** Returns a name that fits in a button: a chapter's number, or the title of other matter. */
export function getShortSectionName({ chapterIndex, kind, title }: Section): string {
  if (chapterIndex !== null) return formatChapterNumber(chapterIndex);
  return title || (kind === 'front' ? 'Preface' : 'Afterword');
}

export function getSectionTitle(section: Section): string {
  return section.title || getShortSectionName(section);
}

/** Shortens "Chapter 8: Harbour Lights" to "8. Harbour Lights". */
export function abbreviateTitle(title: string): string {
  return title.replace(/^Chapter (\d+): /, '$1. ');
}

import type { Note } from '../annotations';
import { buildWorkUrl } from '../archive';
import { groupAnnotations, type AnnotatedHighlight, type Annotations } from '../reading';
import { createTimeSlicer } from '../time-slicer';
import { escapeParagraphs, escapeSingleLine, formatBlockQuote } from './markdown-text';
import type { StoryCredit } from './shared-quote';

export interface AnnotatedStory extends Annotations {
  story: StoryCredit;
  /** By chapter index; `null` if the story has no file, in which case nothing has been placed. */
  chapterTitles: readonly string[] | null;
}

interface Entry {
  /** The chapter index, or a value that sorts before or after every chapter. */
  sortKey: number;
  heading: string;
  annotation: Note | AnnotatedHighlight;
}

const STORY_SECTION = { sortKey: -1, heading: 'Story notes' };
const ORPHAN_SECTION = { sortKey: Number.MAX_SAFE_INTEGER, heading: "Couldn't place" };

function listEntries({ chapterTitles, ...annotations }: AnnotatedStory): Entry[] {
  const groups = groupAnnotations(annotations);
  const getChapterSection = (chapterIndex: number) => ({
    sortKey: chapterIndex,
    heading: chapterTitles?.[chapterIndex] || `Chapter ${chapterIndex + 1}`,
  });
  const getHighlightSection = ({ highlight }: AnnotatedHighlight) =>
    highlight.orphaned && chapterTitles
      ? ORPHAN_SECTION
      : getChapterSection(highlight.chapterIndex);

  return [
    ...groups.storyNotes.map((annotation) => ({ ...STORY_SECTION, annotation })),
    ...groups.chapterNotes.map((annotation) => ({
      ...getChapterSection(annotation.chapterIndex ?? 0),
      annotation,
    })),
    ...[...groups.highlights, ...groups.orphanedHighlights].map((annotation) => ({
      ...getHighlightSection(annotation),
      annotation,
    })),
    ...groups.orphanedNotes.map((annotation) => ({ ...ORPHAN_SECTION, annotation })),
  ].sort((first, second) => first.sortKey - second.sortKey);
}

function formatNote({ body, isConflictCopy }: Note): string[] {
  return [...(isConflictCopy ? ['*Conflict copy*'] : []), escapeParagraphs(body)];
}

function formatHighlight({ highlight, notes }: AnnotatedHighlight): string[] {
  const caption = `*Highlighted in ${highlight.color}*`;
  return [formatBlockQuote(highlight.quote), caption, ...notes.flatMap(formatNote)];
}

/** Returns a Markdown document of one story's highlights and notes, in reading order. */
export async function formatStoryMarkdown(
  annotatedStory: AnnotatedStory,
  slicer = createTimeSlicer(),
): Promise<string> {
  const { title, authors, sourceWorkId } = annotatedStory.story;
  const blocks = [`# ${escapeSingleLine(title)}`];
  if (authors.length > 0) blocks.push(`by ${escapeSingleLine(authors.join(', '))}`);
  if (sourceWorkId !== null) blocks.push(`<${encodeURI(buildWorkUrl(sourceWorkId))}>`);

  let previousSortKey: number | null = null;
  for (const { sortKey, heading, annotation } of listEntries(annotatedStory)) {
    if (sortKey !== previousSortKey) blocks.push(`## ${escapeSingleLine(heading)}`);
    previousSortKey = sortKey;
    blocks.push(...('body' in annotation ? formatNote(annotation) : formatHighlight(annotation)));
    if (slicer.isExpired()) await slicer.yieldIfExpired();
  }
  return `${blocks.join('\n\n')}\n\n`;
}

import type { Story } from '@tuckleaf/domain';
import {
  getEndPosition,
  toChapterPosition,
  toSectionPosition,
  type SectionPosition,
} from '@tuckleaf/domain/reading';

import { openContent, type StoryContent } from '../content';
import type { CoreContext } from '../context';
import { findDisplayPosition, findProgress } from '../progress';
import { findStory } from '../stories';
import { VersionError } from '../versions';

/** A story as it was when the Reader opened it. */
export interface OpenedStory {
  story: Story;
  content: StoryContent;
  /** `content` was not the current version, so reading it records nothing. */
  isReadOnly: boolean;
  /** `null` for a story that has not been read yet, and for a read-only version. */
  savedPosition: SectionPosition | null;
  isReadToEnd: boolean;
}

/** Loads what the Reader needs for `versionId`, by default the current one. It edits no record. */
export async function openStory(
  context: CoreContext,
  storyId: string,
  versionId?: string,
): Promise<OpenedStory> {
  // Queries that are issued together run consecutively, so no update commits between them.
  const [story, progress] = await Promise.all([
    findStory(context.database, storyId),
    findProgress(context.database, storyId),
  ]);
  if (!story) throw new VersionError('versionMissing', `of storyId ${storyId}`);
  const openedVersionId = versionId ?? story.currentVersionId;
  if (openedVersionId === null) throw new VersionError('fileMissing', `of storyId ${storyId}`);

  const content = await openContent(context, openedVersionId);
  const isReadOnly = openedVersionId !== story.currentVersionId;
  if (isReadOnly || !progress) {
    return { story, content, isReadOnly, savedPosition: null, isReadToEnd: false };
  }

  const { sections } = content;
  const position = toSectionPosition(sections, progress);
  const { chapterIndex, textOffset } = toChapterPosition(sections, position);
  const end = getEndPosition(sections);
  const displayPosition = await findDisplayPosition(context.database, storyId, openedVersionId);
  return {
    story,
    content,
    isReadOnly,
    savedPosition: displayPosition ?? position,
    isReadToEnd: chapterIndex === end.chapterIndex && textOffset === end.textOffset,
  };
}

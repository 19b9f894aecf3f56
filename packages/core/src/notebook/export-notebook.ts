import { createTimeSlicer, type Story } from '@tuckleaf/domain';
import { getLocalCalendarDate } from '@tuckleaf/domain/format';
import {
  EMPTY_NOTEBOOK_QUERY,
  formatStoryMarkdown,
  type AnnotatedStory,
} from '@tuckleaf/domain/notebook';

import { listHighlights, listNotes } from '../annotations';
import { runWithScratchDirectory } from '../backup/scratch-directory';
import type { CoreContext } from '../context';
import type { SqlReader } from '../database/database';
import { groupByStory } from '../group-by';
import { listStoriesByIds } from '../stories';
import { getStoryFileLabel } from '../versions';
import { selectChapterTitles, selectOptions } from './entry-repository';

export const MARKDOWN_MIME_TYPE = 'text/markdown';

const EXPORT_DIRECTORY = 'notebook-export';
const STORY_BATCH_SIZE = 10;

async function listAnnotatedStories(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<AnnotatedStory[]> {
  const [stories, getHighlights, getNotes, getChapters] = await Promise.all([
    listStoriesByIds(reader, storyIds),
    listHighlights(reader, storyIds).then(groupByStory),
    listNotes(reader, storyIds).then(groupByStory),
    selectChapterTitles(reader, storyIds).then(groupByStory),
  ]);
  return stories
    .sort((first, second) => storyIds.indexOf(first.id) - storyIds.indexOf(second.id))
    .map((story) => ({
      story,
      highlights: getHighlights(story.id),
      notes: getNotes(story.id),
      chapterTitles:
        story.currentVersionId === null ? null : getChapters(story.id).map(({ title }) => title),
    }));
}

async function writeMarkdownFile(
  { database, cacheFiles }: CoreContext,
  storyIds: readonly string[],
  path: string,
): Promise<void> {
  const slicer = createTimeSlicer();
  await cacheFiles.writeText(path, '');
  for (let startIndex = 0; startIndex < storyIds.length; startIndex += STORY_BATCH_SIZE) {
    const batchIds = storyIds.slice(startIndex, startIndex + STORY_BATCH_SIZE);
    let markdown = '';
    for (const annotatedStory of await listAnnotatedStories(database, batchIds)) {
      markdown += await formatStoryMarkdown(annotatedStory, slicer);
    }
    await cacheFiles.appendText(path, markdown);
  }
}

/**
 * Calls `saveFile` with the URI of a temporary Markdown file that has the highlights and notes of
 * `story`, or of every story if it is `null`.
 */
export async function exportNotebook<Result>(
  context: CoreContext,
  story: Pick<Story, 'id' | 'title' | 'authors'> | null,
  saveFile: (sourceUri: string) => Promise<Result>,
): Promise<Result> {
  const { database, cacheFiles, clock } = context;
  const storyIds = story
    ? [story.id]
    : (await selectOptions(database, EMPTY_NOTEBOOK_QUERY, 'story')).map(({ value }) => value);
  const label = story ? getStoryFileLabel(story) : 'Tuckleaf';
  const path = `${EXPORT_DIRECTORY}/${label} notes ${getLocalCalendarDate(clock.now())}.md`;

  return runWithScratchDirectory(cacheFiles, EXPORT_DIRECTORY, async () => {
    await writeMarkdownFile(context, storyIds, path);
    return saveFile(await cacheFiles.getUri(path));
  });
}

import type { Timestamp } from '@tuckleaf/domain';
import { getLocalCalendarDate } from '@tuckleaf/domain/format';

import type { RecordContext } from '../context';
import type { Database } from '../database/database';
import { listPersonalTags } from '../personal-tags';
import { listSavedFilters } from '../saved-filters';
import { EXPORT_FORMAT, EXPORT_FORMAT_VERSION, type ExportedStory } from './export-format';
import { countExportedStories, getLastEditTime, listStoryIdsAfter } from './export-repository';
import { readExportedStories } from './read-stories';
import { createProgressReporter, type TaskOptions } from './task';

/** The number of stories that one group of statements reads or writes. */
export const STORY_PAGE_SIZE = 50;

export interface ExportOptions extends TaskOptions {
  onStory?: (story: ExportedStory) => void;
}

export function getExportFileName(now: Timestamp): string {
  return `Tuckleaf export ${getLocalCalendarDate(now)}.json`;
}

async function readHeader(database: Database): Promise<string> {
  const personalTags = (await listPersonalTags(database)).map((tag) => tag.name);
  const fields = [
    `"format":"${EXPORT_FORMAT}"`,
    `"formatVersion":${EXPORT_FORMAT_VERSION}`,
    `"lastEditedAt":${await getLastEditTime(database)}`,
    `"personalTags":${JSON.stringify(personalTags)}`,
    `"savedFilters":${JSON.stringify(await listSavedFilters(database))}`,
  ];
  return `{${fields.join(',\n')},\n"stories":[`;
}

/** The transaction keeps an update from separating a story's offsets from its current version. */
function readPage(database: Database, previousId: string): Promise<ExportedStory[]> {
  return database.runTransaction(async (transaction) => {
    const storyIds = await listStoryIdsAfter(transaction, previousId, STORY_PAGE_SIZE);
    return readExportedStories(transaction, storyIds);
  });
}

/**
 * Passes the export to `writeChunk` one page at a time, with one line for each story. An unchanged
 * library gives the same text again.
 */
export async function writeExport(
  { database }: RecordContext,
  writeChunk: (text: string) => void | Promise<void>,
  options: ExportOptions = {},
): Promise<{ storyCount: number }> {
  const reportProgress = createProgressReporter(options);
  const totalCount = await countExportedStories(database);
  let storyCount = 0;
  let previousId = '';
  let chunk = await readHeader(database);

  for (;;) {
    const stories = await readPage(database, previousId);
    for (const story of stories) {
      chunk += (storyCount === 0 ? '\n' : ',\n') + JSON.stringify(story);
      storyCount += 1;
      previousId = story.id;
      options.onStory?.(story);
    }
    await reportProgress('readingRecords', storyCount, Math.max(storyCount, totalCount));
    if (stories.length < STORY_PAGE_SIZE) break;
    await writeChunk(chunk);
    chunk = '';
  }
  await writeChunk(`${chunk}\n]}\n`);
  return { storyCount };
}

import type { CoreContext } from '../../context';
import type { SqlReader } from '../../database/database';
import {
  STORY_PAGE_SIZE,
  type ExportedStory,
  type LibraryExport,
  type ReportProgress,
} from '../../export';
import { listStoryIds, matchStories, type MatchedStory } from './match-stories';
import { anchorMissingRecords } from './missing-records';
import { restoreAnnotationRecords } from './restore-annotations';
import {
  restoreNameReplacements,
  restorePersonalTags,
  restoreSavedFilters,
  restoreTagLinks,
} from './restore-organisation';
import { restoreReadingState, restoreSessions } from './restore-reading';
import { restoreStories } from './restore-stories';
import { restoreCurrentVersions, restoreVersions } from './restore-versions';
import type { Staging } from './stage-files';

/** What a restore added. */
export interface RestoreCounts {
  storyCount: number;
  fileCount: number;
  highlightCount: number;
  noteCount: number;
  /** The stories, added or not, that still wait for their EPUB. */
  storyWithoutFileCount: number;
}

/** Matches every record before any is written, so that two backed-up stories stay apart. */
async function matchPages(
  reader: SqlReader,
  records: readonly ExportedStory[],
  reportProgress: ReportProgress,
): Promise<MatchedStory[][]> {
  const pages: MatchedStory[][] = [];
  for (let offset = 0; offset < records.length; offset += STORY_PAGE_SIZE) {
    await reportProgress('savingRecords', 0, records.length);
    const stories = await matchStories(reader, records.slice(offset, offset + STORY_PAGE_SIZE));
    // Two records that match one story of the library must be merged in turn.
    const hasSharedStory = new Set(listStoryIds(stories)).size < stories.length;
    pages.push(...(hasSharedStory ? stories.map((story) => [story]) : [stories]));
  }
  return pages;
}

/**
 * Merges `library` in one transaction, a page of stories at a time. The merge reads the library
 * inside that transaction, so an import or a sync that ran during the staging is not overwritten.
 */
export function commitRestore(
  { database, libraryFiles }: CoreContext,
  library: LibraryExport,
  staging: Staging,
  reportProgress: ReportProgress,
): Promise<RestoreCounts> {
  return database.runTransaction(async (transaction) => {
    const counts = {
      storyCount: 0,
      fileCount: 0,
      highlightCount: 0,
      noteCount: 0,
      storyWithoutFileCount: 0,
    };
    // Restored values sync as edits of the backup's time, so they overwrite no later edit.
    const savedAt = Math.min(library.lastEditedAt, transaction.startedAt);
    const tagIdsByName = await restorePersonalTags(transaction, library);
    await restoreSavedFilters(transaction, library);

    let mergedCount = 0;
    for (const stories of await matchPages(transaction, library.stories, reportProgress)) {
      counts.storyCount += await restoreStories(transaction, stories);
      counts.fileCount += await restoreVersions(transaction, stories, staging, libraryFiles);
      counts.storyWithoutFileCount += await restoreCurrentVersions(
        transaction,
        stories,
        staging,
        libraryFiles,
      );

      const anchoredStories = await anchorMissingRecords(transaction, stories, libraryFiles);
      const annotationCounts = await restoreAnnotationRecords(
        transaction,
        anchoredStories,
        savedAt,
      );
      counts.highlightCount += annotationCounts.highlightCount;
      counts.noteCount += annotationCounts.noteCount;
      await restoreReadingState(transaction, anchoredStories, savedAt);
      await restoreSessions(transaction, stories, savedAt);
      await restoreTagLinks(transaction, stories, tagIdsByName);
      await restoreNameReplacements(transaction, stories);

      mergedCount += stories.length;
      await reportProgress('savingRecords', mergedCount, library.stories.length);
    }
    return counts;
  });
}

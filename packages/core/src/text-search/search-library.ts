import type { Story } from '@tuckleaf/domain';
import type { StoryFilter, StoryQuery } from '@tuckleaf/domain/filters';
import { parseSearchPhrase } from '@tuckleaf/domain/text-search';
import pLimit from 'p-limit';

import type { CoreContext, RecordContext } from '../context';
import { buildFilterCondition } from '../library';
import { listStoriesByIds } from '../stories';
import { selectCoverage, selectStoryMatches, type TextIndexCoverage } from './search-repository';
import { searchChapters, type ChapterSearch, type StoryHits } from './search-story';

const MATCH_PAGE_SIZE = 20;
const PREVIEW_HIT_COUNT = 3;

/** Concurrent previews would each take a time slice between two frames. */
const runPreviewExclusive = pLimit(1);

export interface StoryMatch {
  story: Story;
  /** Has the chapters that contain the phrase. */
  search: ChapterSearch;
}

interface StoryMatchPage {
  matches: StoryMatch[];
  /** The number of matching stories on all pages. */
  storyCount: number;
  nextCursor: number | null;
}

/** Lists the stories within `filter` whose text has `searchText`, newest first. Reads no file. */
export async function searchLibraryText(
  { database }: RecordContext,
  { filter, searchText }: StoryQuery,
  { cursor = null, limit = MATCH_PAGE_SIZE }: { cursor?: number | null; limit?: number } = {},
): Promise<StoryMatchPage> {
  const phrase = parseSearchPhrase(searchText);
  if (!phrase) return { matches: [], storyCount: 0, nextCursor: null };

  const rows = await selectStoryMatches(database, phrase, buildFilterCondition(filter), {
    beforeKey: cursor,
    limit: limit + 1,
  });
  const pageRows = rows.slice(0, limit);
  const stories = await listStoriesByIds(
    database,
    pageRows.map((row) => row.storyId),
  );
  return {
    matches: pageRows.flatMap(({ storyId, versionId, chapterIndexesJson }) => {
      const story = stories.find(({ id }) => id === storyId);
      const chapterIndexes = JSON.parse(chapterIndexesJson) as number[];
      return story ? [{ story, search: { versionId, searchText, chapterIndexes } }] : [];
    }),
    storyCount: rows[0]?.storyCount ?? 0,
    nextCursor: rows.length > limit ? (pageRows.at(-1)?.storyKey ?? null) : null,
  };
}

/** Returns the first few hits of a `StoryMatch`, with their snippets. */
export function loadPreviewHits(
  context: CoreContext,
  search: ChapterSearch,
  signal?: AbortSignal,
): Promise<StoryHits> {
  return runPreviewExclusive(() =>
    searchChapters(context, search, { maxHitCount: PREVIEW_HIT_COUNT, signal }),
  );
}

/** Counts the stories within `filter` that `searchLibraryText` can miss. */
export function getTextIndexCoverage(
  { database }: RecordContext,
  filter: StoryFilter,
): Promise<TextIndexCoverage> {
  return selectCoverage(database, buildFilterCondition(filter));
}

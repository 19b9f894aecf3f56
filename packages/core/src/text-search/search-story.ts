import { createTimeSlicer, type Section, type TextRange } from '@tuckleaf/domain';
import { getSection, getSectionIndex } from '@tuckleaf/domain/reading';
import {
  extractSnippet,
  findMatches,
  parseSearchPhrase,
  type Snippet,
} from '@tuckleaf/domain/text-search';

import { openContent } from '../content';
import type { CoreContext } from '../context';
import { selectCandidateChapters } from './search-repository';

const MAX_STORY_HIT_COUNT = 5_000;

export interface TextHit {
  range: TextRange;
  section: Section;
  snippet: Snippet;
}

export interface StoryHits {
  /** In reading order. */
  hits: TextHit[];
  /** The search ended at `maxHitCount`, before the end of the story. */
  isTruncated: boolean;
}

export interface StorySearch {
  versionId: string;
  searchText: string;
}

export interface ChapterSearch extends StorySearch {
  chapterIndexes: readonly number[];
}

interface SearchOptions {
  maxHitCount?: number;
  /** Ends the search after the current chapter. The result is then incomplete. */
  signal?: AbortSignal;
  /** Gets all hits so far, after each chapter that has any. */
  onHits?: (hits: TextHit[]) => void;
}

/** Reads each chapter from the stored file, because the index has no text for snippets. */
export async function searchChapters(
  context: CoreContext,
  { versionId, searchText, chapterIndexes }: ChapterSearch,
  { maxHitCount = MAX_STORY_HIT_COUNT, signal, onHits }: SearchOptions = {},
): Promise<StoryHits> {
  const content = await openContent(context, versionId);
  const { sections } = content;
  const slicer = createTimeSlicer();
  const hits: TextHit[] = [];

  for (const chapterIndex of chapterIndexes) {
    await slicer.yieldIfExpired();
    if (signal?.aborted) break;
    const remainingCount = maxHitCount - hits.length;
    if (remainingCount === 0) return { hits, isTruncated: true };

    const text = await content.readChapterText(chapterIndex, slicer);
    const matches = await findMatches(text, searchText, { maxCount: remainingCount + 1, slicer });
    if (matches.length === 0) continue;

    const section = getSection(sections, getSectionIndex(sections, chapterIndex));
    for (const match of matches.slice(0, remainingCount)) {
      const snippet = extractSnippet(text, match);
      hits.push({ range: { chapterIndex, ...match }, section, snippet });
      if (slicer.isExpired()) await slicer.yieldIfExpired();
    }
    onHits?.([...hits]);
    if (matches.length > remainingCount) return { hits, isTruncated: true };
  }
  return { hits, isTruncated: false };
}

/** Searches any stored version. The index only saves reading chapters, and may be incomplete. */
export async function searchStory(
  context: CoreContext,
  search: StorySearch,
  options?: SearchOptions,
): Promise<StoryHits> {
  const phrase = parseSearchPhrase(search.searchText);
  const chapterIndexes = await selectCandidateChapters(context.database, search.versionId, phrase);
  return searchChapters(context, { ...search, chapterIndexes }, options);
}

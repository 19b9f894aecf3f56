import type { StoryMetadata } from '@tuckleaf/domain';

import { SYNC_LIMITS } from './limits';
import type { SyncedMetadata } from './types';

function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : [...text].slice(0, maxLength).join('');
}

function convertMetadata(source: Partial<StoryMetadata>, maxListLength: number): SyncedMetadata {
  // Only a source that lists tags by kind states fandoms. In any other, an empty list is unknown.
  const statesEmptyLists = Boolean(source.fandoms?.length);
  const truncateName = (name: string) => truncateText(name, SYNC_LIMITS.nameLength);
  const convertText = (text: string | null | undefined, maxLength: number) =>
    text ? truncateText(text, maxLength) : undefined;
  const convertList = <Item>(items: Item[] | undefined) =>
    items?.length || statesEmptyLists ? items?.slice(0, maxListLength) : undefined;
  const convertNames = (names: string[] | undefined) => convertList(names)?.map(truncateName);

  return {
    sourceWorkId: convertText(source.sourceWorkId, SYNC_LIMITS.workIdLength),
    title: convertText(source.title, SYNC_LIMITS.titleLength),
    authors: convertNames(source.authors),
    summary: convertText(source.summary, SYNC_LIMITS.summaryLength),
    rating: convertText(source.rating, SYNC_LIMITS.nameLength),
    warnings: convertNames(source.warnings),
    categories: convertNames(source.categories),
    fandoms: convertNames(source.fandoms),
    relationships: convertNames(source.relationships),
    characters: convertNames(source.characters),
    freeformTags: convertNames(source.freeformTags),
    series: convertList(source.series)?.map(({ name, part }) => ({
      name: truncateName(name),
      part,
    })),
    language: convertText(source.language, SYNC_LIMITS.nameLength),
    words: source.words || undefined,
    chaptersPublished: source.chaptersPublished || undefined,
    // For a work in progress, `null` is the archive's "?" and replaces an earlier total.
    chaptersTotal:
      source.isComplete === false ? source.chaptersTotal : (source.chaptersTotal ?? undefined),
    isComplete: source.isComplete ?? undefined,
    publishedAt: source.publishedAt ?? undefined,
    updatedAt: source.updatedAt ?? undefined,
  };
}

/** Omits what `source` does not know, so that it overwrites nothing, and fits the server's limits. */
export function toSyncedMetadata(source: Partial<StoryMetadata>): SyncedMetadata {
  let maxListLength = SYNC_LIMITS.listLength;
  let metadata = convertMetadata(source, maxListLength);
  while (JSON.stringify(metadata).length > SYNC_LIMITS.metadataJsonLength) {
    maxListLength = Math.floor(maxListLength / 2);
    metadata = convertMetadata(source, maxListLength);
  }
  return metadata;
}

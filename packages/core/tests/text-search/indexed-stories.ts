import { EMPTY_FILTER } from '@tuckleaf/domain/filters';

import { getTextIndexCoverage, searchLibraryText, updateTextIndex } from '../../src/text-search';
import { findVersion } from '../../src/versions';
import { importBytes } from '../support/imports';
import { createVersionedStory, generateVersion } from '../support/versions';

export async function createIndexedStory(chapterTexts, metadata = {}) {
  const story = await createVersionedStory(chapterTexts, metadata);
  await updateTextIndex(story.context);
  return story;
}

export async function importStory(context, chapterTexts, metadata) {
  return importBytes(context, await generateVersion(chapterTexts, metadata));
}

/** Returns the indexes of the matching chapters of all stories. */
export async function findChapters(context, searchText) {
  const { matches } = await searchLibraryText(context, { filter: EMPTY_FILTER, searchText });
  return matches.flatMap(({ search }) => search.chapterIndexes);
}

export function getCoverage(context) {
  return getTextIndexCoverage(context, EMPTY_FILTER);
}

export async function getStoredPath(context, versionId) {
  return (await findVersion(context.database, versionId)).filePath;
}

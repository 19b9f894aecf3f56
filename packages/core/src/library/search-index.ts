import { createTimeSlicer } from '@tuckleaf/domain';

import type { RecordContext } from '../context';
import { indexStoryBatch, indexTagBatch, isSearchIndexStale } from './search-index-repository';

/**
 * Indexes the stories and tags that changed since the last call, in short transactions. Writers
 * only fill a queue, through triggers. Calling this while idle keeps the next search from waiting.
 */
export async function updateSearchIndex({ database }: RecordContext): Promise<void> {
  const timeSlicer = createTimeSlicer();
  while (await isSearchIndexStale(database)) {
    await database.runTransaction(async (transaction) => {
      await indexStoryBatch(transaction);
      await indexTagBatch(transaction);
    });
    await timeSlicer.yieldIfExpired();
  }
}

/** Brings the index up to date if any of `searchTexts` will use it. */
export async function prepareSearch(
  context: RecordContext,
  ...searchTexts: string[]
): Promise<void> {
  if (searchTexts.some((searchText) => searchText !== '')) await updateSearchIndex(context);
}

import type { RecordContext } from '../context';
import { runBatches } from '../database/run-batches';
import {
  isIndexStale,
  PERSONAL_TAG_INDEX,
  STORY_INDEX,
  TAG_INDEX,
  type SearchIndex,
} from './search-index-repository';

export async function updateIndexes(
  context: RecordContext,
  indexes: readonly SearchIndex[],
): Promise<void> {
  for (const index of indexes) {
    if (await isIndexStale(context.database, index)) await runBatches(context, index.indexBatch);
  }
}

/**
 * Indexes the stories and tags that changed since the last call. A search does that for the
 * indexes that it reads, so this call only keeps the next search from waiting.
 */
export function updateSearchIndex(context: RecordContext): Promise<void> {
  return updateIndexes(context, [STORY_INDEX, PERSONAL_TAG_INDEX, TAG_INDEX]);
}

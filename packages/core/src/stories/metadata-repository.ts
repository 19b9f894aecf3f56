import { getTitleAuthorKey, type StoryMetadata, type Timestamp } from '@tuckleaf/domain';
import { getNameSortKey } from '@tuckleaf/domain/filters';

import type { Transaction } from '../database/database';
import { replaceTags } from './tag-repository';

export interface MetadataWrite {
  storyId: string;
  metadata: StoryMetadata;
  /** Used only when the story is new. */
  addedAt: Timestamp;
}

/** Inserts stories or replaces their metadata, in a fixed number of statements. */
export async function saveStoryMetadata(
  transaction: Transaction,
  writes: readonly MetadataWrite[],
): Promise<void> {
  if (writes.length === 0) return;
  const rows = writes.map(({ storyId, metadata, addedAt }) => [
    storyId,
    metadata.sourceWorkId,
    getTitleAuthorKey(metadata),
    metadata.title,
    getNameSortKey(metadata.title),
    new Set(metadata.fandoms).size,
    metadata.words,
    metadata.chaptersPublished,
    metadata.chaptersTotal,
    metadata.isComplete,
    metadata.publishedAt,
    metadata.updatedAt,
    addedAt,
  ]);
  const savedRows = await transaction.query<{ id: string; key: number }>(
    `INSERT INTO story (id, source_work_id, title_author_key, title, sort_title, fandom_count,
       words, chapters_published, chapters_total, is_complete, published_at, updated_at, added_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11,
       value ->> 12
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       source_work_id = excluded.source_work_id, title_author_key = excluded.title_author_key,
       title = excluded.title, sort_title = excluded.sort_title,
       fandom_count = excluded.fandom_count, words = excluded.words,
       chapters_published = excluded.chapters_published, chapters_total = excluded.chapters_total,
       is_complete = excluded.is_complete, published_at = excluded.published_at,
       updated_at = excluded.updated_at
     RETURNING id, key`,
    [JSON.stringify(rows)],
  );
  const keysById = new Map(savedRows.map((row) => [row.id, row.key]));
  const metadataByKey = new Map<number, StoryMetadata>();
  for (const { storyId, metadata } of writes) {
    const storyKey = keysById.get(storyId);
    if (storyKey !== undefined) metadataByKey.set(storyKey, metadata);
  }
  await transaction.execute(
    'INSERT OR REPLACE INTO story_details SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify([...metadataByKey].map(([storyKey, { summary }]) => [storyKey, summary]))],
  );
  await replaceTags(transaction, metadataByKey);
  transaction.markChanged('stories');
}

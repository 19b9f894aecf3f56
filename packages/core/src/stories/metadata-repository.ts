import { getTitleAuthorKey, type StoryMetadata, type Timestamp } from '@tuckleaf/domain';

import type { Transaction } from '../database/database';
import { listStoryTags } from './story-tags';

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
  const rows = writes.map(({ storyId, metadata, addedAt }) => [
    storyId,
    metadata.sourceWorkId,
    getTitleAuthorKey(metadata),
    metadata.title,
    metadata.summary,
    metadata.words,
    metadata.chaptersPublished,
    metadata.chaptersTotal,
    metadata.isComplete,
    metadata.publishedAt,
    metadata.updatedAt,
    addedAt,
  ]);
  await transaction.execute(
    `INSERT INTO story (id, source_work_id, title_author_key, title, summary, words,
       chapters_published, chapters_total, is_complete, published_at, updated_at, added_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       source_work_id = excluded.source_work_id, title_author_key = excluded.title_author_key,
       title = excluded.title, summary = excluded.summary, words = excluded.words,
       chapters_published = excluded.chapters_published, chapters_total = excluded.chapters_total,
       is_complete = excluded.is_complete, published_at = excluded.published_at,
       updated_at = excluded.updated_at`,
    [JSON.stringify(rows)],
  );
  await replaceTags(transaction, writes);
  transaction.markChanged('stories');
}

async function replaceTags(
  transaction: Transaction,
  writes: readonly MetadataWrite[],
): Promise<void> {
  const tagRows = JSON.stringify(
    writes.flatMap(({ storyId, metadata }) =>
      listStoryTags(metadata).map((tag, position) => ({ ...tag, storyId, position })),
    ),
  );
  await transaction.execute(
    `DELETE FROM story_tag WHERE story_key IN
       (SELECT key FROM story WHERE id IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(writes.map((write) => write.storyId))],
  );
  await transaction.execute(
    `INSERT OR IGNORE INTO tag (kind, name)
     SELECT value ->> 'kind', value ->> 'name' FROM json_each(?)`,
    [tagRows],
  );
  await transaction.execute(
    `INSERT OR IGNORE INTO story_tag (story_key, tag_id, position, series_part)
     SELECT story.key, tag.id, input.value ->> 'position', input.value ->> 'seriesPart'
     FROM json_each(?) AS input
     CROSS JOIN story ON story.id = input.value ->> 'storyId'
     CROSS JOIN tag ON tag.kind = input.value ->> 'kind' AND tag.name = input.value ->> 'name'`,
    [tagRows],
  );
}

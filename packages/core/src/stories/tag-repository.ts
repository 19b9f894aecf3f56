import type { StoryMetadata } from '@tuckleaf/domain';
import type { TagFacet } from '@tuckleaf/domain/filters';

import type { SqlReader, Transaction } from '../database/database';
import { listStoryTags } from './story-tags';

const NO_LIMIT = -1;

type TagLink = [storyKey: number, position: number, seriesPart: number | null];
type TagRow = [kind: TagFacet, name: string, links: TagLink[]];

/** Returns one row for each distinct tag, with at most one link to each story. */
function groupLinksByTag(metadataByKey: ReadonlyMap<number, StoryMetadata>): TagRow[] {
  const rows = new Map<string, TagRow>();
  for (const [storyKey, metadata] of metadataByKey) {
    listStoryTags(metadata).forEach(({ kind, name, seriesPart }, position) => {
      const tagKey = `${kind}:${name}`;
      const link: TagLink = [storyKey, position, seriesPart];
      const links = rows.get(tagKey)?.[2];
      if (links === undefined) rows.set(tagKey, [kind, name, [link]]);
      else if (links.at(-1)?.[0] !== storyKey) links.push(link);
    });
  }
  return [...rows.values()];
}

/** Whether any `tag.link_count` still includes removed links. */
export async function hasTagDecrements(reader: SqlReader): Promise<boolean> {
  return (await reader.query('SELECT 1 FROM tag_decrement LIMIT 1')).length > 0;
}

/**
 * Corrects `link_count` for up to `maxTagCount` tags, or for all, and removes those that have no
 * link left. Returns whether more may remain.
 */
export async function applyTagDecrements(
  transaction: Transaction,
  maxTagCount = NO_LIMIT,
): Promise<boolean> {
  const [batch] = await transaction.query<{ lastTagId: number; tagCount: number }>(
    `SELECT max(tag_id) AS lastTagId, count(*) AS tagCount
     FROM (SELECT tag_id FROM tag_decrement ORDER BY tag_id LIMIT ?) HAVING tagCount > 0`,
    [maxTagCount],
  );
  if (!batch) return false;
  const parameters = [batch.lastTagId];
  await transaction.execute(
    `DELETE FROM tag WHERE id IN (SELECT id FROM tag_decrement CROSS JOIN tag ON id = tag_id
       WHERE tag_id <= ? AND link_count = amount)`,
    parameters,
  );
  await transaction.execute(
    `UPDATE tag SET link_count = link_count - (SELECT amount FROM tag_decrement WHERE tag_id = id)
     WHERE id IN (SELECT tag_id FROM tag_decrement WHERE tag_id <= ?)`,
    parameters,
  );
  await transaction.execute('DELETE FROM tag_decrement WHERE tag_id <= ?', parameters);
  return batch.tagCount === maxTagCount;
}

export async function replaceTags(
  transaction: Transaction,
  metadataByKey: ReadonlyMap<number, StoryMetadata>,
): Promise<void> {
  const tagRows = JSON.stringify(groupLinksByTag(metadataByKey));
  await transaction.execute(
    'DELETE FROM story_tag WHERE story_key IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...metadataByKey.keys()])],
  );
  // In index order, consecutive tags share their pages.
  await transaction.execute(
    `INSERT INTO tag (kind, name, link_count)
     SELECT value ->> 0, value ->> 1, json_array_length(value, '$[2]') FROM json_each(?) ORDER BY 1, 2
     ON CONFLICT (kind, name) DO UPDATE SET link_count = link_count + excluded.link_count`,
    [tagRows],
  );
  await transaction.execute(
    `INSERT INTO story_tag (story_key, tag_kind, tag_id, position, series_part)
     SELECT link.value ->> 0, tag.kind, tag.id, link.value ->> 1, link.value ->> 2
     FROM json_each(?) AS input
     CROSS JOIN tag ON tag.kind = input.value ->> 0 AND tag.name = input.value ->> 1
     CROSS JOIN json_each(input.value, '$[2]') AS link`,
    [tagRows],
  );
  await applyTagDecrements(transaction);
}

import type { NameReplacement } from '@tuckleaf/domain/name-replacement';

import type { SqlReader, Transaction } from '../database/database';

interface StoryNameReplacement extends NameReplacement {
  storyId: string;
}

export function listNameReplacements(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<StoryNameReplacement[]> {
  return reader.query(
    `SELECT story_id AS storyId, placeholder, name FROM name_replacement
     WHERE story_id IN (SELECT value FROM json_each(?)) ORDER BY story_id, position`,
    [JSON.stringify(storyIds)],
  );
}

/** Replaces the whole list of each story. */
export async function saveNameReplacements(
  transaction: Transaction,
  listsByStoryId: ReadonlyMap<string, readonly NameReplacement[]>,
): Promise<void> {
  const entriesJson = JSON.stringify([...listsByStoryId]);
  await transaction.execute(
    'DELETE FROM name_replacement WHERE story_id IN (SELECT value ->> 0 FROM json_each(?))',
    [entriesJson],
  );
  await transaction.execute(
    `INSERT INTO name_replacement (story_id, position, placeholder, name)
     SELECT entry.value ->> 0, item.key, item.value ->> 'placeholder', item.value ->> 'name'
     FROM json_each(?) AS entry, json_each(entry.value, '$[1]') AS item`,
    [entriesJson],
  );
  transaction.markChanged('nameReplacements');
}

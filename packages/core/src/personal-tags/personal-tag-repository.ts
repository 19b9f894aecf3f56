import type { PersonalTag } from '@tuckleaf/domain';
import { sortByName } from '@tuckleaf/domain/filters';

import type { SqlReader, Transaction } from '../database/database';

export interface CountedPersonalTag extends PersonalTag {
  storyCount: number;
}

export interface PersonalTagLink {
  storyId: string;
  personalTagId: string;
}

const LINK_COLUMNS = 'story_id AS storyId, personal_tag_id AS personalTagId';

/** Returns every personal tag, ordered by name. */
export async function listPersonalTags(reader: SqlReader): Promise<CountedPersonalTag[]> {
  return sortByName(
    await reader.query<CountedPersonalTag>(
      `SELECT id, name, (SELECT count(*) FROM story_personal_tag JOIN story ON story.id = story_id
         WHERE personal_tag_id = personal_tag.id AND deleted_at IS NULL) AS storyCount
       FROM personal_tag`,
    ),
  );
}

export async function findPersonalTag(
  reader: SqlReader,
  personalTagId: string,
): Promise<PersonalTag | null> {
  const [tag] = await reader.query<PersonalTag>('SELECT id, name FROM personal_tag WHERE id = ?', [
    personalTagId,
  ]);
  return tag ?? null;
}

/** Returns the tags of the distinct `storyIds`, ordered by name, each counted among `storyIds`. */
export async function listPersonalTagsOfStories(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<CountedPersonalTag[]> {
  return sortByName(
    await reader.query<CountedPersonalTag>(
      `SELECT id, name, storyCount FROM (
         SELECT personal_tag_id, count(*) AS storyCount
         FROM json_each(?) CROSS JOIN story_personal_tag ON story_id = value
         GROUP BY personal_tag_id
       ) CROSS JOIN personal_tag ON id = personal_tag_id`,
      [JSON.stringify(storyIds)],
    ),
  );
}

export function listPersonalTagLinks(
  reader: SqlReader,
  personalTagId: string,
): Promise<PersonalTagLink[]> {
  return reader.query(`SELECT ${LINK_COLUMNS} FROM story_personal_tag WHERE personal_tag_id = ?`, [
    personalTagId,
  ]);
}

/** Inserts `tags`, or updates the spelling of those that exist. */
export async function savePersonalTags(
  transaction: Transaction,
  tags: readonly PersonalTag[],
): Promise<void> {
  await transaction.execute(
    `INSERT INTO personal_tag (id, name)
     SELECT value ->> 'id', value ->> 'name' FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET name = excluded.name WHERE name <> excluded.name`,
    [JSON.stringify(tags)],
  );
  transaction.markChanged('personalTags');
}

/** Removes the tags together with their links. */
export async function removePersonalTags(
  transaction: Transaction,
  personalTagIds: readonly string[],
): Promise<void> {
  await transaction.execute(
    'DELETE FROM personal_tag WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(personalTagIds)],
  );
  transaction.markChanged('personalTags', 'stories');
}

/** Inserts the links that are new and whose story and tag exist, and returns them. */
export function insertPersonalTagLinks(
  transaction: Transaction,
  links: readonly PersonalTagLink[],
): Promise<PersonalTagLink[]> {
  transaction.markChanged('personalTags', 'stories');
  return transaction.query(
    `INSERT OR IGNORE INTO story_personal_tag (story_id, personal_tag_id)
     SELECT story.id, personal_tag.id FROM json_each(?) AS input
     CROSS JOIN story ON story.id = input.value ->> 'storyId'
     CROSS JOIN personal_tag ON personal_tag.id = input.value ->> 'personalTagId'
     RETURNING ${LINK_COLUMNS}`,
    [JSON.stringify(links)],
  );
}

/** Removes the links that exist, and returns them. */
export function removePersonalTagLinks(
  transaction: Transaction,
  links: readonly PersonalTagLink[],
): Promise<PersonalTagLink[]> {
  transaction.markChanged('personalTags', 'stories');
  return transaction.query(
    `DELETE FROM story_personal_tag WHERE (story_id, personal_tag_id) IN
       (SELECT value ->> 'storyId', value ->> 'personalTagId' FROM json_each(?))
     RETURNING ${LINK_COLUMNS}`,
    [JSON.stringify(links)],
  );
}

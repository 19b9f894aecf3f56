import type { SqlReader, Transaction } from '../database/database';
import type { PersonalTagLink } from '../personal-tags/personal-tag-repository';

interface TagState {
  id: string;
  /** `null` for a deleted tag. */
  name: string | null;
  /** The existing tag that a deleted one was renamed to or merged into. */
  replacedBy: string | null;
}

export function listTagStates(reader: SqlReader, tagIds: readonly string[]): Promise<TagState[]> {
  return reader.query(
    `SELECT value AS id, tag.name, replacement.id AS replacedBy FROM json_each(?)
     LEFT JOIN personal_tag AS tag ON tag.id = value
     LEFT JOIN sync_tag ON sync_tag.id = value
     LEFT JOIN personal_tag AS replacement ON replacement.id = replaced_by`,
    [JSON.stringify(tagIds)],
  );
}

/** Returns those of `links` that exist, each with its record id. */
export function listExistingLinks(
  reader: SqlReader,
  links: readonly PersonalTagLink[],
): Promise<(PersonalTagLink & { id: string })[]> {
  return reader.query(
    `SELECT story_id || ':' || personal_tag_id AS id, story_id AS storyId,
       personal_tag_id AS personalTagId
     FROM json_each(?) CROSS JOIN story_personal_tag
       ON story_id = value ->> 'storyId' AND personal_tag_id = value ->> 'personalTagId'`,
    [JSON.stringify(links)],
  );
}

/** From now on, edits of these tags go to the outbox. */
export async function markTagsSynced(
  transaction: Transaction,
  tagIds: readonly string[],
): Promise<void> {
  if (tagIds.length === 0) return;
  await transaction.execute('INSERT OR IGNORE INTO sync_tag (id) SELECT value FROM json_each(?)', [
    JSON.stringify(tagIds),
  ]);
}

/** Updates the received links that wait for their tag, and takes out those whose tag exists. */
export async function exchangePendingLinks(
  transaction: Transaction,
  addedLinks: readonly PersonalTagLink[],
  deletedLinks: readonly PersonalTagLink[],
): Promise<PersonalTagLink[]> {
  const selection = `SELECT value ->> 'storyId', value ->> 'personalTagId' FROM json_each(?)`;
  await transaction.execute(`INSERT OR IGNORE INTO sync_pending_link ${selection}`, [
    JSON.stringify(addedLinks),
  ]);
  await transaction.execute(
    `DELETE FROM sync_pending_link WHERE (story_id, personal_tag_id) IN (${selection})`,
    [JSON.stringify(deletedLinks)],
  );
  return transaction.query(
    `DELETE FROM sync_pending_link WHERE personal_tag_id IN (SELECT id FROM personal_tag)
     RETURNING story_id AS storyId, personal_tag_id AS personalTagId`,
  );
}

/** Removes tags from the synced stories. A local-only story or an unsent link keeps its tag. */
export async function removeSyncedTags(
  transaction: Transaction,
  tagIds: readonly string[],
): Promise<void> {
  if (tagIds.length === 0) return;
  const parameters = [JSON.stringify(tagIds)];
  await transaction.execute(
    `DELETE FROM story_personal_tag AS link
     WHERE personal_tag_id IN (SELECT value FROM json_each(?))
       AND (SELECT sync_enabled FROM story WHERE story.id = link.story_id)
       AND (SELECT outbox_state FROM field_timestamp WHERE record_type = 'storyTag'
         AND record_id = link.story_id || ':' || link.personal_tag_id) IS NULL`,
    parameters,
  );
  await transaction.execute(
    `DELETE FROM personal_tag WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM story_personal_tag WHERE personal_tag_id = personal_tag.id)`,
    parameters,
  );
  transaction.markChanged('personalTags', 'stories');
}

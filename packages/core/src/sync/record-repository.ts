import type { Story, Timestamp } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../database/database';
import { listIds } from './field-index';

/** An absent property keeps its value. */
export type ReceivedStoryState = Pick<Story, 'id' | 'addedAt'> &
  Partial<Pick<Story, 'status' | 'finishedAt' | 'userRating' | 'lastOpenedAt' | 'syncEnabled'>>;

export interface NoteRevision {
  id: string;
  storyId: string;
  revision: string;
}

function assignIfPresent(column: string, property: keyof ReceivedStoryState): string {
  return `${column} = iif(value -> '${property}' IS NULL, ${column}, value ->> '${property}')`;
}

export async function saveStoryStates(
  transaction: Transaction,
  states: readonly ReceivedStoryState[],
): Promise<void> {
  await transaction.execute(
    `UPDATE story SET added_at = min(added_at, value ->> 'addedAt'),
       ${assignIfPresent('status', 'status')},
       ${assignIfPresent('finished_at', 'finishedAt')},
       ${assignIfPresent('user_rating', 'userRating')},
       ${assignIfPresent('last_opened_at', 'lastOpenedAt')},
       ${assignIfPresent('sync_enabled', 'syncEnabled')}
     FROM json_each(?) WHERE story.id = value ->> 'id'`,
    [JSON.stringify(states)],
  );
  transaction.markChanged('stories');
}

/** Returns the synced stories that have no file, no unsent edit and no later note or highlight. */
export async function listRemovableStoryIds(
  reader: SqlReader,
  tombstones: readonly { id: string; updatedAt: Timestamp }[],
): Promise<string[]> {
  return listIds(
    await reader.query(
      `SELECT story.id FROM json_each(?) CROSS JOIN story ON story.id = value ->> 'id'
       WHERE sync_enabled AND current_version_id IS NULL AND NOT EXISTS (
         SELECT 1 FROM field_timestamp AS edit WHERE story_id = story.id
           AND (outbox_state IS NOT NULL OR record_type IN ('note', 'highlight')
             AND edit.updated_at > value ->> 'updatedAt'))`,
      [JSON.stringify(tombstones)],
    ),
  );
}

export function listWorkOwners(
  reader: SqlReader,
  sourceWorkIds: readonly string[],
): Promise<{ id: string; sourceWorkId: string; isOnServer: number }[]> {
  return reader.query(
    `SELECT id, source_work_id AS sourceWorkId,
       EXISTS (SELECT 1 FROM sync_story WHERE story_id = story.id) AS isOnServer
     FROM story WHERE source_work_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(sourceWorkIds)],
  );
}

/** Gives stories other ids, which every row that refers to them follows. */
export async function changeStoryIds(
  transaction: Transaction,
  changes: readonly { oldId: string; newId: string }[],
): Promise<void> {
  if (changes.length === 0) return;
  const parameters = [JSON.stringify(changes)];
  await transaction.execute(
    `UPDATE story SET id = value ->> 'newId' FROM json_each(?) WHERE story.id = value ->> 'oldId'`,
    parameters,
  );
  await transaction.execute(
    `UPDATE OR REPLACE field_timestamp SET story_id = value ->> 'newId',
       record_id = replace(record_id, story_id, value ->> 'newId')
     FROM json_each(?) WHERE story_id = value ->> 'oldId'`,
    parameters,
  );
  transaction.markChanged('stories', 'versions', 'annotations', 'progress', 'imports');
}

export function listNoteRevisions(
  reader: SqlReader,
  noteIds: readonly string[],
): Promise<NoteRevision[]> {
  return reader.query(
    `SELECT note_id AS id, story_id AS storyId, revision FROM note_revision
     WHERE note_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(noteIds)],
  );
}

export function saveNoteRevisions(
  transaction: Transaction,
  revisions: readonly NoteRevision[],
): Promise<void> {
  return transaction.execute(
    `INSERT OR REPLACE INTO note_revision
     SELECT value ->> 'id', value ->> 'storyId', value ->> 'revision' FROM json_each(?)`,
    [JSON.stringify(revisions)],
  );
}

/** Queues the stories of `records` that have at least `minVersionCount` stored versions. */
export function queueAnchoring(
  transaction: Transaction,
  records: readonly { storyId: string }[],
  { minVersionCount = 1 } = {},
): Promise<void> {
  return transaction.execute(
    `INSERT OR IGNORE INTO anchor_queue SELECT story_id FROM epub_version
     WHERE story_id IN (SELECT value FROM json_each(?)) GROUP BY story_id HAVING count(*) >= ?`,
    [JSON.stringify(records.map((record) => record.storyId)), minVersionCount],
  );
}

export async function listUnanchoredStoryIds(reader: SqlReader): Promise<string[]> {
  return listIds(await reader.query('SELECT story_id AS id FROM anchor_queue'));
}

export function dequeueAnchoring(transaction: Transaction, storyId: string): Promise<void> {
  return transaction.execute('DELETE FROM anchor_queue WHERE story_id = ?', [storyId]);
}

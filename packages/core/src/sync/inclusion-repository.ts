import type { Timestamp } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../database/database';
import { listIds } from './field-index';

export type RemovalKind = 'deletion' | 'exclusion';

export interface Removal {
  id: string;
  updatedAt: Timestamp;
}

/** A story's relation to the server. The flags are SQLite integers. */
export interface InclusionState {
  id: string;
  isInLibrary: number;
  isSynced: number;
  hasVersion: number;
  /** `null` unless the server is known to hold the story. */
  generation: number | null;
  removalKind: RemovalKind | null;
  isInclusionUnsent: number;
}

/** Returns a state for each of `storyIds` in their order, whether or not the library has it. */
export function listInclusionStates(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<InclusionState[]> {
  return reader.query(
    `SELECT value AS id, story.id IS NOT NULL AS isInLibrary, sync_enabled IS 1 AS isSynced,
       generation, kind AS removalKind, outbox_state IS NOT NULL AS isInclusionUnsent,
       current_version_id IS NOT NULL
         OR EXISTS (SELECT 1 FROM detached_version WHERE story_id = value) AS hasVersion
     FROM json_each(?)
     LEFT JOIN story ON story.id = value
     LEFT JOIN sync_story ON sync_story.story_id = value
     LEFT JOIN sync_removal ON sync_removal.story_id = value
     LEFT JOIN field_timestamp
       ON record_type = 'story' AND record_id = value AND field = 'isDeleted'
     ORDER BY json_each.key`,
    [JSON.stringify(storyIds)],
  );
}

/** Returns those of `storyIds` that sync. */
export async function listSyncedStoryIds(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<string[]> {
  const states = await listInclusionStates(reader, storyIds);
  return listIds(states.filter((state) => state.isSynced));
}

/** Returns the local-only stories, the most recently read first. */
export async function listLocalOnlyStoryIds(reader: SqlReader): Promise<string[]> {
  return listIds(
    await reader.query(
      `SELECT id FROM story WHERE deleted_at IS NULL AND NOT sync_enabled
       ORDER BY coalesce(last_opened_at, 0) DESC, added_at DESC`,
    ),
  );
}

export function saveGenerations(
  transaction: Transaction,
  stories: readonly { id: string; generation: number }[],
): Promise<void> {
  return transaction.execute(
    'INSERT OR REPLACE INTO sync_story SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(stories.map(({ id, generation }) => [id, generation]))],
  );
}

export function removeGenerations(
  transaction: Transaction,
  storyIds: readonly string[],
): Promise<void> {
  return transaction.execute(
    'DELETE FROM sync_story WHERE story_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(storyIds)],
  );
}

export function listRemovals(
  reader: SqlReader,
  kind: RemovalKind,
  limit: number,
): Promise<Removal[]> {
  return reader.query(
    'SELECT story_id AS id, updated_at AS updatedAt FROM sync_removal WHERE kind = ? LIMIT ?',
    [kind, limit],
  );
}

export async function insertExclusions(
  transaction: Transaction,
  storyIds: readonly string[],
): Promise<void> {
  await transaction.execute(
    `INSERT OR IGNORE INTO sync_removal
     SELECT value, 'exclusion', latest_timestamp FROM edit_clock, json_each(?)`,
    [JSON.stringify(storyIds)],
  );
  transaction.markChanged('sync');
}

export async function deleteRemovals(
  transaction: Transaction,
  kind: RemovalKind,
  storyIds: readonly string[],
): Promise<void> {
  await transaction.execute(
    'DELETE FROM sync_removal WHERE kind = ? AND story_id IN (SELECT value FROM json_each(?))',
    [kind, JSON.stringify(storyIds)],
  );
  transaction.markChanged('sync');
}

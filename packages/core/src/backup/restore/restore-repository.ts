import type { CalendarDate } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../../database/database';
import type { ExportedVersion } from '../../export';
import type { StoryCandidate, StoryIdentity } from '../../imports/identity-repository';
import type { StoryState } from '../../stories';

export interface MatchCandidate extends StoryCandidate {
  /** The index of the identity that the story shares a part of. */
  identityIndex: number;
  sharesFile: number;
  isDeleted: number;
  currentVersionId: string | null;
  updatedAt: CalendarDate | null;
  chapterCount: number;
}

export interface UserState extends Pick<
  StoryState,
  'status' | 'userRating' | 'addedAt' | 'lastOpenedAt' | 'finishedAt'
> {
  storyId: string;
}

/** Lists the stories that share an identity field or a file, those in their Undo window included. */
export function listMatchCandidates(
  reader: SqlReader,
  identities: readonly (StoryIdentity & { fileHashes: string[] })[],
): Promise<MatchCandidate[]> {
  return reader.query(
    `WITH identity AS MATERIALIZED (SELECT key AS position, value FROM json_each(?)),
     candidate (position, story_id, shares_file) AS (
       SELECT position, id, 0 FROM identity CROSS JOIN story ON id = value ->> 'id'
         OR source_work_id = value ->> 'sourceWorkId'
         OR title_author_key = value ->> 'titleAuthorKey'
       UNION ALL
       SELECT position, story_id, 1 FROM identity, json_each(identity.value, '$.fileHashes') AS hash
       CROSS JOIN epub_version ON file_hash = hash.value)
     SELECT position AS identityIndex, max(shares_file) AS sharesFile, id, title,
       source_work_id AS sourceWorkId, title_author_key AS titleAuthorKey,
       deleted_at IS NOT NULL AS isDeleted, current_version_id AS currentVersionId,
       updated_at AS updatedAt, chapters_published AS chapterCount
     FROM candidate CROSS JOIN story ON id = story_id GROUP BY position, id`,
    [JSON.stringify(identities)],
  );
}

export function listUserStates(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<UserState[]> {
  return reader.query(
    `SELECT id AS storyId, status, user_rating AS userRating, added_at AS addedAt,
       last_opened_at AS lastOpenedAt, finished_at AS finishedAt
     FROM story WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(storyIds)],
  );
}

export async function saveUserStates(
  transaction: Transaction,
  states: readonly UserState[],
): Promise<void> {
  await transaction.execute(
    `UPDATE story SET status = value ->> 'status', user_rating = value ->> 'userRating',
       added_at = value ->> 'addedAt', last_opened_at = value ->> 'lastOpenedAt',
       finished_at = value ->> 'finishedAt'
     FROM json_each(?) WHERE story.id = value ->> 'storyId'`,
    [JSON.stringify(states)],
  );
  transaction.markChanged('stories');
}

/** Sets the current version of stories that have no records to re-anchor. */
export async function saveInitialVersions(
  transaction: Transaction,
  rows: readonly { storyId: string; versionId: string | null; hasUpdate: boolean }[],
): Promise<void> {
  await transaction.execute(
    `UPDATE story SET current_version_id = value ->> 'versionId', has_update = value ->> 'hasUpdate'
     FROM json_each(?) WHERE story.id = value ->> 'storyId'`,
    [JSON.stringify(rows)],
  );
  transaction.markChanged('stories', 'versions');
}

/** A record with chapters replaces a stored one, because it comes with records that need them. */
export function saveDetachedVersions(
  transaction: Transaction,
  rows: readonly { storyId: string; version: ExportedVersion }[],
): Promise<void> {
  return transaction.execute(
    `INSERT INTO detached_version (file_hash, story_id, record_json)
     SELECT value ->> '$.version.fileHash', value ->> 'storyId', value -> 'version'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET record_json = excluded.record_json
       WHERE json_array_length(excluded.record_json, '$.chapters') > 0`,
    [JSON.stringify(rows)],
  );
}

const KEY_COLUMNS = {
  highlight: 'id',
  note: 'id',
  reading_session: 'id',
  epub_version: 'file_hash',
} as const;

/** Returns those of `keys` that a row of `table` has, in any story. */
export async function findStoredKeys(
  reader: SqlReader,
  table: keyof typeof KEY_COLUMNS,
  keys: readonly string[],
): Promise<Set<string>> {
  const rows = await reader.query<{ value: string }>(
    `SELECT input.value FROM json_each(?) AS input
     CROSS JOIN ${table} AS stored ON stored.${KEY_COLUMNS[table]} = input.value`,
    [JSON.stringify(keys)],
  );
  return new Set(rows.map((row) => row.value));
}

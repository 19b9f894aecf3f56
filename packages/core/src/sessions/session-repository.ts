import type { ReadingSession } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../database/database';

export function listSessions(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<ReadingSession[]> {
  return reader.query<ReadingSession>(
    `SELECT id, story_id AS storyId, started_at AS startedAt, ended_at AS endedAt,
       words_read AS wordsRead
     FROM reading_session WHERE story_id IN (SELECT value FROM json_each(?))
     ORDER BY story_id, started_at, id`,
    [JSON.stringify(storyIds)],
  );
}

/** Inserts `sessions`, or updates those that exist. */
export async function saveSessions(
  transaction: Transaction,
  sessions: readonly ReadingSession[],
): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO reading_session (id, story_id, started_at, ended_at, words_read)
     SELECT value ->> 'id', value ->> 'storyId', value ->> 'startedAt', value ->> 'endedAt',
       value ->> 'wordsRead'
     FROM json_each(?)`,
    [JSON.stringify(sessions)],
  );
  transaction.markChanged('sessions');
}

import type { Progress } from '@tuckleaf/domain';
import type { SectionPosition } from '@tuckleaf/domain/reading';

import type { SqlReader, Transaction } from '../database/database';

export function listProgress(reader: SqlReader, storyIds: readonly string[]): Promise<Progress[]> {
  return reader.query<Progress>(
    `SELECT story_id AS storyId, chapter_index AS chapterIndex, text_offset AS textOffset,
       offset_ratio AS offsetRatio, overall_percent AS overallPercent, updated_at AS updatedAt,
       device_id AS deviceId
     FROM progress WHERE story_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(storyIds)],
  );
}

export async function findProgress(reader: SqlReader, storyId: string): Promise<Progress | null> {
  const [progress] = await listProgress(reader, [storyId]);
  return progress ?? null;
}

/** Replaces the rows of `records`, which also clears their display positions. */
export async function saveProgress(
  transaction: Transaction,
  records: readonly Progress[],
): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO progress (story_id, chapter_index, text_offset, offset_ratio,
       overall_percent, updated_at, device_id)
     SELECT value ->> 'storyId', value ->> 'chapterIndex', value ->> 'textOffset',
       value ->> 'offsetRatio', value ->> 'overallPercent', value ->> 'updatedAt',
       value ->> 'deviceId'
     FROM json_each(?)`,
    [JSON.stringify(records)],
  );
  transaction.markChanged('progress');
}

/** Returns the page to reopen in `versionId`, where it differs from the story's progress. */
export async function findDisplayPosition(
  reader: SqlReader,
  storyId: string,
  versionId: string,
): Promise<SectionPosition | null> {
  const [row] = await reader.query<{ positionJson: string }>(
    `SELECT json_remove(display_position, '$.versionId') AS positionJson
     FROM progress WHERE story_id = ? AND display_position ->> 'versionId' = ?`,
    [storyId, versionId],
  );
  return row ? (JSON.parse(row.positionJson) as SectionPosition) : null;
}

export function saveDisplayPosition(
  transaction: Transaction,
  storyId: string,
  position: SectionPosition & { versionId: string },
): Promise<void> {
  return transaction.execute('UPDATE progress SET display_position = ? WHERE story_id = ?', [
    JSON.stringify(position),
    storyId,
  ]);
}

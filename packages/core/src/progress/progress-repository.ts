import type { Progress } from '@tuckleaf/domain';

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

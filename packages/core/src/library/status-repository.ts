import type { ReadingStatus, Story } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../database/database';

type StoryStatus = Pick<Story, 'id' | 'status' | 'finishedAt'>;

/** Returns those of `storyIds` whose status is not `status`. */
export function selectOtherStatuses(
  reader: SqlReader,
  storyIds: readonly string[],
  status: ReadingStatus,
): Promise<StoryStatus[]> {
  return reader.query(
    `SELECT id, status, finished_at AS finishedAt FROM story
     WHERE id IN (SELECT value FROM json_each(?)) AND status <> ? AND deleted_at IS NULL`,
    [JSON.stringify(storyIds), status],
  );
}

/** Writes `statuses` to the stories that still have `expectedStatus`, and returns their ids. */
export async function replaceStatuses(
  transaction: Transaction,
  statuses: readonly StoryStatus[],
  expectedStatus: ReadingStatus,
): Promise<string[]> {
  const rows = await transaction.query<{ id: string }>(
    `UPDATE story SET status = input.value ->> 'status', finished_at = input.value ->> 'finishedAt'
     FROM json_each(?) AS input WHERE story.id = input.value ->> 'id' AND +story.status = ?
     RETURNING story.id`,
    [JSON.stringify(statuses), expectedStatus],
  );
  transaction.markChanged('stories');
  return rows.map((row) => row.id);
}

import type { Story, Timestamp } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../database/database';
import { groupStoryTags, type StoryTag } from './story-tags';

type StoryRow = Omit<Story, 'isComplete' | 'syncEnabled' | 'hasUpdate' | 'personalTagIds'> & {
  isComplete: number | null;
  syncEnabled: number;
  hasUpdate: number;
  tagsJson: string;
  personalTagIdsJson: string;
};

export type StoryState = Pick<
  Story,
  | 'currentVersionId'
  | 'status'
  | 'userRating'
  | 'syncEnabled'
  | 'addedAt'
  | 'lastOpenedAt'
  | 'finishedAt'
  | 'hasUpdate'
> & { deletedAt: Timestamp | null };

const STATE_COLUMNS: Record<keyof StoryState, string> = {
  currentVersionId: 'current_version_id',
  status: 'status',
  userRating: 'user_rating',
  syncEnabled: 'sync_enabled',
  addedAt: 'added_at',
  lastOpenedAt: 'last_opened_at',
  finishedAt: 'finished_at',
  hasUpdate: 'has_update',
  deletedAt: 'deleted_at',
};

function parseStoryRow({ tagsJson, personalTagIdsJson, ...row }: StoryRow): Story {
  return {
    ...row,
    ...groupStoryTags(JSON.parse(tagsJson) as StoryTag[]),
    personalTagIds: JSON.parse(personalTagIdsJson) as string[],
    isComplete: row.isComplete === null ? null : row.isComplete === 1,
    syncEnabled: row.syncEnabled === 1,
    hasUpdate: row.hasUpdate === 1,
  };
}

/** Returns the stories of `storyIds` in no particular order, without the deleted ones. */
export async function listStoriesByIds(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<Story[]> {
  const rows = await reader.query<StoryRow>(
    `SELECT id, source_work_id AS sourceWorkId, title, summary, words,
       chapters_published AS chaptersPublished, chapters_total AS chaptersTotal,
       is_complete AS isComplete, published_at AS publishedAt, updated_at AS updatedAt,
       current_version_id AS currentVersionId, status, user_rating AS userRating,
       sync_enabled AS syncEnabled, added_at AS addedAt, last_opened_at AS lastOpenedAt,
       finished_at AS finishedAt, has_update AS hasUpdate,
       (SELECT json_group_array(
           json_object('kind', kind, 'name', name, 'seriesPart', series_part) ORDER BY position)
         FROM story_tag JOIN tag ON tag.id = tag_id WHERE story_key = story.key) AS tagsJson,
       (SELECT json_group_array(personal_tag_id)
         FROM story_personal_tag WHERE story_id = story.id) AS personalTagIdsJson
     FROM story JOIN story_details AS details ON details.story_key = story.key
     WHERE id IN (SELECT value FROM json_each(?)) AND deleted_at IS NULL`,
    [JSON.stringify(storyIds)],
  );
  return rows.map(parseStoryRow);
}

export async function findStory(reader: SqlReader, storyId: string): Promise<Story | null> {
  const [story] = await listStoriesByIds(reader, [storyId]);
  return story ?? null;
}

export async function updateStoryState(
  transaction: Transaction,
  storyIds: readonly string[],
  state: Partial<StoryState>,
): Promise<void> {
  const entries = Object.entries(state) as [keyof StoryState, StoryState[keyof StoryState]][];
  const assignments = entries.map(([field]) => `${STATE_COLUMNS[field]} = ?`).join(', ');
  const values = entries.map(([, value]) => (typeof value === 'boolean' ? Number(value) : value));
  await transaction.execute(
    `UPDATE story SET ${assignments} WHERE id IN (SELECT value FROM json_each(?))`,
    [...values, JSON.stringify(storyIds)],
  );
  transaction.markChanged('stories');
}

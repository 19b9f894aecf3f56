import type { Timestamp } from '@tuckleaf/domain';

import type { SqlReader } from '../database/database';
import { DETACHED_SOURCE_HASH_SQL } from '../versions/detached-version-repository';

interface JsonRow {
  storyId: string;
  json: string;
}

const SELECTED_STORIES = 'WITH selected AS (SELECT value FROM json_each(?))';

/** The chapters of the selected stories that hold the position or an annotation. */
const REFERENCED_CHAPTERS = `referenced (story_id, chapter_index) AS MATERIALIZED (
  SELECT story_id, chapter_index FROM progress WHERE story_id IN selected
  UNION SELECT story_id, chapter_index FROM highlight WHERE story_id IN selected
  UNION SELECT story_id, chapter_index FROM note WHERE story_id IN selected AND scope = 'chapter')`;

/** Sketches are large, so only the referenced chapters have one. */
const CHAPTERS_JSON = `SELECT json_group_array(json_object('title', chapter.title,
    'words', chapter.words, 'textHash', text_hash,
    'textSketch', json(iif((story.id, chapter.chapter_index) IN referenced, text_sketch_json, '[]')),
    'textLength', text_length) ORDER BY chapter.chapter_index)
  FROM chapter WHERE version_id = version.id AND version.id = story.current_version_id
    AND story.id IN (SELECT story_id FROM referenced)`;

export async function countExportedStories(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ storyCount: number }>(
    'SELECT count(*) AS storyCount FROM story WHERE deleted_at IS NULL',
  );
  return row?.storyCount ?? 0;
}

export async function getLastEditTime(reader: SqlReader): Promise<Timestamp> {
  const [row] = await reader.query<{ editedAt: Timestamp }>(
    'SELECT latest_timestamp AS editedAt FROM edit_clock',
  );
  return row?.editedAt ?? 0;
}

export async function listStoryIdsAfter(
  reader: SqlReader,
  previousId: string,
  limit: number,
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    'SELECT id FROM story WHERE id > ? AND deleted_at IS NULL ORDER BY id LIMIT ?',
    [previousId, limit],
  );
  return rows.map((row) => row.id);
}

export function listPersonalTagNames(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<{ storyId: string; name: string }[]> {
  return reader.query(
    `${SELECTED_STORIES} SELECT story_id AS storyId, name
     FROM story_personal_tag CROSS JOIN personal_tag ON personal_tag.id = personal_tag_id
     WHERE story_id IN selected ORDER BY name`,
    [JSON.stringify(storyIds)],
  );
}

export function listOriginRows(reader: SqlReader, storyIds: readonly string[]): Promise<JsonRow[]> {
  return reader.query(
    `${SELECTED_STORIES} SELECT story_id AS storyId, origins_json AS json FROM story_origins
     WHERE story_id IN selected
       AND (origins_json ->> 'position' IS NOT NULL OR origins_json ->> 'notesById' <> '{}')`,
    [JSON.stringify(storyIds)],
  );
}

/** Returns an `ExportedVersion` for each stored or detached version, the earliest import first. */
export function listVersionRows(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<JsonRow[]> {
  return reader.query(
    `${SELECTED_STORIES}, ${REFERENCED_CHAPTERS} SELECT storyId, json FROM (
       SELECT story.id AS storyId, version.imported_at AS importedAt, version.rowid AS sequence,
         json_object('fileHash', version.file_hash, 'fileSize', version.file_size,
           'importedAt', version.imported_at, 'chapterCount', version.chapter_count,
           'words', version.words, 'sourceUpdatedAt', version.source_updated_at,
           'isCurrent', json(iif(version.id = story.current_version_id, 'true', 'false')),
           'previousFileHash', previous.file_hash, 'change', json(version.change_json),
           'newChapterIndexes', json((SELECT json_group_array(chapter_index ORDER BY chapter_index)
             FROM chapter WHERE version_id = version.id AND is_new = 1)),
           'chapters', json((${CHAPTERS_JSON}))) AS json
       FROM story CROSS JOIN epub_version AS version ON version.story_id = story.id
       LEFT JOIN epub_version AS previous ON previous.id = version.previous_version_id
       WHERE story.id IN selected
       UNION ALL
       SELECT story.id, record_json ->> 'importedAt', detached_version.rowid,
         iif(file_hash = ${DETACHED_SOURCE_HASH_SQL}, record_json,
           json_set(record_json, '$.isCurrent', json('false'), '$.chapters', json('[]')))
       FROM story CROSS JOIN detached_version ON detached_version.story_id = story.id
       WHERE story.id IN selected
     ) ORDER BY importedAt, sequence`,
    [JSON.stringify(storyIds)],
  );
}

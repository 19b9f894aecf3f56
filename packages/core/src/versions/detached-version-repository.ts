import type { SqlReader } from '../database/database';
import type { DescribedChapter } from './loaded-version';

/**
 * A scalar subquery for the hash of the detached version that the records of the enclosing query's
 * `story` refer to. Of the current versions of several restored exports, that is the latest import.
 */
export const DETACHED_SOURCE_HASH_SQL = `(SELECT source.file_hash FROM detached_version AS source
  WHERE source.story_id = story.id AND story.current_version_id IS NULL
    AND source.record_json ->> 'isCurrent'
  ORDER BY source.record_json ->> 'importedAt' DESC LIMIT 1)`;

/** Returns `null` unless the story was restored without a file and has not had one since. */
export async function findDetachedSource(
  reader: SqlReader,
  storyId: string,
): Promise<{ fileHash: string; chapters: DescribedChapter[] } | null> {
  const [row] = await reader.query<{ fileHash: string; json: string }>(
    `SELECT file_hash AS fileHash, record_json ->> 'chapters' AS json
     FROM story CROSS JOIN detached_version ON file_hash = ${DETACHED_SOURCE_HASH_SQL}
     WHERE story.id = ?`,
    [storyId],
  );
  return row
    ? { fileHash: row.fileHash, chapters: JSON.parse(row.json) as DescribedChapter[] }
    : null;
}

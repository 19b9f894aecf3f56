import { createTimeSlicer, type TextSketch } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../database/database';

export interface Chapter {
  id: string;
  versionId: string;
  index: number;
  title: string;
  textHash: string;
  words: number;
  textLength: number;
  /** The chapter came with an update, and the reading position has not passed its start. */
  isNew: boolean;
}

export interface SketchedChapter extends Chapter {
  textSketch: TextSketch;
}

const INSERT_BATCH_SIZE = 200;

const IS_NEW_CONDITION = `is_new = 1 AND (progress.story_id IS NULL
  OR (chapter.chapter_index, 0) >= (progress.chapter_index, progress.offset_ratio))`;

/** A scalar subquery that counts the new chapters of the enclosing query's `story` row. */
export const NEW_CHAPTER_COUNT_SQL = `(SELECT count(*)
  FROM chapter LEFT JOIN progress ON progress.story_id = story.id
  WHERE chapter.version_id = story.current_version_id AND ${IS_NEW_CONDITION})`;

export async function listChapters(reader: SqlReader, versionId: string): Promise<Chapter[]> {
  const rows = await reader.query<Omit<Chapter, 'isNew'> & { isNew: number }>(
    `SELECT chapter.id, chapter.version_id AS versionId, chapter.chapter_index AS "index", title,
       text_hash AS textHash, chapter.words, text_length AS textLength, ${IS_NEW_CONDITION} AS isNew
     FROM epub_version
     LEFT JOIN progress ON progress.story_id = epub_version.story_id
     JOIN chapter ON chapter.version_id = epub_version.id
     WHERE epub_version.id = ? ORDER BY chapter.chapter_index`,
    [versionId],
  );
  return rows.map((row) => ({ ...row, isNew: row.isNew === 1 }));
}

export async function listSketchedChapters(
  reader: SqlReader,
  versionId: string,
): Promise<SketchedChapter[]> {
  const chapters = await listChapters(reader, versionId);
  const sketchRows = await reader.query<{ json: string }>(
    'SELECT text_sketch_json AS json FROM chapter WHERE version_id = ? ORDER BY chapter_index',
    [versionId],
  );
  return chapters.map((chapter) => ({
    ...chapter,
    textSketch: JSON.parse(sketchRows[chapter.index]?.json ?? '[]') as TextSketch,
  }));
}

/** Inserts in time slices, because serialising thousands of sketches would block the thread. */
export async function insertChapters(
  transaction: Transaction,
  chapters: readonly SketchedChapter[],
  slicer = createTimeSlicer(),
): Promise<void> {
  for (let offset = 0; offset < chapters.length; offset += INSERT_BATCH_SIZE) {
    await transaction.execute(
      `INSERT INTO chapter (version_id, chapter_index, id, title, words, text_length, is_new,
         text_hash, text_sketch_json)
       SELECT value ->> 'versionId', value ->> 'index', value ->> 'id', value ->> 'title',
         value ->> 'words', value ->> 'textLength', value ->> 'isNew', value ->> 'textHash',
         value ->> 'textSketch'
       FROM json_each(?)`,
      [JSON.stringify(chapters.slice(offset, offset + INSERT_BATCH_SIZE))],
    );
    await slicer.yieldIfExpired();
  }
  transaction.markChanged('versions');
}

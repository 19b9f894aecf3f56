import { SEARCH_TABLE_OPTIONS } from './005-library';

/** Creates a trigger that queues the story whose current version is `versionId`. */
function createTextQueueTrigger(name: string, event: string, versionId: string): string {
  return `CREATE TRIGGER ${name} AFTER ${event} BEGIN
    INSERT INTO text_index_queue (story_key)
      SELECT key FROM story WHERE current_version_id = ${versionId}
      ON CONFLICT DO UPDATE SET is_unreadable = 0;
  END`;
}

const STORY_TEXT_TABLES = [
  // A row is one distinct chapter text of a story, so an update indexes only what it changed.
  `CREATE TABLE indexed_text (
    key INTEGER PRIMARY KEY,
    story_key INTEGER NOT NULL REFERENCES story (key) ON DELETE CASCADE,
    text_hash TEXT NOT NULL,
    UNIQUE (story_key, text_hash)
  )`,
  'CREATE INDEX chapter_by_text_hash ON chapter (version_id, text_hash)',
  // The rowid is `indexed_text.key`. The table has word positions, and stores no text.
  `CREATE VIRTUAL TABLE text_search
    USING fts5(tokens, content = '', contentless_delete = 1, tokenize = 'ascii')`,
  `CREATE TRIGGER text_search_delete AFTER DELETE ON indexed_text BEGIN
    DELETE FROM text_search WHERE rowid = old.key;
  END`,
  // The stories whose current version is not completely indexed.
  `CREATE TABLE text_index_queue (
    story_key INTEGER PRIMARY KEY REFERENCES story (key) ON DELETE CASCADE,
    is_unreadable INTEGER NOT NULL DEFAULT 0
  )`,
  createTextQueueTrigger(
    'text_index_version_change',
    'UPDATE OF current_version_id ON story WHEN new.current_version_id IS NOT old.current_version_id',
    'new.current_version_id',
  ),
  createTextQueueTrigger(
    'text_index_file_repair',
    'UPDATE OF file_path, is_file_missing ON epub_version WHEN NOT new.is_file_missing',
    'new.id',
  ),
];

/** Creates a trigger that marks the Notebook documents of `documentIds` as stale. */
function createNotebookTrigger(name: string, event: string, ...documentIds: string[]): string {
  return `CREATE TRIGGER notebook_${name} AFTER ${event} BEGIN
    INSERT INTO notebook_document (id) VALUES ${documentIds.map((id) => `(${id})`).join(', ')}
      ON CONFLICT DO UPDATE SET is_stale = 1;
  END`;
}

const OLD_NOTE_DOCUMENT = 'coalesce(old.highlight_id, old.id)';
const NEW_NOTE_DOCUMENT = 'coalesce(new.highlight_id, new.id)';

const NOTEBOOK_TABLES = [
  'CREATE INDEX highlight_by_created ON highlight (created_at, id, story_id, color)',
  'CREATE INDEX note_by_updated ON note (updated_at, id, story_id, highlight_id)',
  // A document is a highlight with its notes, or any other note. `id` is that record's.
  `CREATE TABLE notebook_document (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    is_stale INTEGER NOT NULL DEFAULT 1
  )`,
  'CREATE INDEX notebook_document_stale ON notebook_document (key) WHERE is_stale',
  // The rowid is `notebook_document.key`.
  `CREATE VIRTUAL TABLE notebook_search USING fts5(tokens, ${SEARCH_TABLE_OPTIONS})`,
  `CREATE TRIGGER notebook_search_delete AFTER DELETE ON notebook_document BEGIN
    DELETE FROM notebook_search WHERE rowid = old.key;
  END`,
  createNotebookTrigger('highlight_insert', 'INSERT ON highlight', 'new.id'),
  createNotebookTrigger('highlight_delete', 'DELETE ON highlight', 'old.id'),
  createNotebookTrigger('note_insert', 'INSERT ON note', NEW_NOTE_DOCUMENT),
  createNotebookTrigger('note_delete', 'DELETE ON note', OLD_NOTE_DOCUMENT),
  createNotebookTrigger(
    'note_update',
    'UPDATE OF body, highlight_id ON note',
    OLD_NOTE_DOCUMENT,
    NEW_NOTE_DOCUMENT,
  ),
];

export const TEXT_INDEX_TABLES = [...STORY_TEXT_TABLES, ...NOTEBOOK_TABLES];

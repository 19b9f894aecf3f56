export const VERSION_TABLES = [
  // File paths are relative to the library's FileStore. `change_json` compares the version with
  // the one that was current at its import, and outlives that `previous_version_id`.
  `CREATE TABLE epub_version (
    id TEXT PRIMARY KEY,
    story_id TEXT NOT NULL REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    file_path TEXT NOT NULL,
    file_hash TEXT NOT NULL UNIQUE,
    file_size INTEGER NOT NULL,
    is_file_missing INTEGER NOT NULL DEFAULT 0,
    cover_path TEXT,
    imported_at INTEGER NOT NULL,
    chapter_count INTEGER NOT NULL,
    words INTEGER NOT NULL,
    source_updated_at TEXT,
    previous_version_id TEXT REFERENCES epub_version (id) ON DELETE SET NULL,
    change_json TEXT NOT NULL DEFAULT 'null'
  )`,
  'CREATE INDEX epub_version_by_story ON epub_version (story_id)',
  'CREATE INDEX epub_version_by_previous ON epub_version (previous_version_id)',
  // The large values are kept apart from `epub_version`, which library queries join.
  `CREATE TABLE version_details (
    version_id TEXT PRIMARY KEY REFERENCES epub_version (id) ON DELETE CASCADE,
    metadata_json TEXT NOT NULL,
    sections_json TEXT NOT NULL,
    outline_json TEXT NOT NULL
  )`,
  `CREATE TABLE chapter (
    version_id TEXT NOT NULL REFERENCES epub_version (id) ON DELETE CASCADE,
    chapter_index INTEGER NOT NULL,
    id TEXT NOT NULL,
    title TEXT NOT NULL,
    words INTEGER NOT NULL,
    text_length INTEGER NOT NULL,
    is_new INTEGER NOT NULL,
    text_hash TEXT NOT NULL,
    text_sketch_json TEXT NOT NULL,
    PRIMARY KEY (version_id, chapter_index)
  ) WITHOUT ROWID`,
  'CREATE INDEX chapter_new ON chapter (version_id, is_new, chapter_index) WHERE is_new = 1',
  // An origin is where a note or position was before a version without that text became current.
  // It describes the chapter by value, so that it survives the deletion of its version.
  `CREATE TABLE story_origins (
    story_id TEXT PRIMARY KEY REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    origins_json TEXT NOT NULL
  )`,
];

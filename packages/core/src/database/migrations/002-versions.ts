export const VERSION_TABLES = [
  // File paths are relative to the library's FileStore.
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
    source_updated_at TEXT
  )`,
  'CREATE INDEX epub_version_by_story ON epub_version (story_id)',
];

export const NAME_REPLACEMENT_TABLES = [
  `CREATE TABLE name_replacement (
    story_id TEXT NOT NULL REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    position INTEGER NOT NULL,
    placeholder TEXT NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (story_id, position)
  ) WITHOUT ROWID`,

  // The record of a version that was restored without its file. Later exports repeat it, so that
  // they still lead to the EPUB in an earlier backup.
  `CREATE TABLE detached_version (
    file_hash TEXT PRIMARY KEY,
    story_id TEXT NOT NULL REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    record_json TEXT NOT NULL
  )`,
  'CREATE INDEX detached_version_by_story ON detached_version (story_id)',
  `CREATE TRIGGER detached_version_attached AFTER INSERT ON epub_version BEGIN
    DELETE FROM detached_version WHERE file_hash = new.file_hash;
  END`,
];

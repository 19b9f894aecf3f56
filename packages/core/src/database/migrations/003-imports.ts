/** A version 4 UUID. SQLite generates it, so a batch of any size needs no call for random bytes. */
const RANDOM_UUID = `lower(format('%s-%s-4%.3s-a%.3s-%s', hex(randomblob(4)), hex(randomblob(2)),
  hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))`;

export const IMPORT_TABLES = [
  // A batch is one pick or one scan, and a run is the batches queued since the queue was last
  // empty. `watched_path` is set for the jobs of a scan. An unfinished job owns the file at
  // `copy_path`, which is complete once `copy_hash` is set.
  `CREATE TABLE import_job (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE DEFAULT (${RANDOM_UUID}),
    batch_number INTEGER NOT NULL,
    run_number INTEGER NOT NULL,
    source_uri TEXT NOT NULL,
    directory_uri TEXT,
    watched_path TEXT,
    file_name TEXT NOT NULL,
    file_size INTEGER,
    queued_at INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'Queued' CHECK (state IN ('Queued', 'Parsing', 'Done', 'Failed')),
    attempt_count INTEGER NOT NULL DEFAULT 0,
    copy_path TEXT,
    copy_hash TEXT,
    is_deferred INTEGER NOT NULL DEFAULT 0,
    source_updated_at TEXT,
    chapter_count INTEGER,
    outcome TEXT CHECK (outcome IN ('New', 'Updated', 'Unchanged')),
    details_json TEXT,
    error TEXT,
    story_id TEXT REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    version_id TEXT,
    is_dismissed INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE INDEX import_job_queue ON import_job
     (watched_path IS NOT NULL, batch_number, is_deferred, source_updated_at DESC, chapter_count DESC)
   WHERE state IN ('Queued', 'Parsing')`,
  'CREATE INDEX import_job_by_batch ON import_job (batch_number DESC)',
  'CREATE INDEX import_job_by_story ON import_job (story_id)',

  `CREATE TABLE watched_directory (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    uri TEXT NOT NULL,
    name TEXT NOT NULL,
    is_access_lost INTEGER NOT NULL DEFAULT 0
  )`,
  // Keyed by relative path, because choosing the same directory again can change every URI.
  // A cloud drive can hold several files with one path.
  `CREATE TABLE watched_file (
    path TEXT NOT NULL,
    size INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    PRIMARY KEY (path, size, modified_at)
  ) WITHOUT ROWID`,
  // Outlives the version, so that a scan recognises a deleted story's file under any name or date.
  'CREATE TABLE scanned_hash (file_hash TEXT PRIMARY KEY) WITHOUT ROWID',

  // Library files that may have no row. Cleanup reads this table and never lists a directory.
  'CREATE TABLE removal_candidate (path TEXT PRIMARY KEY) WITHOUT ROWID',
  'CREATE INDEX epub_version_by_file_path ON epub_version (file_path)',
  'CREATE INDEX epub_version_by_cover_path ON epub_version (cover_path) WHERE cover_path IS NOT NULL',
  `CREATE TRIGGER epub_version_deleted AFTER DELETE ON epub_version BEGIN
     INSERT OR IGNORE INTO removal_candidate VALUES (old.file_path);
     INSERT OR IGNORE INTO removal_candidate SELECT old.cover_path WHERE old.cover_path IS NOT NULL;
   END`,
];

export const SYNC_TABLES = [
  // No foreign key: the row of a deleted record is its tombstone.
  `CREATE TABLE field_timestamp (
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    field TEXT NOT NULL,
    story_id TEXT,
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (record_type, record_id, field)
  ) WITHOUT ROWID`,
  'CREATE INDEX field_timestamp_by_story ON field_timestamp (story_id)',
  'CREATE TABLE edit_clock (latest_timestamp INTEGER NOT NULL)',
  'INSERT INTO edit_clock VALUES (0)',
];

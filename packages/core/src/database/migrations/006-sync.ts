export const SYNC_TABLES = [
  // No foreign key: the row of a deleted record is its tombstone. The rows that have an
  // `outbox_state` are the outbox; `refused` ones wait for the next full sync.
  `CREATE TABLE field_timestamp (
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    field TEXT NOT NULL,
    story_id TEXT,
    updated_at INTEGER NOT NULL,
    outbox_state TEXT CHECK (outbox_state IN ('queued', 'refused')),
    PRIMARY KEY (record_type, record_id, field)
  ) WITHOUT ROWID`,
  'CREATE INDEX field_timestamp_by_story ON field_timestamp (story_id)',
  `CREATE INDEX outbox ON field_timestamp (outbox_state, record_type, record_id, story_id)
    WHERE outbox_state IS NOT NULL`,
  'CREATE TABLE edit_clock (latest_timestamp INTEGER NOT NULL)',
  'INSERT INTO edit_clock VALUES (0)',

  // The owner of the outbox, of `story.sync_enabled` and of every other `sync_` table.
  `CREATE TABLE sync_account (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    server_url TEXT NOT NULL,
    user_id TEXT NOT NULL,
    client_id TEXT NOT NULL,
    email TEXT NOT NULL,
    tier TEXT NOT NULL,
    story_limit INTEGER,
    is_offer_pending INTEGER NOT NULL,
    includes_new_imports INTEGER NOT NULL DEFAULT 0,
    cursor INTEGER NOT NULL DEFAULT 0,
    last_sync_at INTEGER
  )`,
  'CREATE INDEX story_synced ON story (sync_enabled) WHERE sync_enabled = 1',
  // The stories that the server is known to hold, suspended ones included.
  `CREATE TABLE sync_story (
    story_id TEXT PRIMARY KEY REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    generation INTEGER NOT NULL
  ) WITHOUT ROWID`,
  // The stories to remove from the server. An excluded story stays on this device.
  `CREATE TABLE sync_removal (
    story_id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('deletion', 'exclusion')),
    updated_at INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TRIGGER story_sync_delete BEFORE DELETE ON story BEGIN
    INSERT OR REPLACE INTO sync_removal SELECT old.id, 'deletion', latest_timestamp FROM edit_clock
      WHERE old.sync_enabled OR EXISTS (SELECT 1 FROM sync_story WHERE story_id = old.id)
        OR EXISTS (SELECT 1 FROM sync_removal WHERE story_id = old.id);
    DELETE FROM field_timestamp WHERE story_id = old.id AND record_type <> 'story';
    UPDATE field_timestamp SET outbox_state = NULL WHERE story_id = old.id;
    DELETE FROM field_timestamp WHERE story_id = old.id AND field <> 'isDeleted';
  END`,
  // The personal tags that the server may hold. Other tags are never sent.
  'CREATE TABLE sync_tag (id TEXT PRIMARY KEY, replaced_by TEXT) WITHOUT ROWID',
  `CREATE TRIGGER personal_tag_sync_insert AFTER INSERT ON personal_tag BEGIN
    UPDATE sync_tag SET replaced_by = NULL WHERE id = new.id;
  END`,
  // Received links to a tag that this device has deleted. They apply if the tag is restored.
  `CREATE TABLE sync_pending_link (
    story_id TEXT NOT NULL REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    personal_tag_id TEXT NOT NULL,
    PRIMARY KEY (story_id, personal_tag_id)
  ) WITHOUT ROWID`,

  // A revision identifies a text, so it outlives its note and stays valid in any account.
  `CREATE TABLE note_revision (
    note_id TEXT PRIMARY KEY,
    story_id TEXT NOT NULL REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    revision TEXT NOT NULL
  ) WITHOUT ROWID`,
  'CREATE INDEX note_revision_by_story ON note_revision (story_id)',
  // The stories with received highlights or notes that have not been fitted to their file yet.
  `CREATE TABLE anchor_queue (
    story_id TEXT PRIMARY KEY REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE
  ) WITHOUT ROWID`,
];

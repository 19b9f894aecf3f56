export const STORY_TABLES = [
  // `key` is the compact join key for tag rows; `id` is the stable id that other records refer to.
  // A story with `deleted_at` is hidden everywhere while its deletion can still be undone.
  `CREATE TABLE story (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    source_work_id TEXT UNIQUE,
    title_author_key TEXT,
    title TEXT NOT NULL,
    sort_title TEXT NOT NULL,
    fandom_count INTEGER NOT NULL,
    words INTEGER NOT NULL,
    chapters_published INTEGER NOT NULL,
    chapters_total INTEGER,
    is_complete INTEGER,
    published_at TEXT,
    updated_at TEXT,
    current_version_id TEXT REFERENCES epub_version (id) DEFERRABLE INITIALLY DEFERRED,
    status TEXT NOT NULL DEFAULT 'Saved'
      CHECK (status IN ('Saved', 'Reading', 'Paused', 'CaughtUp', 'Finished', 'Dropped')),
    user_rating INTEGER CHECK (user_rating BETWEEN 0 AND 5),
    sync_enabled INTEGER NOT NULL DEFAULT 0,
    added_at INTEGER NOT NULL,
    last_opened_at INTEGER,
    finished_at INTEGER,
    has_update INTEGER NOT NULL DEFAULT 0,
    deleted_at INTEGER
  )`,
  'CREATE INDEX story_by_title_author ON story (title_author_key)',
  'CREATE INDEX story_by_current_version ON story (current_version_id)',
  // Kept apart from `story`, so that the rows which filters and sorts read fit the page cache.
  `CREATE TABLE story_details (
    story_key INTEGER PRIMARY KEY REFERENCES story (key) ON DELETE CASCADE,
    summary TEXT NOT NULL
  )`,
  // A tag exists while a story has it. `link_count` is its number of `story_tag` rows. Ids are
  // never reused, so the tags that are missing from the search index have the highest ids.
  `CREATE TABLE tag (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    link_count INTEGER NOT NULL,
    UNIQUE (kind, name)
  )`,
  'CREATE INDEX tag_by_link_count ON tag (kind, link_count DESC, name COLLATE NOCASE)',
  // `tag_kind` repeats `tag.kind`, so that one kind of a story's tags is a range of this table.
  `CREATE TABLE story_tag (
    story_key INTEGER NOT NULL REFERENCES story (key) ON DELETE CASCADE,
    tag_kind TEXT NOT NULL,
    tag_id INTEGER NOT NULL REFERENCES tag (id),
    position INTEGER NOT NULL,
    series_part REAL,
    PRIMARY KEY (story_key, tag_kind, tag_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX story_tag_by_tag ON story_tag (tag_id, story_key)',
  `CREATE TRIGGER story_tag_after_delete AFTER DELETE ON story_tag BEGIN
    DELETE FROM tag WHERE id = old.tag_id AND link_count = 1;
    UPDATE tag SET link_count = link_count - 1 WHERE id = old.tag_id;
  END`,
  `CREATE TABLE personal_tag (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE story_personal_tag (
    story_id TEXT NOT NULL REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    personal_tag_id TEXT NOT NULL REFERENCES personal_tag (id) ON DELETE CASCADE,
    PRIMARY KEY (story_id, personal_tag_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX story_personal_tag_by_tag ON story_personal_tag (personal_tag_id, story_id)',
];

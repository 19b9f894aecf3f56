export const READING_TABLES = [
  // `display_position` is local JSON for a page that the other columns cannot express: front matter,
  // back matter, or the last page of a story that was read to its end.
  `CREATE TABLE progress (
    story_id TEXT PRIMARY KEY REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    chapter_index INTEGER NOT NULL,
    text_offset INTEGER,
    offset_ratio REAL NOT NULL,
    overall_percent REAL NOT NULL,
    updated_at INTEGER NOT NULL,
    device_id TEXT NOT NULL,
    display_position TEXT
  ) WITHOUT ROWID`,
  `CREATE TABLE highlight (
    id TEXT PRIMARY KEY,
    story_id TEXT NOT NULL REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    chapter_index INTEGER NOT NULL,
    start_offset INTEGER NOT NULL,
    end_offset INTEGER NOT NULL,
    quote TEXT NOT NULL,
    prefix TEXT NOT NULL,
    suffix TEXT NOT NULL,
    color TEXT NOT NULL CHECK (color IN ('yellow', 'green', 'blue', 'pink')),
    orphaned INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  'CREATE INDEX highlight_by_story ON highlight (story_id, chapter_index, start_offset)',
  // `highlight_id` is not a foreign key: a note outlives a highlight that another device deleted.
  `CREATE TABLE note (
    id TEXT PRIMARY KEY,
    story_id TEXT NOT NULL REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    scope TEXT NOT NULL CHECK (scope IN ('story', 'chapter', 'highlight')),
    chapter_index INTEGER,
    highlight_id TEXT,
    body TEXT NOT NULL,
    orphaned INTEGER NOT NULL,
    is_conflict_copy INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX note_by_story ON note (story_id)',
  'CREATE INDEX note_by_highlight ON note (highlight_id)',
  `CREATE TABLE reading_session (
    id TEXT PRIMARY KEY,
    story_id TEXT NOT NULL REFERENCES story (id) ON DELETE CASCADE ON UPDATE CASCADE,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    words_read INTEGER NOT NULL
  )`,
  'CREATE INDEX reading_session_by_story ON reading_session (story_id)',
];

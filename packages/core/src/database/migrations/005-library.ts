/**
 * Text is folded and split into tokens before it is indexed, so every ASCII symbol is a token
 * character and only whitespace separates tokens. The tables store no text.
 */
export const SEARCH_TABLE_OPTIONS = `content = '', contentless_delete = 1,
  tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\\]^_\`{|}~'"`;

/** Creates a trigger that queues the stories that match `condition` for the search index. */
function createQueueTrigger(name: string, event: string, condition: string): string {
  return `CREATE TRIGGER ${name} AFTER ${event} BEGIN
    INSERT INTO story_search_queue SELECT key FROM story WHERE ${condition} ON CONFLICT DO NOTHING;
  END`;
}

function createChildQueueTriggers(table: string): string[] {
  return [
    createQueueTrigger(`${table}_search_insert`, `INSERT ON ${table}`, 'id = new.story_id'),
    createQueueTrigger(`${table}_search_delete`, `DELETE ON ${table}`, 'id = old.story_id'),
    createQueueTrigger(
      `${table}_search_update`,
      `UPDATE ON ${table}`,
      'id IN (old.story_id, new.story_id)',
    ),
  ];
}

export const LIBRARY_TABLES = [
  `CREATE INDEX story_by_last_opened ON story (coalesce(last_opened_at, 0), added_at)
    WHERE deleted_at IS NULL`,
  `CREATE INDEX story_by_updated ON story (coalesce(updated_at, published_at, ''), added_at)
    WHERE deleted_at IS NULL`,
  'CREATE INDEX story_by_added ON story (added_at) WHERE deleted_at IS NULL',
  'CREATE INDEX story_by_title ON story (sort_title, added_at) WHERE deleted_at IS NULL',
  'CREATE INDEX story_by_words ON story (words, added_at) WHERE deleted_at IS NULL',
  'CREATE INDEX story_by_deleted ON story (deleted_at) WHERE deleted_at IS NOT NULL',
  `CREATE INDEX story_by_facets
    ON story (status, is_complete, user_rating, fandom_count, deleted_at)`,
  `CREATE INDEX story_by_status ON story (status, coalesce(last_opened_at, 0), added_at)
    WHERE deleted_at IS NULL`,
  `CREATE INDEX story_to_continue ON story (status, coalesce(last_opened_at, 0), added_at)
    WHERE deleted_at IS NULL AND status = 'Reading' AND current_version_id IS NOT NULL`,

  `CREATE TABLE saved_filter (
    folded_name TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    filter_json TEXT NOT NULL
  )`,

  // The rowid of `story_search` is `story.key`, and that of `tag_search` is `tag.id`.
  `CREATE VIRTUAL TABLE story_search USING fts5(tokens, prefix = '1 2', ${SEARCH_TABLE_OPTIONS})`,
  `CREATE VIRTUAL TABLE tag_search USING fts5(tokens, ${SEARCH_TABLE_OPTIONS})`,
  // The stories whose `story_search` row is missing or stale.
  'CREATE TABLE story_search_queue (story_key INTEGER PRIMARY KEY)',
  createQueueTrigger('story_search_insert', 'INSERT ON story', 'key = new.key'),
  // Tags and the summary are written only together with `title`.
  createQueueTrigger('story_search_update', 'UPDATE OF title ON story', 'key = new.key'),
  ...createChildQueueTriggers('note'),
  ...createChildQueueTriggers('story_personal_tag'),
  createQueueTrigger(
    'personal_tag_search_update',
    'UPDATE OF name ON personal_tag',
    'id IN (SELECT story_id FROM story_personal_tag WHERE personal_tag_id = new.id)',
  ),
  `CREATE TRIGGER story_search_delete AFTER DELETE ON story BEGIN
    DELETE FROM story_search WHERE rowid = old.key;
    DELETE FROM story_search_queue WHERE story_key = old.key;
  END`,
  `CREATE TRIGGER tag_search_delete AFTER DELETE ON tag BEGIN
    DELETE FROM tag_search WHERE rowid = old.id;
  END`,
];

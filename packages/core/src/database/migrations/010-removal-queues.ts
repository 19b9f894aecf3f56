export const REMOVAL_QUEUE_TABLES = [
  // The number of removed `story_tag` rows that `tag.link_count` still includes.
  'CREATE TABLE tag_decrement (tag_id INTEGER PRIMARY KEY, amount INTEGER NOT NULL)',
  'DROP TRIGGER story_tag_after_delete',
  `CREATE TRIGGER story_tag_after_delete AFTER DELETE ON story_tag BEGIN
    INSERT INTO tag_decrement VALUES (old.tag_id, 1) ON CONFLICT DO UPDATE SET amount = amount + 1;
  END`,

  // The rowids to delete from `text_search`, which can take seconds for a few hundred stories.
  'CREATE TABLE text_removal_queue (text_key INTEGER PRIMARY KEY)',
  'DROP TRIGGER text_search_delete',
  `CREATE TRIGGER text_search_delete AFTER DELETE ON indexed_text BEGIN
    INSERT INTO text_removal_queue VALUES (old.key) ON CONFLICT DO NOTHING;
  END`,

  // The percentage of deleted rows at which FTS5 rewrites its segments. The default is 10.
  "INSERT INTO story_search (story_search, rank) VALUES ('deletemerge', 25)",
  "INSERT INTO tag_search (tag_search, rank) VALUES ('deletemerge', 50)",
  "INSERT INTO text_search (text_search, rank) VALUES ('deletemerge', 25)",
];

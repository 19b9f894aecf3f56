import { SEARCH_TABLE_OPTIONS } from './005-library';

export const PERSONAL_TAG_SEARCH_TABLES = [
  // Personal tags are not in `story_search`, so that tagging stories rewrites none of its rows.
  `CREATE VIRTUAL TABLE personal_tag_search
    USING fts5(id UNINDEXED, tokens, contentless_unindexed = 1, ${SEARCH_TABLE_OPTIONS})`,
  'DROP TRIGGER story_personal_tag_search_insert',
  'DROP TRIGGER story_personal_tag_search_delete',
  'DROP TRIGGER story_personal_tag_search_update',
  'DROP TRIGGER personal_tag_search_update',
  `CREATE TRIGGER personal_tag_search_update AFTER UPDATE ON personal_tag BEGIN
    DELETE FROM personal_tag_search WHERE id = old.id;
  END`,
  `CREATE TRIGGER personal_tag_search_delete AFTER DELETE ON personal_tag BEGIN
    DELETE FROM personal_tag_search WHERE id = old.id;
  END`,
  // The existing rows of tagged stories contain the names of their personal tags.
  `INSERT OR IGNORE INTO story_search_queue
    SELECT key FROM story WHERE id IN (SELECT story_id FROM story_personal_tag)`,
];

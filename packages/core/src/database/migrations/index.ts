import { STORY_TABLES } from './001-stories';
import { VERSION_TABLES } from './002-versions';
import { IMPORT_TABLES } from './003-imports';
import { READING_TABLES } from './004-reading';
import { LIBRARY_TABLES } from './005-library';
import { SYNC_TABLES } from './006-sync';
import { TEXT_INDEX_TABLES } from './007-text-index';
import { NAME_REPLACEMENT_TABLES } from './008-name-replacements';
import { PERSONAL_TAG_SEARCH_TABLES } from './009-personal-tag-search';
import { REMOVAL_QUEUE_TABLES } from './010-removal-queues';

/**
 * The statements of each migration, in order. `PRAGMA user_version` is the number applied.
 * A released migration is never edited: append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  STORY_TABLES,
  VERSION_TABLES,
  IMPORT_TABLES,
  READING_TABLES,
  LIBRARY_TABLES,
  SYNC_TABLES,
  TEXT_INDEX_TABLES,
  NAME_REPLACEMENT_TABLES,
  PERSONAL_TAG_SEARCH_TABLES,
  REMOVAL_QUEUE_TABLES,
];

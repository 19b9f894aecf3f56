import { expect, test } from 'vitest';

import {
  createBackup,
  createSampleLibrary,
  dumpDatabase,
  restoreLatestBackup,
} from '../support/backups';
import { createTestContext } from '../support/context';

const EXPORTED_TABLES = [
  'story',
  'story_details',
  'tag',
  'story_tag',
  'personal_tag',
  'story_personal_tag',
  'saved_filter',
  'epub_version',
  'detached_version',
  'story_origins',
  'progress',
  'highlight',
  'note',
  'reading_session',
  'name_replacement',
];

const DEVICE_ONLY_TABLES = [
  // Rebuilt from the EPUBs and the records.
  'version_details',
  'chapter',
  'story_search',
  'tag_search',
  'personal_tag_search',
  'story_search_queue',
  'tag_decrement',
  'indexed_text',
  'text_search',
  'text_index_queue',
  'text_removal_queue',
  'notebook_document',
  'notebook_search',
  // Imports and file access.
  'import_job',
  'watched_directory',
  'watched_file',
  'scanned_hash',
  'removal_candidate',
  // The account and sync.
  'field_timestamp',
  'edit_clock',
  'sync_account',
  'sync_story',
  'sync_removal',
  'sync_tag',
  'sync_pending_link',
  'note_revision',
  'anchor_queue',
];

test('every table is either exported or listed as device-only', async () => {
  const { database } = await createTestContext();

  const tables = await database.query(
    `SELECT name FROM pragma_table_list WHERE type <> 'shadow' AND name NOT LIKE 'sqlite_%'`,
  );

  expect(tables.map((table) => table.name).sort()).toEqual(
    [...EXPORTED_TABLES, ...DEVICE_ONLY_TABLES].sort(),
  );
});

test('a restore gives each exported table as many rows as it had', async () => {
  const { context: source } = await createSampleLibrary();
  const context = await createTestContext();

  await restoreLatestBackup(context, await createBackup(source));

  const countRows = (dump) => EXPORTED_TABLES.map((name) => [name, dump[name].length]);
  expect(countRows(await dumpDatabase(context))).toEqual(countRows(await dumpDatabase(source)));
});

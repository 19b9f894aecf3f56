import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { describe, expect, test } from 'vitest';

import { readExport, restoreJson } from '../support/backups';
import { createTestContext } from '../support/context';
import { createSourceDirectory } from '../support/imports';
import { listTitles } from '../support/library';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');

async function expectSampleRecords(context) {
  const { stories, savedFilters } = await readExport(context);
  expect(stories).toHaveLength(2);
  expect(savedFilters).toMatchObject([{ name: 'Long' }]);
  const story = stories.find(({ sourceWorkId }) => sourceWorkId !== null);
  expect(story).toMatchObject({
    status: 'Paused',
    userRating: 4,
    personalTags: ['Comfort read'],
    progress: { chapterIndex: 3, textOffset: 200 },
    highlights: [{ chapterIndex: 1, color: 'green' }],
    sessions: [{ wordsRead: 2_400 }],
    nameReplacements: [{ placeholder: 'Y/N', name: 'Robin' }],
    versions: [{ chapterCount: 5 }, { chapterCount: 6, isCurrent: true }],
  });
  expect(story.notes).toHaveLength(3);
  expect(await listTitles(context, { searchText: 'comfort read' })).toEqual([story.title]);
}

describe.each(fs.readdirSync(FIXTURE_DIRECTORY))('release %s', (release) => {
  const readFixture = (name) => fs.readFileSync(path.join(FIXTURE_DIRECTORY, release, name));

  test('its database migrates and keeps its records', async () => {
    const rootDirectory = await createSourceDirectory();
    const databaseBytes = gunzipSync(readFixture('tuckleaf.sqlite.gz'));
    fs.writeFileSync(path.join(rootDirectory, 'tuckleaf.sqlite'), databaseBytes);

    const context = await createTestContext({ rootDirectory });

    await expectSampleRecords(context);
    expect(await context.database.query('PRAGMA foreign_key_check')).toEqual([]);
  });

  test('its export restores', async () => {
    const context = await createTestContext();

    await restoreJson(context, readFixture('export.json'));

    await expectSampleRecords(context);
  });
});

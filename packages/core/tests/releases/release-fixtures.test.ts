import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { derivePersonalTagId } from '@tuckleaf/domain';
import { describe, expect, test } from 'vitest';

import { deletePersonalTag } from '../../src/personal-tags';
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

  async function openDatabaseFixture() {
    const rootDirectory = await createSourceDirectory();
    const databaseBytes = gunzipSync(readFixture('tuckleaf.sqlite.gz'));
    fs.writeFileSync(path.join(rootDirectory, 'tuckleaf.sqlite'), databaseBytes);
    return createTestContext({ rootDirectory });
  }

  test('its database migrates and keeps its records', async () => {
    const context = await openDatabaseFixture();

    await expectSampleRecords(context);
    expect(await context.database.query('PRAGMA foreign_key_check')).toEqual([]);
    expect(await context.database.query('PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
  });

  test('its migrated database exports the stories that the release exported', async () => {
    const { stories } = await readExport(await openDatabaseFixture());

    expect(stories).toMatchObject(JSON.parse(readFixture('export.json')).stories);
  });

  test.each([
    ['amber signal', ['The Amber Signal']],
    ['biscuit', ['The Distant Harbour']],
    ['wrenfield', ['The Distant Harbour']],
    ['zoe', ['The Distant Harbour']],
    ['comfort harbour', ['The Distant Harbour']],
    ['comfort signal', []],
  ])('a search of its database for %s finds %j', async (searchText, expectedTitles) => {
    expect(await listTitles(await openDatabaseFixture(), { searchText })).toEqual(expectedTitles);
  });

  test('a personal tag that it indexed matches nothing once it is deleted', async () => {
    const context = await openDatabaseFixture();

    await deletePersonalTag(context, derivePersonalTagId('Comfort read'));

    expect(await listTitles(context, { searchText: 'comfort read' })).toEqual([]);
  });

  test('its export restores', async () => {
    const context = await createTestContext();

    await restoreJson(context, readFixture('export.json'));

    await expectSampleRecords(context);
  });
});

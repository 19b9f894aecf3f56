import { EMPTY_FILTER } from '@tuckleaf/domain/filters';
import { expect, test } from 'vitest';

import { listNotes, writeNote } from '../../src/annotations';
import { deleteStories, purgeDeletedStories } from '../../src/deletion';
import { setStoryStatus, setUserRating } from '../../src/library';
import { getNameReplacements, setNameReplacements } from '../../src/name-replacements';
import { addPersonalTag } from '../../src/personal-tags';
import { listSavedFilters, writeSavedFilter } from '../../src/saved-filters';
import { findCurrentVersion, listVersions, restoreVersion } from '../../src/versions';
import {
  createBackup,
  createSampleLibrary,
  dumpDatabase,
  readExport,
  readExportText,
  restoreJson,
  restoreLatestBackup,
} from '../support/backups';
import { expectConsistentLibrary } from '../support/consistency';
import { createTestContext, saveTestStory } from '../support/context';
import { importFixture } from '../support/imports';

const OTHER_ID = '00000000-0000-4000-8000-000000000001';

async function createBackedUpLibrary() {
  const { context, storyId } = await createSampleLibrary();
  const directory = await createBackup(context);
  return { context, storyId, restore: () => restoreLatestBackup(context, directory) };
}

async function editStoryNote(context, storyId, body) {
  const notes = await listNotes(context.database, [storyId]);
  const noteId = notes.find((note) => note.scope === 'story').id;
  await writeNote(context, { storyId, noteId, target: { scope: 'story' }, body });
}

test('restoring into the library that was backed up changes no row', async () => {
  const { context, restore } = await createBackedUpLibrary();
  const dump = await dumpDatabase(context);

  await restore();

  expect(await dumpDatabase(context)).toEqual(dump);
});

test('what was added or chosen after the backup stays', async () => {
  const { context, storyId, restore } = await createBackedUpLibrary();
  await importFixture(context, 'one-shot.epub');
  await importFixture(context, 'wip-chapter-inserted.epub');
  await setStoryStatus(context, [storyId], 'Dropped');
  await setUserRating(context, storyId, 1);
  await addPersonalTag(context, [storyId], 'Later');
  const records = await readExport(context);

  await restore();

  expect(await readExport(context)).toEqual(records);
});

test('a version that was made current after the backup stays current', async () => {
  const { context, storyId, restore } = await createBackedUpLibrary();
  const [, earlierVersion] = await listVersions(context.database, [storyId]);
  await restoreVersion(context, earlierVersion.id);

  await restore();

  expect((await findCurrentVersion(context.database, storyId)).id).toBe(earlierVersion.id);
});

test('a note that differs keeps both texts', async () => {
  const { context, storyId, restore } = await createBackedUpLibrary();
  await editStoryNote(context, storyId, 'Edited later');

  await restore();

  const notes = await listNotes(context.database, [storyId]);
  expect(notes.filter((note) => note.scope === 'story')).toMatchObject([
    { body: 'Recommend to Zoë 🍂', isConflictCopy: true },
    { body: 'Edited later', isConflictCopy: false },
  ]);
});

test('a saved filter that differs is kept under a numbered name', async () => {
  const { context, restore } = await createBackedUpLibrary();
  await writeSavedFilter(context, { name: 'long', filter: { ...EMPTY_FILTER, minWords: 9 } });

  await restore();

  expect(await listSavedFilters(context.database)).toMatchObject([
    { name: 'long', filter: { minWords: 9 } },
    { name: 'Long (2)', filter: { minWords: 50_000 } },
  ]);
});

test('name replacements are added beside those of the library', async () => {
  const { context, storyId, restore } = await createBackedUpLibrary();
  await setNameReplacements(context, storyId, [{ placeholder: 'L/N', name: 'Vale' }]);

  await restore();

  expect(await getNameReplacements(context, storyId)).toMatchObject([
    { name: 'Vale' },
    { name: 'Robin' },
  ]);
});

test('a second restore after conflicts changes no row', async () => {
  const { context, storyId, restore } = await createBackedUpLibrary();
  await editStoryNote(context, storyId, 'Edited later');
  await writeSavedFilter(context, { name: 'Long', filter: EMPTY_FILTER });
  await importFixture(context, 'wip-chapter-inserted.epub');
  await restore();
  const dump = await dumpDatabase(context);

  const result = await restore();

  expect(result).toMatchObject({ storyCount: 0, fileCount: 0, highlightCount: 0, noteCount: 0 });
  expect(await dumpDatabase(context)).toEqual(dump);
});

test('a story whose deletion can still be undone is restored and is not purged', async () => {
  const { context, storyId, restore } = await createBackedUpLibrary();
  const records = await readExport(context);
  await deleteStories(context, [storyId]);

  await restore();
  await purgeDeletedStories(context);

  expect(await readExport(context)).toEqual(records);
});

test('a missing stored file is repaired', async () => {
  const { context, storyId, restore } = await createBackedUpLibrary();
  const { filePath } = await findCurrentVersion(context.database, storyId);
  await context.libraryFiles.removePath(filePath);

  expect(await restore()).toMatchObject({ fileCount: 1 });
  await expectConsistentLibrary(context);
});

test.each([
  ['the same work under another id merges', { id: OTHER_ID }, 1],
  ['the same title and author without a work id merges', { id: OTHER_ID, sourceWorkId: null }, 1],
  ['another work under the same id stays apart', { sourceWorkId: '2' }, 2],
])('%s', async (_name, fields, expectedCount) => {
  const context = await createTestContext();
  await saveTestStory(context, { authors: ['wren'] });
  const document = JSON.parse(await readExportText(context));
  Object.assign(document.stories[0], fields, { userRating: 5 });

  await restoreJson(context, JSON.stringify(document));

  const { stories } = await readExport(context);
  expect(stories).toHaveLength(expectedCount);
  expect(stories.filter((story) => story.userRating === 5)).toHaveLength(1);
});

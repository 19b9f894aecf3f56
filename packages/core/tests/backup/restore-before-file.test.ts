import { expect, test } from 'vitest';

import { restoreVersion } from '../../src/versions';
import {
  createBackup,
  readExport,
  readExportText,
  restoreJson,
  restoreLatestBackup,
} from '../support/backups';
import { createTestContext } from '../support/context';
import {
  createStoryRecords,
  createVersionedStory,
  importVersion,
  ONE,
  THREE,
  TWO,
} from '../support/versions';

/** Restores the export of `source` into an empty library. */
async function restoreExport(source) {
  const context = await createTestContext();
  const result = await restoreJson(context, await readExportText(source.context));
  return { context, result, records: createStoryRecords(context, source.storyId) };
}

/** The position and the note are in the text `TWO`. */
async function createAnnotatedSource() {
  const source = await createVersionedStory([ONE, TWO]);
  await source.records.addChapterNote(1);
  await source.records.savePosition(1, 900);
  return source;
}

test('an export reports the stories that wait for a file, not their versions', async () => {
  const source = await createAnnotatedSource();
  await importVersion(source.context, [ONE, TWO, THREE]);

  const { result } = await restoreExport(source);

  expect(result.storyWithoutFileCount).toBe(1);
});

test('the position and a chapter note follow their chapter into a download imported later', async () => {
  const { context, records } = await restoreExport(await createAnnotatedSource());

  await importVersion(context, [ONE, THREE, TWO]);

  expect(await records.getProgress()).toMatchObject({ chapterIndex: 2, textOffset: 900 });
  expect(await records.listNotes()).toMatchObject([{ chapterIndex: 2, orphaned: false }]);
});

test('a chapter note follows its chapter into the version of a later backup', async () => {
  const source = await createAnnotatedSource();
  const { context, records } = await restoreExport(source);
  await importVersion(source.context, [ONE, THREE, TWO]);

  await restoreLatestBackup(context, await createBackup(source.context));

  expect(await records.listNotes()).toMatchObject([{ chapterIndex: 2, orphaned: false }]);
});

test('a position that waits for a longer version survives the arrival of the shorter one', async () => {
  const source = await createVersionedStory([ONE]);
  await importVersion(source.context, [ONE, TWO]);
  await source.records.savePosition(1, 900);
  await restoreVersion(source.context, source.versionId);
  const { context, records } = await restoreExport(source);
  await restoreLatestBackup(context, await createBackup(source.context));

  await importVersion(context, [ONE, TWO, THREE]);

  expect(await records.getProgress()).toMatchObject({ chapterIndex: 1, textOffset: 900 });
});

test('after two exports of one story, only the later import is exported as current', async () => {
  const source = await createAnnotatedSource();
  const { context } = await restoreExport(source);
  await importVersion(source.context, [ONE, TWO, THREE]);

  await restoreJson(context, await readExportText(source.context));

  const [{ versions }] = (await readExport(context)).stories;
  expect(versions.map((version) => version.isCurrent)).toEqual([false, true]);
});

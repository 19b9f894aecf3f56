import fs from 'node:fs/promises';

import { expect, test } from 'vitest';

import {
  deleteVersion,
  exportVersion,
  findVersion,
  getEpubFileName,
  getVersionCacheDirectory,
  loadChapterDiff,
  loadVersionChanges,
  restoreVersion,
} from '../../src/versions';
import {
  createVersionedStory,
  generateVersion,
  importVersion,
  ONE,
  THREE,
  TWO,
} from '../support/versions';

async function createTwoVersions() {
  const story = await createVersionedStory([ONE], { title: 'First Title' });
  const currentVersionId = await importVersion(story.context, [ONE, TWO], {
    title: 'Second Title',
  });
  const { filePath } = await findVersion(story.context.database, story.versionId);
  return { ...story, currentVersionId, filePath };
}

test('Restore reverts the metadata and clears the badge', async () => {
  const { context, records, versionId } = await createTwoVersions();
  await restoreVersion(context, versionId);

  expect(await records.getStory()).toMatchObject({
    currentVersionId: versionId,
    title: 'First Title',
    chaptersPublished: 1,
    hasUpdate: false,
  });
});

test('a version whose file is missing is not restored', async () => {
  const { context, versionId, filePath } = await createTwoVersions();
  await context.libraryFiles.removePath(filePath);

  await expect(restoreVersion(context, versionId)).rejects.toMatchObject({ code: 'fileMissing' });
  expect(await findVersion(context.database, versionId)).toMatchObject({
    isCurrent: false,
    isFileMissing: true,
  });
});

test('deleting a version removes its row, file and cache', async () => {
  const { context, versionId, filePath } = await createTwoVersions();
  const cachePath = `${getVersionCacheDirectory(versionId)}/section.json`;
  await context.cacheFiles.writeText(cachePath, '{}');
  await deleteVersion(context, versionId);

  expect(await findVersion(context.database, versionId)).toBeNull();
  expect(await context.libraryFiles.getSize(filePath)).toBeNull();
  expect(await context.cacheFiles.getSize(cachePath)).toBeNull();
});

test('the current version cannot be deleted', async () => {
  const { context, currentVersionId } = await createTwoVersions();

  await expect(deleteVersion(context, currentVersionId)).rejects.toMatchObject({
    code: 'isCurrent',
  });
});

test('an earlier version is exported byte for byte', async () => {
  const { context, versionId } = await createTwoVersions();
  const bytes = await exportVersion(context, versionId, (uri) => fs.readFile(uri));

  expect(bytes.equals(await generateVersion([ONE], { title: 'First Title' }))).toBe(true);
});

test.each([
  ['Salt Road', ['wren', 'other'], 'Salt Road - wren'],
  ['../What/If: "Us"?', [], 'What If Us'],
  ['盐路', [], '盐路'],
  ['???', [], 'Story'],
  [`a${'🌊'.repeat(200)}`, [], `a${'🌊'.repeat(31)}`],
])('an exported file has a readable, valid name (case %#)', (title, authors, expected) => {
  const fileName = getEpubFileName(
    { title, authors },
    { chapterCount: 12, sourceUpdatedAt: '2027-01-03' },
  );

  expect(fileName).toBe(`${expected} (12 ch, 2027-01-03).epub`);
});

test('two versions that are not consecutive can be compared', async () => {
  const { context, versionId } = await createTwoVersions();
  const toVersionId = await importVersion(context, [ONE, TWO, THREE]);
  const { chapterChanges } = await loadVersionChanges(context, {
    fromVersionId: versionId,
    toVersionId,
  });

  expect(chapterChanges).toMatchObject([
    { kind: 'added', toIndex: 1 },
    { kind: 'added', toIndex: 2 },
  ]);
});

test('the diff of a chapter is read from both files', async () => {
  const { context, versionId } = await createVersionedStory([ONE]);
  const toVersionId = await importVersion(context, [TWO, `A new opening.\n${ONE}`]);
  const { blocks } = await loadChapterDiff(context, {
    fromVersionId: versionId,
    toVersionId,
    fromIndex: 0,
    toIndex: 1,
  });

  expect(blocks).toMatchObject([
    { kind: 'added', parts: [{ text: 'A new opening.' }] },
    { kind: 'unchanged' },
  ]);
});

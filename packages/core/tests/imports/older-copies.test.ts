import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';
import { expect, test } from 'vitest';

import { importPaths } from '../../dev/import-paths';
import { getVersionIdToRestore, listImportJobs } from '../../src/imports';
import { findStory } from '../../src/stories';
import { deleteVersion, listVersions, restoreVersion } from '../../src/versions';
import { createTestContext } from '../support/context';
import { importFixture, writeSourceFile } from '../support/imports';

/** Imports, as one pick, a copy of the same work for each of `chapterCounts`. */
async function pickCopies(context, chapterCounts) {
  const filePaths = [];
  for (const chapterCount of chapterCounts) {
    const metadata = { publishedAt: '2026-01-01', updatedAt: `2026-0${chapterCount}-02` };
    filePaths.push(await writeSourceFile(await generateEpub({ chapterCount, metadata })));
  }
  return importPaths(context, filePaths);
}

async function getLatestJob(context) {
  const [job] = await listImportJobs(context.database, { category: null, limit: 1 });
  return job;
}

test('an older copy picked alone becomes current and offers the previous version', async () => {
  const context = await createTestContext();
  const [first] = await pickCopies(context, [4]);

  const [job] = await pickCopies(context, [3]);

  expect((await findStory(context.database, job.storyId)).chaptersPublished).toBe(3);
  expect(getVersionIdToRestore(job)).toBe(first.versionId);
});

test('a copy without most of the words offers the previous version', async () => {
  const context = await createTestContext();
  const first = await importFixture(context, 'wip-5-chapters.epub');

  const job = await importFixture(context, 'wip-gutted.epub');

  expect(getVersionIdToRestore(job)).toBe(first.versionId);
});

test('an ordinary update does not offer the previous version', async () => {
  const context = await createTestContext();

  const [, job] = await pickCopies(context, [3, 4]);

  expect(getVersionIdToRestore(job)).toBeNull();
});

test.each([
  ['restored', restoreVersion],
  ['deleted', deleteVersion],
])('the offer ends once the previous version is %s', async (_, changeVersion) => {
  const context = await createTestContext();
  const [first] = await pickCopies(context, [4]);
  await pickCopies(context, [3]);

  await changeVersion(context, first.versionId);

  expect(getVersionIdToRestore(await getLatestJob(context))).toBeNull();
});

test.each([
  [2, 3, 4],
  [2, 4, 3],
  [3, 2, 4],
  [3, 4, 2],
  [4, 2, 3],
  [4, 3, 2],
])('a pick of %i, %i and %i chapters stores all and ends on the newest', async (...counts) => {
  const context = await createTestContext();

  const [{ storyId }] = await pickCopies(context, counts);

  expect((await findStory(context.database, storyId)).chaptersPublished).toBe(4);
  expect(await listVersions(context.database, [storyId])).toHaveLength(3);
});

test.each([
  [3, 4],
  [4, 3],
])('an older copy picked with the current one (%i, %i) is only stored', async (...counts) => {
  const context = await createTestContext();
  const [{ storyId, versionId }] = await pickCopies(context, [4]);

  const jobs = await pickCopies(context, counts);

  expect(jobs[counts.indexOf(3)]).toMatchObject({
    outcome: 'Updated',
    details: { type: 'storedOnly' },
  });
  expect(await findStory(context.database, storyId)).toMatchObject({
    currentVersionId: versionId,
    hasUpdate: false,
  });
});

test('an update picked after an older copy is compared with the version that was current', async () => {
  const context = await createTestContext();
  await pickCopies(context, [4]);

  const [, update] = await pickCopies(context, [2, 5]);

  expect(update.details.change.addedCount).toBe(1);
});

test.each([
  [2, 3],
  [3, 2],
])('of two older copies in one pick (%i, %i) the newer becomes current', async (...counts) => {
  const context = await createTestContext();
  const [first] = await pickCopies(context, [4]);

  const jobs = await pickCopies(context, counts);

  expect(getVersionIdToRestore(jobs[counts.indexOf(3)])).toBe(first.versionId);
  expect(jobs[counts.indexOf(2)].details).toEqual({ type: 'storedOnly' });
});

test('an earlier result keeps the word count of its own file', async () => {
  const context = await createTestContext();
  const first = await importFixture(context, 'wip-5-chapters.epub');

  await importFixture(context, 'wip-gutted.epub');

  const [, earlierJob] = await listImportJobs(context.database, { category: null, limit: 2 });
  expect(earlierJob.story.words).toBe(first.story.words);
});

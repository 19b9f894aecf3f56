import { expect, it, vi } from 'vitest';

import { FileError } from '../../src';
import { openContent } from '../../src/content';
import {
  createSectionCache,
  MAX_CACHED_SECTIONS_PER_VERSION,
  MAX_CACHED_VERSIONS,
} from '../../src/content/section-cache';
import { findVersion, getVersionCacheDirectory, VERSION_CACHE_ROOT } from '../../src/versions';
import { openTestStory } from '../support/reading';

async function listCachePaths(context, { versionId }) {
  const directory = getVersionCacheDirectory(versionId);
  return (await context.cacheFiles.listEntries(directory)).map(
    ({ name }) => `${directory}/${name}`,
  );
}

async function removeStoredFile(context, { versionId }) {
  await context.libraryFiles.removePath((await findVersion(context.database, versionId)).filePath);
}

it('opens a cached section without reading the EPUB', async () => {
  const { context, content } = await openTestStory();
  const expectedSection = await content.loadSection(2);
  const readBytes = vi.spyOn(context.libraryFiles, 'readBytes');

  const reopened = await openContent(context, content.versionId);

  expect(await reopened.loadSection(2)).toEqual(expectedSection);
  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['deleted', (files, path) => files.removePath(path)],
  [
    'truncated',
    async (files, path) => files.writeText(path, (await files.readText(path)).slice(0, 99)),
  ],
  ['of another shape', (files, path) => files.writeText(path, '{"text":7}')],
  [
    'of another text',
    async (files, path) => files.writeText(path, (await files.readText(path)).replace(' ', '')),
  ],
])('prepares a section again when its cache entry is %s', async (_name, damageEntry) => {
  const { context, content } = await openTestStory();
  const expectedSection = await content.loadSection(2);
  const [path] = await listCachePaths(context, content);

  await damageEntry(context.cacheFiles, path);

  expect(await content.loadSection(2)).toEqual(expectedSection);
});

it('loads a section when the disk is too full to cache it', async () => {
  const { context, content } = await openTestStory();
  vi.spyOn(context.cacheFiles, 'writeText').mockRejectedValue(
    new FileError('storageFull', 'ENOSPC'),
  );

  expect((await content.loadSection(1)).text).toHaveLength(content.sections[1].textLength);
});

it('caches a bounded number of sections, including the latest', async () => {
  const chapterNumbers = Array.from({ length: 12 }, (_, index) => index + 1);
  const { context, content } = await openTestStory({ chapterNumbers });

  for (const sectionIndex of chapterNumbers) await content.loadSection(sectionIndex);

  const paths = await listCachePaths(context, content);
  expect(paths).toHaveLength(MAX_CACHED_SECTIONS_PER_VERSION);
  expect(paths).toContainEqual(expect.stringContaining('section-12.'));
});

it('caches a bounded number of versions', async () => {
  const { context, content } = await openTestStory();
  const section = await content.loadSection(1);

  for (let index = 0; index <= MAX_CACHED_VERSIONS; index += 1) {
    await createSectionCache(context.cacheFiles, `version-${index}`).writeSection(0, section);
  }

  expect(await context.cacheFiles.listEntries(VERSION_CACHE_ROOT)).toHaveLength(
    MAX_CACHED_VERSIONS,
  );
});

it('reads the displayed text of a chapter without writing to the cache', async () => {
  const { context, content } = await openTestStory();

  const text = await content.readChapterText(1);

  expect(await listCachePaths(context, content)).toEqual([]);
  expect(text).toBe((await content.loadSection(2)).text);
});

it.each([
  ['before opening', (context, content) => openContent(context, content.versionId)],
  ['while open', (_context, content) => content.loadSection(1)],
])('reports and marks a stored file that went missing %s', async (_name, readContent) => {
  const { context, content } = await openTestStory();
  await removeStoredFile(context, content);

  await expect(readContent(context, content)).rejects.toMatchObject({ code: 'fileMissing' });
  expect((await findVersion(context.database, content.versionId)).isFileMissing).toBe(true);
});

it('reads the EPUB again after a failed read', async () => {
  const { context, content } = await openTestStory();
  vi.spyOn(context.libraryFiles, 'readBytes').mockRejectedValueOnce(
    new FileError('inputOutput', 'EIO'),
  );
  await expect(content.loadSection(1)).rejects.toThrow('EIO');

  expect((await content.loadSection(1)).text).toHaveLength(content.sections[1].textLength);
});

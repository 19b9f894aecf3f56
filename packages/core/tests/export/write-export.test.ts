import { expect, test } from 'vitest';

import { generateStories } from '../../dev/generate-library';
import { seedLibrary } from '../../dev/seed-library';
import { deleteStories } from '../../src/deletion';
import { parseExport, STORY_PAGE_SIZE, writeExport } from '../../src/export';
import { createSampleLibrary, readExport, readExportText } from '../support/backups';
import { createTestContext, saveTestStory } from '../support/context';

test('an empty library exports the format and its version', async () => {
  expect(await readExport(await createTestContext())).toEqual({
    format: 'tuckleaf-export',
    formatVersion: 1,
    personalTags: [],
    savedFilters: [],
    stories: [],
  });
});

test('the export has exactly the fields of the format, and so no paths or sync state', async () => {
  const { context } = await createSampleLibrary();

  const text = await readExportText(context);

  const { format, formatVersion, ...records } = JSON.parse(text);
  expect(await parseExport(Buffer.from(text))).toEqual(records);
});

test('a story whose deletion can still be undone is left out', async () => {
  const context = await createTestContext();
  await deleteStories(context, [await saveTestStory(context)]);

  expect((await readExport(context)).stories).toEqual([]);
});

test('a library is written one page at a time, with only a record context', async () => {
  const { database, clock, deviceId } = await createTestContext();
  const context = { database, clock, deviceId };
  await seedLibrary(context, generateStories(1, 2 * STORY_PAGE_SIZE));
  const chunks = [];

  await writeExport(context, (text) => void chunks.push(text));

  expect(chunks).toHaveLength(3);
  const storyIds = JSON.parse(chunks.join('')).stories.map((story) => story.id);
  expect(new Set(storyIds).size).toBe(2 * STORY_PAGE_SIZE);
});

import { expect, it } from 'vitest';

import { deleteStories } from '../../src/deletion';
import { listNextSeriesParts } from '../../src/reading';
import { createTestContext, saveTestStory } from '../support/context';

/** Saves a story for each `{ seriesName: part }` entry. */
async function createSeries(...partsBySeries) {
  const context = await createTestContext();
  const storyIds = [];
  for (const [index, parts] of partsBySeries.entries()) {
    const series = Object.entries(parts).map(([name, part]) => ({ name, part }));
    storyIds.push(await saveTestStory(context, { sourceWorkId: String(index + 1), series }));
  }
  return { context, storyIds, listNext: () => listNextSeriesParts(context.database, storyIds[0]) };
}

it('finds the nearest later part of each series', async () => {
  const { storyIds, listNext } = await createSeries(
    { Tides: 2, Maps: 1 },
    { Tides: 10 },
    { Tides: 3 },
    { Tides: 1, Maps: 2 },
  );

  expect(await listNext()).toMatchObject([
    { storyId: storyIds[2], seriesName: 'Tides', part: 3, isAfterGap: false },
    { storyId: storyIds[3], seriesName: 'Maps', part: 2, isAfterGap: false },
  ]);
});

it('reports that the library lacks a part in between', async () => {
  const { listNext } = await createSeries({ Tides: 1 }, { Tides: 3 });

  expect(await listNext()).toMatchObject([{ part: 3, isAfterGap: true }]);
});

it('ignores a deleted part', async () => {
  const { context, storyIds, listNext } = await createSeries({ Tides: 1 }, { Tides: 2 });

  await deleteStories(context, [storyIds[1]]);

  expect(await listNext()).toEqual([]);
});

import { expect, it } from 'vitest';

import { findStory } from '../../src/stories';
import { createTestContext, saveTestStory } from '../support/context';

it('reads back the metadata that was saved, with tags in their order', async () => {
  const context = await createTestContext();
  const metadata = {
    title: '1984',
    authors: ['zed', 'ann'],
    rating: 'Mature',
    relationships: ['B/A', 'A & B'],
    series: [{ name: 'Cycle, 2', part: 3 }],
    isComplete: false,
    updatedAt: '2020-01-02',
  };

  const storyId = await saveTestStory(context, metadata);

  expect(await findStory(context.database, storyId)).toMatchObject(metadata);
});

it('replaces the tags of a story that is saved again', async () => {
  const context = await createTestContext();
  await saveTestStory(context, { fandoms: ['Old'] });

  const storyId = await saveTestStory(context, { fandoms: ['New'] });

  expect((await findStory(context.database, storyId)).fandoms).toEqual(['New']);
});

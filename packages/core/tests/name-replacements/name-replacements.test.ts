import { expect, test } from 'vitest';

import { getNameReplacements, setNameReplacements } from '../../src/name-replacements';
import { createTestContext, saveTestStory } from '../support/context';

const FIRST_NAME = { placeholder: 'Y/N', name: 'Robin' };
const LAST_NAME = { placeholder: 'L/N', name: 'Vale' };

test('setting replacements replaces the list of one story and keeps its order', async () => {
  const context = await createTestContext();
  const storyId = await saveTestStory(context);
  const otherStoryId = await saveTestStory(context, { sourceWorkId: '2' });
  await setNameReplacements(context, otherStoryId, [LAST_NAME]);
  await setNameReplacements(context, storyId, [{ placeholder: 'E/C', name: 'grey' }]);

  await setNameReplacements(context, storyId, [FIRST_NAME, LAST_NAME]);

  expect(await getNameReplacements(context, storyId)).toEqual([FIRST_NAME, LAST_NAME]);
  expect(await getNameReplacements(context, otherStoryId)).toEqual([LAST_NAME]);
});

test('blank entries and repeated placeholders are dropped', async () => {
  const context = await createTestContext();
  const storyId = await saveTestStory(context);

  await setNameReplacements(context, storyId, [
    { placeholder: ' Y/N ', name: 'Robin ' },
    { placeholder: 'y/n', name: 'Sam' },
    { placeholder: 'L/N', name: ' ' },
  ]);

  expect(await getNameReplacements(context, storyId)).toEqual([FIRST_NAME]);
});

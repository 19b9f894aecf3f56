import { derivePersonalTagId } from '@tuckleaf/domain';
import { expect, it } from 'vitest';

import { deleteStories, purgeStoryRecords } from '../../src/deletion';
import { getStoryTagId } from '../../src/edits';
import {
  addPersonalTag,
  deletePersonalTag,
  listPersonalTags,
  removePersonalTag,
  renamePersonalTag,
} from '../../src/personal-tags';
import { listSavedFilters, writeSavedFilter } from '../../src/saved-filters';
import {
  createLibrary,
  createQuery,
  getEditTimestamp,
  includeValue,
  listTitles,
} from '../support/library';
import { createSyncedPair, synchronizeInOrder } from '../support/sync';

const COSY_ID = derivePersonalTagId('cosy');
const INITIAL_TAGS = { cosy: ['A', 'B'], warm: ['B', 'C'] };

async function createTaggedLibrary() {
  const { context, storyIds } = await createLibrary({ A: {}, B: {}, C: {} });
  await addPersonalTag(context, [storyIds.A, storyIds.B], 'cosy');
  await addPersonalTag(context, [storyIds.B, storyIds.C], 'warm');
  return { context, storyIds };
}

async function getTitlesByTag(context) {
  const titlesByTag = {};
  for (const { name } of await listPersonalTags(context.database)) {
    titlesByTag[name] = await listTitles(context, {
      selections: [includeValue('personalTag', name)],
    });
  }
  return titlesByTag;
}

it.each([
  ['Comfort', ' COMFORT '],
  ['Любимое', 'ЛЮБИМОЕ'],
  ['Straße', 'STRASSE'],
])('treats %s and %s as one tag', async (firstName, secondName) => {
  const { context, storyIds } = await createLibrary({ A: {}, B: {} });

  await addPersonalTag(context, [storyIds.A], firstName);
  await addPersonalTag(context, [storyIds.B], secondName);

  expect(await getTitlesByTag(context)).toEqual({ [firstName]: ['A', 'B'] });
});

it.each(['  ', 'x'.repeat(41)])('refuses the name %j', async (name) => {
  const { context, storyIds } = await createLibrary({ A: {} });

  await expect(addPersonalTag(context, [storyIds.A], name)).rejects.toThrow();
});

const EDITS = [
  {
    name: 'adding an existing tag',
    runEdit: (context, storyIds) => addPersonalTag(context, storyIds, 'cosy'),
    expected: { cosy: ['A', 'B', 'C'], warm: ['B', 'C'] },
  },
  {
    name: 'adding a new tag',
    runEdit: (context, storyIds) => addPersonalTag(context, storyIds, 'new'),
    expected: { ...INITIAL_TAGS, new: ['A', 'B', 'C'] },
  },
  {
    name: 'removing a tag from stories',
    runEdit: (context, storyIds) => removePersonalTag(context, storyIds, COSY_ID),
    expected: { cosy: [], warm: ['B', 'C'] },
  },
  {
    name: 'deleting a tag',
    runEdit: (context) => deletePersonalTag(context, COSY_ID),
    expected: { warm: ['B', 'C'] },
  },
  {
    name: 'renaming a tag',
    runEdit: (context) => renamePersonalTag(context, COSY_ID, 'snug'),
    expected: { snug: ['A', 'B'], warm: ['B', 'C'] },
  },
  {
    name: 'changing the case of a tag',
    runEdit: (context) => renamePersonalTag(context, COSY_ID, 'Cosy'),
    expected: { Cosy: ['A', 'B'], warm: ['B', 'C'] },
  },
  {
    name: 'merging two tags',
    runEdit: (context) => renamePersonalTag(context, COSY_ID, 'WARM'),
    expected: { warm: ['A', 'B', 'C'] },
  },
];

it.each(EDITS)('applies $name', async ({ runEdit, expected }) => {
  const { context, storyIds } = await createTaggedLibrary();

  await runEdit(context, Object.values(storyIds));

  expect(await getTitlesByTag(context)).toEqual(expected);
});

it.each(EDITS)('undoes $name', async ({ runEdit }) => {
  const { context, storyIds } = await createTaggedLibrary();
  const undoEdit = await runEdit(context, Object.values(storyIds));

  await undoEdit();

  expect(await getTitlesByTag(context)).toEqual(INITIAL_TAGS);
});

it('records a rename as edits of both tags and of their links', async () => {
  const { context, storyIds } = await createTaggedLibrary();
  const createdAt = await getEditTimestamp(
    context,
    'personalTag',
    derivePersonalTagId('warm'),
    'name',
  );

  await renamePersonalTag(context, COSY_ID, 'snug');

  for (const tagId of [COSY_ID, derivePersonalTagId('snug')]) {
    const linkId = getStoryTagId(storyIds.A, tagId);
    expect(await getEditTimestamp(context, 'personalTag', tagId, 'isDeleted')).toBeGreaterThan(
      createdAt,
    );
    expect(await getEditTimestamp(context, 'storyTag', linkId, 'isDeleted')).toBeGreaterThan(
      createdAt,
    );
  }
});

it('does not revert a removal on another device by changing the case of the tag', async () => {
  const { first, second, storyId } = await createSyncedPair();
  await addPersonalTag(first, [storyId], 'cosy');
  await synchronizeInOrder(first, second);
  await removePersonalTag(second, [storyId], COSY_ID);
  await second.synchronize();

  await renamePersonalTag(first, COSY_ID, 'Cosy');
  await synchronizeInOrder(first, second);

  expect(await listPersonalTags(second.database)).toMatchObject([{ name: 'Cosy', storyCount: 0 }]);
});

it('undoes the deletion of a tag after one of its stories was purged', async () => {
  const { context, storyIds } = await createTaggedLibrary();
  const undoEdit = await deletePersonalTag(context, COSY_ID);
  await deleteStories(context, [storyIds.A]);
  await purgeStoryRecords(context);

  await undoEdit();

  expect((await getTitlesByTag(context)).cosy).toEqual(['B']);
});

it('renames a tag in the saved filters', async () => {
  const { context } = await createTaggedLibrary();
  const { filter } = createQuery({ selections: [includeValue('personalTag', 'cosy')] });
  await writeSavedFilter(context, { name: 'Evening', filter });

  await renamePersonalTag(context, COSY_ID, 'snug');

  const [savedFilter] = await listSavedFilters(context.database);
  expect(savedFilter.filter.selections).toEqual([includeValue('personalTag', 'snug')]);
});

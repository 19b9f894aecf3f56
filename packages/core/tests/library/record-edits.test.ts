import { expect, it, vi } from 'vitest';

import { setStoryStatus, setUserRating } from '../../src/library';
import { findStory } from '../../src/stories';
import { createLibrary, getEditTimestamp } from '../support/library';

it('sets the status of several stories in one commit', async () => {
  const { context, storyIds } = await createLibrary({ A: {}, B: {} });
  const listener = vi.fn();
  context.database.subscribe(listener);

  await setStoryStatus(context, [storyIds.A, storyIds.B], 'Paused');

  expect((await findStory(context.database, storyIds.B)).status).toBe('Paused');
  expect(listener).toHaveBeenCalledOnce();
});

it('restores each status and finish time on undo', async () => {
  const { context, storyIds } = await createLibrary({ A: {}, B: {} });
  await setStoryStatus(context, [storyIds.A], 'Finished');
  const finishedStory = await findStory(context.database, storyIds.A);
  const undoEdit = await setStoryStatus(context, [storyIds.A, storyIds.B], 'Dropped');

  await undoEdit();

  expect(await findStory(context.database, storyIds.A)).toEqual(finishedStory);
  expect((await findStory(context.database, storyIds.B)).status).toBe('Saved');
});

it('keeps a later status change on undo', async () => {
  const { context, storyIds } = await createLibrary({ A: {} });
  const undoEdit = await setStoryStatus(context, [storyIds.A], 'Dropped');
  await setStoryStatus(context, [storyIds.A], 'Reading');

  await undoEdit();

  expect((await findStory(context.database, storyIds.A)).status).toBe('Reading');
});

it('records an undo as a later edit', async () => {
  const { context, storyIds } = await createLibrary({ A: {} });
  const undoEdit = await setStoryStatus(context, [storyIds.A], 'Dropped');
  const editedAt = await getEditTimestamp(context, 'story', storyIds.A, 'status');

  await undoEdit();

  expect(await getEditTimestamp(context, 'story', storyIds.A, 'status')).toBeGreaterThan(editedAt);
});

it('records no edit for a story that already has the status', async () => {
  const { context, storyIds } = await createLibrary({ A: {} });

  await setStoryStatus(context, [storyIds.A], 'Saved');

  expect(await getEditTimestamp(context, 'story', storyIds.A, 'status')).toBe(0);
});

it.each([0, 5, null])('stores the rating %s', async (userRating) => {
  const { context, storyIds } = await createLibrary({ A: {} });
  await setUserRating(context, storyIds.A, 3);

  await setUserRating(context, storyIds.A, userRating);

  expect((await findStory(context.database, storyIds.A)).userRating).toBe(userRating);
});

it.each([-1, 2.5, 6])('refuses the rating %s', async (userRating) => {
  const { context, storyIds } = await createLibrary({ A: {} });

  await expect(setUserRating(context, storyIds.A, userRating)).rejects.toThrow();
});

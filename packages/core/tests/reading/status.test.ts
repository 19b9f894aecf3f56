import { expect, it } from 'vitest';

import { markStoryOpened, undoStatusChange } from '../../src/reading';
import { listSessions } from '../../src/sessions';
import { editStatus, findStory } from '../../src/stories';
import { importChapters, openTestStory } from '../support/reading';
import { startVisit } from './reader-visit';

async function readToEnd(context, storyId) {
  const visit = await startVisit(context, storyId);
  visit.turnToLastPage();
  await visit.leaveReader();
  return visit;
}

const getStatus = async (context, storyId) => (await findStory(context.database, storyId)).status;

it('moves Saved to Reading on the first open', async () => {
  const { context, storyId } = await openTestStory({ clock: { now: () => 1_000 } });

  await (await startVisit(context, storyId)).leaveReader();

  expect(await findStory(context.database, storyId)).toMatchObject({
    status: 'Reading',
    lastOpenedAt: 1_000,
  });
});

it.each([
  ['Finished', 3],
  ['CaughtUp', null],
])('moves Reading to %s at the end of 3 chapters of %s', async (expectedStatus, chaptersTotal) => {
  const { context, storyId } = await openTestStory({ metadata: { chaptersTotal } });

  await readToEnd(context, storyId);

  expect(await getStatus(context, storyId)).toBe(expectedStatus);
});

it.each(['Paused', 'Dropped', 'Finished'])('never changes %s', async (status) => {
  const { context, storyId } = await openTestStory();
  await context.database.runTransaction((transaction) =>
    editStatus(transaction, [storyId], status),
  );

  await readToEnd(context, storyId);

  expect(await getStatus(context, storyId)).toBe(status);
});

it('does not repeat an undone change when the reader goes on to the afterword', async () => {
  const { context, storyId } = await openTestStory();
  const { onStatusChange } = await readToEnd(context, storyId);

  await undoStatusChange(context, onStatusChange.mock.calls[0][0]);
  const { move, leaveReader } = await startVisit(context, storyId);
  move('turn', 4);
  await leaveReader();

  expect(await getStatus(context, storyId)).toBe('Reading');
});

it('clears the update badge when the current version is opened', async () => {
  const { context, storyId } = await openTestStory();
  await importChapters(context, [1, 2, 3, 4]);

  await (await startVisit(context, storyId)).leaveReader();

  expect((await findStory(context.database, storyId)).hasUpdate).toBe(false);
});

it('keeps the badge of an update that arrived after the content was opened', async () => {
  const { context, storyId, content } = await openTestStory();
  await importChapters(context, [1, 2, 3, 4]);

  await markStoryOpened(context, content);

  expect((await findStory(context.database, storyId)).hasUpdate).toBe(true);
});

it('records a session with every word of a story that is read through', async () => {
  const { context, storyId } = await openTestStory();

  await readToEnd(context, storyId);

  expect(await listSessions(context.database, [storyId])).toMatchObject([{ wordsRead: 900 }]);
});

import { expect, it } from 'vitest';

import { createSessionTracker, listSessions } from '../../src/sessions';
import { createTestContext, saveTestStory } from '../support/context';

const MINUTE_MS = 60_000;

async function startTracking() {
  let minute = 0;
  const context = await createTestContext({ clock: { now: () => minute * MINUTE_MS } });
  const storyId = await saveTestStory(context);
  const tracker = createSessionTracker(context, storyId);
  tracker.recordActivity({ wordOffset: 0, isJump: true });

  return {
    moveAt(atMinute, wordOffset, isJump = false) {
      minute = atMinute;
      tracker.recordActivity({ wordOffset, isJump });
    },
    endAt(atMinute) {
      minute = atMinute;
      tracker.endSession();
    },
    /** Returns `[start minute, end minute, wordsRead]` for each session. */
    async saveAndList() {
      await tracker.flush();
      const sessions = await listSessions(context.database, [storyId]);
      return sessions.map(({ startedAt, endedAt, wordsRead }) => [
        startedAt / MINUTE_MS,
        endedAt / MINUTE_MS,
        wordsRead,
      ]);
    },
  };
}

it('records the time until leaving, and the words that were paged through', async () => {
  const { moveAt, endAt, saveAndList } = await startTracking();
  moveAt(1, 250);
  moveAt(2, 500);
  endAt(3);

  expect(await saveAndList()).toEqual([[0, 3, 500]]);
});

it('keeps one current row for a session that never ends', async () => {
  const { moveAt, saveAndList } = await startTracking();
  moveAt(1, 250);
  await saveAndList();
  moveAt(2, 500);

  expect(await saveAndList()).toEqual([[0, 2, 500]]);
});

it('starts another session after five idle minutes, which are not counted', async () => {
  const { moveAt, saveAndList } = await startTracking();
  moveAt(1, 250);
  moveAt(6, 500);
  moveAt(7, 750);

  expect(await saveAndList()).toEqual([
    [0, 1, 250],
    [6, 7, 500],
  ]);
});

it('does not count the idle time before leaving', async () => {
  const { moveAt, endAt, saveAndList } = await startTracking();
  moveAt(1, 250);
  endAt(480);

  expect(await saveAndList()).toEqual([[0, 1, 250]]);
});

it('adds no words for a jump', async () => {
  const { moveAt, saveAndList } = await startTracking();
  moveAt(1, 9_000, true);
  moveAt(2, 9_250);

  expect(await saveAndList()).toEqual([[0, 2, 250]]);
});

it('counts a page once when it is turned back and forth', async () => {
  const { moveAt, saveAndList } = await startTracking();
  moveAt(1, 250);
  moveAt(2, 0);
  moveAt(3, 250);

  expect(await saveAndList()).toEqual([[0, 3, 250]]);
});

it('never records a negative duration when the clock is set back', async () => {
  const { moveAt, endAt, saveAndList } = await startTracking();
  moveAt(1, 250);
  endAt(-60);

  expect(await saveAndList()).toEqual([[0, 1, 250]]);
});

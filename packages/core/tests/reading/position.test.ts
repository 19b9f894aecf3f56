import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { findProgress, saveProgress } from '../../src/progress';
import { openStory, SCROLL_IDLE_TIMEOUT_MS } from '../../src/reading';
import { restoreVersion } from '../../src/versions';
import { importChapters, listEditedFields, openTestStory } from '../support/reading';
import { getSavedPosition, readTo, startVisit } from './reader-visit';

const MID_STORY = { sectionIndex: 2, textOffset: 500 };
const RESTART = { openingPosition: { sectionIndex: 0, textOffset: 0 }, isRestart: true };

async function openHalfReadStory() {
  const story = await openTestStory();
  await readTo(story.context, story.storyId, MID_STORY.sectionIndex, MID_STORY.textOffset);
  return story;
}

describe('saving', () => {
  it('saves on a page turn', async () => {
    const { context, storyId } = await openTestStory();
    const { move } = await startVisit(context, storyId);

    move('turn', 2, 500);

    await expect
      .poll(() => findProgress(context.database, storyId))
      .toMatchObject({ chapterIndex: 1, textOffset: 500 });
  });

  it('saves a scroll only after two idle seconds', async () => {
    const { context, storyId } = await openTestStory();
    const { move, leaveReader } = await startVisit(context, storyId);
    await leaveReader();
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());

    move('scroll', 2, 100);
    await vi.advanceTimersByTimeAsync(SCROLL_IDLE_TIMEOUT_MS - 1);
    move('scroll', 2, 500);
    await vi.advanceTimersByTimeAsync(SCROLL_IDLE_TIMEOUT_MS - 1);
    expect(await findProgress(context.database, storyId)).toBeNull();

    await vi.advanceTimersByTimeAsync(1);
    expect(await findProgress(context.database, storyId)).toMatchObject({ textOffset: 500 });
  });

  it('saves a scroll at once on leaving', async () => {
    const { context, storyId } = await openTestStory();
    const { move, leaveReader } = await startVisit(context, storyId);

    move('scroll', 2, 500);
    await leaveReader();

    expect(await getSavedPosition(context, storyId)).toEqual(MID_STORY);
  });

  it('reports a failed save and retries it', async () => {
    const { context, storyId } = await openTestStory();
    const { move, leaveReader, onError } = await startVisit(context, storyId);
    await leaveReader();
    vi.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    move('turn', 2, 500);
    await leaveReader();

    expect(onError).toHaveBeenCalledOnce();
    expect(await getSavedPosition(context, storyId)).toEqual(MID_STORY);
  });

  it('keeps the position when another chapter is opened and left unread', async () => {
    const { context, storyId } = await openHalfReadStory();

    const { leaveReader } = await startVisit(context, storyId, {
      openingPosition: { sectionIndex: 1, textOffset: 0 },
    });
    await leaveReader();

    expect(await getSavedPosition(context, storyId)).toEqual(MID_STORY);
  });

  it('saves the chapter that an unread story is opened at', async () => {
    const { context, storyId } = await openTestStory();
    const openingPosition = { sectionIndex: 2, textOffset: 0 };

    await (await startVisit(context, storyId, { openingPosition })).leaveReader();

    expect(await getSavedPosition(context, storyId)).toEqual(openingPosition);
  });
});

describe('content outside the text', () => {
  const nonTextPoint = { segmentIndex: 3, contentOffset: 1 };
  const position = { sectionIndex: 1, textOffset: 0, nonTextPoint };

  async function readToPoint(chapterNumbers) {
    const story = await openTestStory({ chapterNumbers });
    await readTo(story.context, story.storyId, 1, 0, nonTextPoint);
    return story;
  }

  it('reopens at the same point', async () => {
    const { context, storyId } = await readToPoint();

    expect(await getSavedPosition(context, storyId)).toEqual(position);
  });

  it('keeps the point when an update inserts a chapter before it', async () => {
    const { context, storyId } = await readToPoint([2, 3]);

    await importChapters(context, [1, 2, 3]);

    expect(await getSavedPosition(context, storyId)).toEqual({ ...position, sectionIndex: 2 });
  });

  it('drops the point when an update removes its chapter', async () => {
    const { context, storyId } = await readToPoint();

    await importChapters(context, [2, 3]);

    expect(await getSavedPosition(context, storyId)).toEqual({ sectionIndex: 1, textOffset: 0 });
  });

  it('keeps a point in the first chapter during a visit to the preface', async () => {
    const { context, storyId } = await readToPoint();

    await readTo(context, storyId, 0, 120);

    expect(await getSavedPosition(context, storyId)).toEqual(position);
  });
});

describe('front and back matter', () => {
  it('reopens inside the preface, at 0%', async () => {
    const { context, storyId } = await openTestStory();

    await readTo(context, storyId, 0, 120);

    expect(await getSavedPosition(context, storyId)).toEqual({ sectionIndex: 0, textOffset: 120 });
    expect((await findProgress(context.database, storyId)).overallPercent).toBe(0);
  });

  it('reopens at the top of the last page, at 100%', async () => {
    const { context, storyId } = await openTestStory();
    const { turnToLastPage, lastPage, leaveReader } = await startVisit(context, storyId);

    turnToLastPage();
    await leaveReader();

    expect(await getSavedPosition(context, storyId)).toEqual(lastPage);
    expect((await findProgress(context.database, storyId)).overallPercent).toBe(100);
  });

  it.each([
    ['preface', 0],
    ['afterword', 4],
  ])('keeps a mid-story position during a visit to the %s', async (_name, sectionIndex) => {
    const { context, storyId } = await openHalfReadStory();
    const { move, leaveReader, onError } = await startVisit(context, storyId);

    move('jump', sectionIndex);
    move('turn', sectionIndex, 20);
    await leaveReader();

    expect(onError).not.toHaveBeenCalled();
    expect(await getSavedPosition(context, storyId)).toEqual(MID_STORY);
  });
});

describe('reading from the start', () => {
  it('keeps the position until a page is turned', async () => {
    const { context, storyId } = await openHalfReadStory();

    await (await startVisit(context, storyId, RESTART)).leaveReader();

    expect(await getSavedPosition(context, storyId)).toEqual(MID_STORY);
    expect(await listEditedFields(context, 'progress')).toEqual(['position']);
  });

  it('records the first page turn as an override of the furthest position', async () => {
    const { context, storyId } = await openHalfReadStory();
    const { move, leaveReader } = await startVisit(context, storyId, RESTART);

    move('turn', 0, 120);
    move('turn', 1, 0);
    await leaveReader();

    expect(await getSavedPosition(context, storyId)).toEqual({ sectionIndex: 1, textOffset: 0 });
    expect(await listEditedFields(context, 'progress')).toEqual(['override', 'position']);
  });
});

it('opens at a ratio from another device, and does not write it back', async () => {
  const { context, storyId, content } = await openTestStory();
  await readTo(context, storyId, 0, 120);
  const pulled = {
    storyId,
    chapterIndex: 2,
    textOffset: null,
    offsetRatio: 0.5,
    overallPercent: 83,
    updatedAt: 5,
    deviceId: 'tablet',
  };
  await context.database.runTransaction((transaction) => saveProgress(transaction, [pulled]));

  await (await startVisit(context, storyId)).leaveReader();

  const textOffset = Math.round(content.sections[3].textLength / 2);
  expect(await getSavedPosition(context, storyId)).toEqual({ sectionIndex: 3, textOffset });
  expect(await findProgress(context.database, storyId)).toEqual(pulled);
});

describe('a version that is no longer current', () => {
  it('saves into the same chapter of the current version', async () => {
    const { context, storyId } = await openTestStory();
    const { move, leaveReader } = await startVisit(context, storyId);
    await importChapters(context, [9, 1, 2, 3]);

    move('turn', 2, 500);
    await leaveReader();

    expect(await findProgress(context.database, storyId)).toMatchObject({
      chapterIndex: 2,
      textOffset: 500,
    });
  });

  it('continues at the first new chapter after its end', async () => {
    const { context, storyId } = await openTestStory();
    const { turnToLastPage, leaveReader, onStatusChange } = await startVisit(context, storyId);
    await importChapters(context, [1, 2, 3, 4, 5]);

    turnToLastPage();
    await leaveReader();

    expect(await getSavedPosition(context, storyId)).toEqual({ sectionIndex: 4, textOffset: 0 });
    expect(onStatusChange).not.toHaveBeenCalled();
  });

  it('returns to a position in a removed chapter after a Restore', async () => {
    const { context, storyId, content } = await openHalfReadStory();
    const { move, leaveReader } = await startVisit(context, storyId);
    await importChapters(context, [1]);
    move('turn', 3, 700);
    await leaveReader();

    await restoreVersion(context, content.versionId);

    expect(await getSavedPosition(context, storyId)).toEqual({ sectionIndex: 3, textOffset: 700 });
  });

  it('opens read-only, without the position of the current version', async () => {
    const { context, storyId, content } = await openHalfReadStory();
    await importChapters(context, [1, 2, 3, 4]);

    expect(await openStory(context, storyId, content.versionId)).toMatchObject({
      isReadOnly: true,
      savedPosition: null,
    });
  });
});

import { vi } from 'vitest';

import { createReadingTracker, openStory } from '../../src/reading';

/** Opens a story as the Reader does, and returns functions that report its locations. */
export async function startVisit(context, storyId, { openingPosition, isRestart = false } = {}) {
  const opened = await openStory(context, storyId);
  const onStatusChange = vi.fn();
  const onError = vi.fn();
  const tracker = createReadingTracker(context, opened, { isRestart, onStatusChange, onError });
  const { sections } = opened.content;
  const lastChapterIndex = sections.findLastIndex(({ kind }) => kind === 'chapter');
  const lastPageOffset = sections[lastChapterIndex].textLength - 200;

  function move(cause, sectionIndex, textOffset = 0, nonTextPoint = undefined) {
    const isAtStoryEnd =
      sectionIndex > lastChapterIndex ||
      (sectionIndex === lastChapterIndex && textOffset >= lastPageOffset);
    const position = { sectionIndex, textOffset, nonTextPoint };
    tracker.recordLocation({ cause, position, isAtStoryEnd });
  }

  const position = openingPosition ?? opened.savedPosition ?? { sectionIndex: 0, textOffset: 0 };
  move('open', position.sectionIndex, position.textOffset);

  return {
    move,
    onStatusChange,
    onError,
    lastPage: { sectionIndex: lastChapterIndex, textOffset: lastPageOffset },
    turnToLastPage: () => move('turn', lastChapterIndex, lastPageOffset),
    leaveReader: tracker.suspend,
  };
}

export async function readTo(context, storyId, sectionIndex, textOffset, nonTextPoint) {
  const { move, leaveReader } = await startVisit(context, storyId);
  move('turn', sectionIndex, textOffset, nonTextPoint);
  await leaveReader();
}

export async function getSavedPosition(context, storyId) {
  return (await openStory(context, storyId)).savedPosition;
}

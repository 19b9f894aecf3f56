import {
  comparePositions,
  getEndState,
  getSection,
  getSectionIndex,
  STORY_START,
  type EndState,
  type Movement,
  type SectionPosition,
} from '@tuckleaf/domain/reading';

import type { OpenedStory } from './opened-story';
import type { PositionUpdate } from './save-position';

/** Returns the update that `movement` makes to the saved position, or `null` if it makes none. */
type PositionFilter = (movement: Movement, isOpening: boolean) => PositionUpdate | null;

/**
 * Decides which movements replace the saved position. Opening the Reader elsewhere does not, nor
 * does a visit to the front or back matter from mid-story.
 */
export function createPositionFilter(opened: OpenedStory, isRestart: boolean): PositionFilter {
  const { sections } = opened.content;
  const savedPosition = opened.savedPosition ?? STORY_START;
  const firstChapterStart = { sectionIndex: getSectionIndex(sections, 0), textOffset: 0 };

  function isStoryStart(position: SectionPosition): boolean {
    const order = comparePositions(position, firstChapterStart);
    return order < 0 || (order === 0 && !position.nonTextPoint);
  }

  let endState: EndState = opened.isReadToEnd ? 'reached' : 'before';
  let isSavedAtStart = isStoryStart(savedPosition);
  let isRestartPending = isRestart;

  return (movement, isOpening) => {
    const { position } = movement;
    const previousEndState = endState;
    endState = getEndState(sections, previousEndState, movement);
    const isReadToEnd = endState === 'reached';
    const isArrivalAtEnd = isReadToEnd && previousEndState !== 'reached';
    const isFrontMatter = getSection(sections, position.sectionIndex).kind === 'front';
    const isUnreadStoryAdvanced = isSavedAtStart && !isStoryStart(position);

    if (endState === 'skipped') return null;
    if (isOpening && !isArrivalAtEnd && !isUnreadStoryAdvanced) return null;
    if (isFrontMatter && !isSavedAtStart && !isRestartPending) return null;

    const isOverride = isRestartPending && comparePositions(position, savedPosition) < 0;
    isRestartPending = false;
    isSavedAtStart = isStoryStart(position);
    return { position, isReadToEnd, isArrivalAtEnd, isOverride };
  };
}

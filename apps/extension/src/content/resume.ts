import type { SyncedPosition } from '@tuckleaf/domain/reading';

import { CHAPTER_TEXT_FRAGMENT } from '../archive/chapters';
import type { WorkState } from '../messages/replies';
import { formatContinueLabel, getResumePosition } from '../reading/positions';
import { showPrompt } from './prompt';
import type { WorkView } from './work-view';

/** The archive's "Next Chapter" links have the second. Any other fragment is the user's target. */
const PAGE_START_FRAGMENTS = ['', '#workskin'];

/** Brings the reader of one page to the stored position. */
export function createResumer(view: WorkView, chapterCount: number) {
  let offeredPositionJson = '';

  function findResumePosition({ story }: WorkState): SyncedPosition | null {
    return story?.position ? getResumePosition(story.position, chapterCount) : null;
  }

  /** Offers the stored position, once, if it is beyond the text on screen. It never scrolls. */
  function offerPosition(state: WorkState): void {
    const storedPosition = state.story?.position;
    const position = findResumePosition(state);
    if (state.stopReason || !storedPosition || !position || !view.isAhead(storedPosition)) return;
    if (JSON.stringify(position) === offeredPositionJson) return;
    offeredPositionJson = JSON.stringify(position);
    showPrompt({
      message: 'You’ve read further',
      actionLabel: formatContinueLabel(position),
      onAction: () => view.goToPosition(position),
    });
  }

  /** Moves a page that has just opened to the stored position, or else offers that position. */
  function restorePosition(state: WorkState): void {
    const position = findResumePosition(state);
    if (!position) return;

    const isRequested = location.hash === CHAPTER_TEXT_FRAGMENT;
    // Unrequested, a move to a chapter's start would only skip its notes, which can hold warnings.
    const isExpected =
      PAGE_START_FRAGMENTS.includes(location.hash) && position.offsetRatio > 0 && !state.stopReason;
    const hasScrolledIntoText = view.sampleViewport().top.textOffset > 0;

    if (
      view.hasChapter(position.chapterIndex) &&
      !hasScrolledIntoText &&
      (isRequested || isExpected)
    ) {
      view.goToPosition(position);
    } else {
      offerPosition(state);
    }
  }

  return { offerPosition, restorePosition };
}

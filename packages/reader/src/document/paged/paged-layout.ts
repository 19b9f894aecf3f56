import type { TurnDirection } from '../../positions';
import { runInBackground } from '../channel';
import { findPointBelow, getEndPoint, getStartPoint, type Point } from '../content/points';
import type { SegmentView } from '../content/segment-view';
import { flow } from '../elements';
import type { Layout, LayoutOptions, MoveCause, Viewport } from '../layout';
import { createPageTurner, type PreparedTurn } from './page-turner';
import type { LoadedPage } from './paged-section';
import { createPagedStory } from './paged-story';
import { discardPreparedCopy, prepareSheetCopy } from './sheet-copy';
import { clearPage, displayPage, mountView, unmountViews } from './stage';

const BACKGROUND_DELAY_MS = 25;
/** A phone's page holds at least this much text, except at the largest sizes. */
const MIN_PAGE_TEXT_LENGTH = 400;

/** Lets a frame and pending input events through before a piece of background work. */
async function waitForNextFrame(): Promise<void> {
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => setTimeout(resolve, BACKGROUND_DELAY_MS));
}

function measureViewport(displayedPage: LoadedPage, anchor: Point | null): Viewport | null {
  const { sequence, index, page, views } = displayedPage;
  const [firstView, lastView] = [views[0], views[views.length - 1]];
  if (!firstView || !lastView) return null;
  const { top, bottom } = flow.getBoundingClientRect();
  const start = (page.previousLine && findPointBelow(firstView, top)) ?? getStartPoint(firstView);
  const end = findPointBelow(lastView, bottom) ?? getEndPoint(lastView);
  return { anchor: anchor ?? start, start, end, page: sequence.getNumbering(index) };
}

/**
 * Displays one page at a time. Segments are laid out as ordinary columns of text, and a page is a
 * window onto whole lines of them. So a page can span segments, and can start at any line without
 * laying out what precedes it.
 */
export function createPagedLayout(options: LayoutOptions): Layout {
  const turner = createPageTurner(options, prepareTurn);
  let story = createPagedStory(options.sectionCount);
  let currentPage: LoadedPage | null = null;

  /** Resolves with whether `page` is still the current page. */
  async function waitUntilIdle(page: LoadedPage): Promise<boolean> {
    do await waitForNextFrame();
    while (currentPage === page && turner.isTurning());
    return currentPage === page;
  }

  /** Lays out what a turn needs, then counts the pages of the sections that it can reach. */
  async function prepareAdjacentContent(page: LoadedPage, viewport: Viewport) {
    const nearbyPages = [page];
    for (const direction of ['forward', 'backward'] as const) {
      if (!(await waitUntilIdle(page))) return;
      const adjacentPage = await story.loadAdjacentPage(page, direction);
      if (!adjacentPage || currentPage !== page) continue;
      adjacentPage.views.forEach(mountView);
      nearbyPages.push(adjacentPage);
    }
    if (!(await waitUntilIdle(page))) return;
    prepareSheetCopy();

    async function releaseOtherViews() {
      const isCurrent = await waitUntilIdle(page);
      if (isCurrent) unmountViews((view) => nearbyPages.some(({ views }) => views.includes(view)));
      return isCurrent;
    }

    for (const nearbyPage of nearbyPages) {
      await nearbyPage.sequence.computeAllPages(releaseOtherViews);
      if (!(await releaseOtherViews())) return;
      if (nearbyPage === page) reportNumbering(page, viewport);
    }
  }

  function reportNumbering(page: LoadedPage, viewport: Viewport) {
    const numbering = page.sequence.getNumbering(page.index);
    if (JSON.stringify(numbering) === JSON.stringify(viewport.page)) return;
    options.onMove({ ...viewport, page: numbering }, 'layout');
  }

  function commitPage(page: LoadedPage, anchor: Point | null, cause: MoveCause) {
    const viewport = measureViewport(page, anchor);
    if (!viewport) return;
    const retainedViews = [...page.views, ...(currentPage?.views ?? [])];
    unmountViews((view) => retainedViews.some((other) => isAdjacent(view, other)));
    currentPage = page;
    story.setCurrentPage(page);
    options.onMove(viewport, cause);
    runInBackground(() => prepareAdjacentContent(page, viewport));
  }

  async function prepareTurn(direction: TurnDirection): Promise<PreparedTurn | null> {
    const origin = currentPage;
    const target = origin && (await story.loadAdjacentPage(origin, direction));
    if (!target) return null;
    return {
      displayTarget: () => displayPage(target.page, target.views),
      displayOrigin: () => displayPage(origin.page, origin.views),
      commit: () => commitPage(target, null, 'turn'),
    };
  }

  async function goTo(anchor: Point, cause: MoveCause) {
    turner.finishTurn();
    const page = await story.loadPageAt(anchor);
    if (!page) return;
    displayPage(page.page, page.views);
    commitPage(page, anchor, cause);
  }

  function discardPages() {
    turner.finishTurn();
    discardPreparedCopy();
    story.discard();
    currentPage = null;
  }

  return {
    goTo,
    turnPage: turner.turnPage,
    moveSwipe: turner.moveSwipe,
    endSwipe: turner.endSwipe,
    reflow(anchor) {
      discardPages();
      story = createPagedStory(options.sectionCount);
      unmountViews((view) => isOnPageFrom(anchor, view));
      return goTo(anchor, 'layout');
    },
    dispose() {
      discardPages();
      clearPage();
    },
  };
}

function isAdjacent(a: SegmentView, b: SegmentView): boolean {
  return a.sectionIndex === b.sectionIndex && Math.abs(a.segmentIndex - b.segmentIndex) <= 1;
}

/** Estimates, without a layout, whether a page that starts at `anchor` includes `view`. */
function isOnPageFrom(anchor: Point, view: SegmentView): boolean {
  return (
    view.sectionIndex === anchor.sectionIndex &&
    view.segmentIndex >= anchor.segmentIndex &&
    view.startOffset < anchor.textOffset + MIN_PAGE_TEXT_LENGTH
  );
}

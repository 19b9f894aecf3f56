import type { Presentation, StoryDescription } from '../commands';
import type { SectionRange, SegmentAddress, TextPosition } from '../positions';
import { postEvent } from './channel';
import {
  findElementAround,
  findPointAtElement,
  findPointAtOffset,
  findPointOutsideText,
  getEndPoint,
  getExactPosition,
  getStartPoint,
  getTextPosition,
  type Point,
} from './content/points';
import { loadView } from './content/segment-store';
import { focusPoint } from './input/focus';
import { clearSelection } from './input/selection';
import { isPointVisible, type LayoutOptions, type MoveCause, type Viewport } from './layout';
import { createPagedLayout } from './paged/paged-layout';
import { getEffectiveMode } from './presentation';
import { createScrollLayout } from './scroll/scroll-layout';

const LAYOUT_FACTORIES = { paged: createPagedLayout, scroll: createScrollLayout };

function isAtOrAfter(position: TextPosition, other: TextPosition): boolean {
  return (
    (position.sectionIndex - other.sectionIndex || position.textOffset - other.textOffset) >= 0
  );
}

async function findCharacter(position: TextPosition): Promise<Point> {
  return findPointAtOffset(await loadView(position), position.textOffset);
}

/** Returns `null` if `position` has no `nonTextPoint`, or if an update has invalidated it. */
async function findNonTextPoint(position: TextPosition): Promise<Point | null> {
  const { sectionIndex, textOffset, nonTextPoint } = position;
  if (!nonTextPoint) return null;
  const { segmentIndex, contentOffset } = nonTextPoint;
  const view = await loadView({ sectionIndex, segmentIndex }).catch(() => null);
  return view && findPointOutsideText(view, contentOffset, textOffset);
}

/** Scrolls a wide table just enough to display the cell that contains `point`. */
function revealTableCell(point: Point) {
  const cell = findElementAround(point, 'td, th');
  const scroller = cell?.closest('.table-scroller');
  if (!cell || !scroller) return;
  const { left, right } = cell.getBoundingClientRect();
  const frame = scroller.getBoundingClientRect();
  scroller.scrollLeft += Math.min(left - frame.left, 0) + Math.max(right - frame.right, 0);
}

/** Moves through `story` in the current mode's layout, and reports each location to the app. */
export function createStoryNavigator(story: StoryDescription, getPresentation: () => Presentation) {
  const layoutOptions: LayoutOptions = {
    sectionCount: story.sectionCount,
    isRightToLeft: story.direction === 'rtl',
    isMotionReduced: () => getPresentation().isMotionReduced,
    onMove: reportLocation,
    onBlockedTurn(direction) {
      const isAtEnd = viewport && isAtOrAfter(viewport.end, story.endPosition);
      if (direction === 'forward' && isAtEnd) postEvent({ type: 'turnedPastEnd' });
    },
  };
  let mode = getEffectiveMode(getPresentation());
  let layout = LAYOUT_FACTORIES[mode](layoutOptions);
  let viewport: Viewport | null = null;

  function reportLocation(newViewport: Viewport, cause: MoveCause) {
    viewport = newViewport;
    const location = {
      position: getExactPosition(viewport.anchor),
      visibleEnd: getTextPosition(viewport.end),
      page: viewport.page,
      isAtStoryEnd: isAtOrAfter(viewport.end, story.endPosition),
      cause,
    };
    postEvent({ type: 'locationChanged', location });
  }

  async function jumpTo(point: Point) {
    clearSelection();
    await layout.goTo(point, viewport ? 'jump' : 'open');
    revealTableCell(point);
    if (getPresentation().isScreenReaderEnabled) focusPoint(point);
  }

  async function goToLinkTarget(address: SegmentAddress, anchorName: string | null) {
    const view = await loadView(address);
    const targets = Array.from(view.element.querySelectorAll<HTMLElement>('[data-anchor]'));
    const target = targets.find((element) => element.dataset.anchor === anchorName);
    const point = target ? findPointAtElement(view, target) : getStartPoint(view);
    if (point) return jumpTo(point);
    // An empty target at the end of a segment stands for the content that follows it.
    const segmentIndex = address.segmentIndex + 1;
    if (segmentIndex === view.segmentCount) return jumpTo(getEndPoint(view));
    return jumpTo(getStartPoint(await loadView({ ...address, segmentIndex })));
  }

  return {
    getLayout: () => layout,
    getViewport: () => viewport,
    goToLinkTarget,

    async goTo(position: TextPosition) {
      const nonTextPoint = await findNonTextPoint(position);
      if (nonTextPoint) await jumpTo(nonTextPoint);
      else if (position.textOffset > 0) await jumpTo(await findCharacter(position));
      else await goToLinkTarget({ sectionIndex: position.sectionIndex, segmentIndex: 0 }, null);
    },

    /** A range may continue on the next page, but scrolling can display all of it. */
    async revealRange({ sectionIndex, startOffset, endOffset }: SectionRange) {
      const first = await findCharacter({ sectionIndex, textOffset: startOffset });
      const last =
        mode === 'paged' ? first : await findCharacter({ sectionIndex, textOffset: endOffset - 1 });
      const isVisible = (point: Point) => viewport !== null && isPointVisible(point, viewport);
      if (!isVisible(first) || !isVisible(last)) await layout.goTo(first, 'reveal');
      revealTableCell(first);
    },

    /** Displays the current passage again after a change of styles, size or mode. */
    async reflow() {
      const newMode = getEffectiveMode(getPresentation());
      if (newMode !== mode) {
        layout.dispose();
        mode = newMode;
        layout = LAYOUT_FACTORIES[mode](layoutOptions);
      }
      if (viewport) await layout.reflow(viewport.anchor);
    },
  };
}

import type { SegmentQuery } from '../../events';
import { listMountedViews, loadView } from '../content/segment-store';
import type { SegmentView } from '../content/segment-view';
import { flow, textArea } from '../elements';
import { isViewSelected } from '../input/selection';

/** The empty space kept above the first mounted segment, in pixels. */
const SPACER_HEIGHT = 60_000;
/** In screens. `scrollTop` is rounded, which can leave a gap of less than a pixel at the top. */
const ROUNDING_TOLERANCE = 0.01;

function getPreviousQuery({ sectionIndex, segmentIndex }: SegmentView): SegmentQuery | null {
  if (segmentIndex > 0) return { sectionIndex, segmentIndex: segmentIndex - 1 };
  return sectionIndex > 0 ? { sectionIndex: sectionIndex - 1, segmentIndex: 'last' } : null;
}

function getNextQuery(view: SegmentView, sectionCount: number): SegmentQuery | null {
  const { sectionIndex, segmentIndex } = view;
  if (segmentIndex + 1 < view.segmentCount) return { sectionIndex, segmentIndex: segmentIndex + 1 };
  return sectionIndex + 1 < sectionCount
    ? { sectionIndex: sectionIndex + 1, segmentIndex: 0 }
    : null;
}

/** Returns the extent of `view` in screens: 0 is the top of the text area and 1 is its bottom. */
function measureInScreens(view: SegmentView) {
  const area = textArea.getBoundingClientRect();
  const { top, bottom } = view.element.getBoundingClientRect();
  const screenHeight = Math.max(area.height, 1);
  return { top: (top - area.top) / screenHeight, bottom: (bottom - area.top) / screenHeight };
}

/**
 * Keeps consecutive segments mounted around the scroll position. WebKit has no scroll anchoring,
 * and setting `scrollTop` stops its momentum. So a spacer above the segments shrinks or grows
 * by the height of each segment that is mounted or unmounted there, and `scrollTop` stays.
 */
export function createSegmentColumn(sectionCount: number, scrollTo: (scrollTop: number) => void) {
  let spacerHeight = 0;
  let state: 'empty' | 'active' | 'disposed' = 'empty';

  const getFirstView = () => (state === 'active' ? listMountedViews().shift() : undefined);
  const getLastView = () => (state === 'active' ? listMountedViews().pop() : undefined);

  function setSpacerHeight(height: number) {
    spacerHeight = height;
    flow.style.paddingTop = `${height}px`;
  }

  function isStoryStartMounted(): boolean {
    const firstView = getFirstView();
    return firstView !== undefined && getPreviousQuery(firstView) === null;
  }

  /** Gives the spacer its normal height without moving the text. This stops momentum. */
  function resetSpacer() {
    const contentScrollTop = textArea.scrollTop - spacerHeight;
    setSpacerHeight(isStoryStartMounted() ? 0 : SPACER_HEIGHT);
    scrollTo(contentScrollTop + spacerHeight);
  }

  function markStoryEnd(view: SegmentView) {
    view.element.classList.toggle('story-end', getNextQuery(view, sectionCount) === null);
  }

  return {
    /** Starts the column again from `view`, unless the column already contains it. */
    includeView(view: SegmentView) {
      if (state === 'active' && view.element.isConnected) return;
      state = 'active';
      for (const { element } of listMountedViews()) if (element !== view.element) element.remove();
      if (!view.element.isConnected) flow.append(view.element);
      markStoryEnd(view);
      setSpacerHeight(isStoryStartMounted() ? 0 : SPACER_HEIGHT);
    },

    /** Mounts segments until they reach `screenCount` screens below the text area. */
    async extendDown(screenCount: number) {
      for (let lastView = getLastView(); lastView; lastView = getLastView()) {
        const query = getNextQuery(lastView, sectionCount);
        if (!query || measureInScreens(lastView).bottom >= 1 + screenCount) return;
        const view = await loadView(query);
        if (getLastView() !== lastView) continue;
        markStoryEnd(view);
        flow.append(view.element);
      }
    },

    /** Mounts segments until they reach `screenCount` screens above the text area. */
    async extendUp(screenCount: number) {
      for (let firstView = getFirstView(); firstView; firstView = getFirstView()) {
        const query = getPreviousQuery(firstView);
        if (!query || measureInScreens(firstView).top <= ROUNDING_TOLERANCE - screenCount) return;
        const view = await loadView(query);
        if (getFirstView() !== firstView) continue;
        flow.prepend(view.element);
        setSpacerHeight(spacerHeight - view.element.getBoundingClientRect().height);
        if (spacerHeight < 0) resetSpacer();
      }
    },

    /** Unmounts the segments that are more than `screenCount` screens from the text area. */
    trim(screenCount: number) {
      for (const view of listMountedViews().slice(0, -1)) {
        if (measureInScreens(view).bottom >= -screenCount || isViewSelected(view)) break;
        setSpacerHeight(spacerHeight + view.element.getBoundingClientRect().height);
        view.element.remove();
      }
      for (const view of listMountedViews().slice(1).reverse()) {
        if (measureInScreens(view).top <= 1 + screenCount || isViewSelected(view)) break;
        view.element.remove();
      }
    },

    /** Ends a scroll that has passed the start of the story into what is left of the spacer. */
    stopAtStoryStart() {
      if (spacerHeight > 0 && textArea.scrollTop < spacerHeight && isStoryStartMounted()) {
        resetSpacer();
      }
    },

    /** Call only while nothing scrolls. */
    restoreSpacer() {
      const hasDrifted = Math.abs(spacerHeight - SPACER_HEIGHT) > SPACER_HEIGHT / 2;
      if (isStoryStartMounted() ? spacerHeight !== 0 : hasDrifted) resetSpacer();
    },

    dispose() {
      state = 'disposed';
      flow.style.removeProperty('padding-top');
    },
  };
}

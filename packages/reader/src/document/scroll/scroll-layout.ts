import { reportFailure, runInBackground } from '../channel';
import {
  findPointBelow,
  getAddress,
  getEndPoint,
  getPointRect,
  type Point,
} from '../content/points';
import { listMountedViews, loadView } from '../content/segment-store';
import { textArea } from '../elements';
import type { Layout, LayoutOptions, MoveCause } from '../layout';
import { createSegmentColumn } from './segment-column';

const MOUNTED_SCREEN_COUNT = 4;
const RETAINED_SCREEN_COUNT = 6;
const REPORT_INTERVAL_MS = 200;
const PREFETCH_DELAY_MS = 50;
/** A turn keeps a little of the previous screen in view. */
const TURN_RATIO = 0.9;

function findPointInColumn(clientY: number): Point | null {
  let lastEndPoint: Point | null = null;
  for (const view of listMountedViews()) {
    const reachesBelow = view.element.getBoundingClientRect().bottom > clientY;
    const point = reachesBelow ? findPointBelow(view, clientY) : null;
    if (point) return point;
    lastEndPoint = getEndPoint(view);
  }
  return lastEndPoint;
}

/** Displays the whole story as one scrolling column, of which a few screens are mounted. */
export function createScrollLayout({ sectionCount, onMove, onBlockedTurn }: LayoutOptions): Layout {
  const column = createSegmentColumn(sectionCount, scrollTo);
  const listeners = new AbortController();
  /** The state after the last scroll that this code caused or handled. */
  let settled = { scrollTop: 0, width: 0, height: 0 };
  let hasUnreportedScroll = false;
  let isTouched = false;
  let timerId: number | undefined;

  function recordScroll() {
    const { scrollTop, clientWidth: width, clientHeight: height } = textArea;
    settled = { scrollTop, width, height };
  }

  function scrollTo(scrollTop: number) {
    textArea.scrollTop = scrollTop;
    recordScroll();
  }

  function reportViewport(anchor: Point | null, cause: MoveCause) {
    const { top, bottom } = textArea.getBoundingClientRect();
    const [start, end] = [findPointInColumn(top), findPointInColumn(bottom)];
    if (start && end) onMove({ anchor: anchor ?? start, start, end, page: null }, cause);
  }

  async function fillScreen() {
    await column.extendDown(0);
    await column.extendUp(0);
    column.stopAtStoryStart();
  }

  function prepareAdjacentContent() {
    column.trim(RETAINED_SCREEN_COUNT);
    runInBackground(() => column.extendDown(MOUNTED_SCREEN_COUNT));
    runInBackground(() => column.extendUp(MOUNTED_SCREEN_COUNT));
  }

  function startTimer(delayMs: number) {
    clearTimeout(timerId);
    timerId = window.setTimeout(handleTimer, delayMs);
  }

  function handleTimer() {
    timerId = undefined;
    prepareAdjacentContent();
    if (hasUnreportedScroll) {
      hasUnreportedScroll = false;
      reportViewport(null, 'scroll');
      startTimer(REPORT_INTERVAL_MS);
    } else if (!isTouched) {
      column.restoreSpacer();
    }
  }

  function handleScroll() {
    const isResized =
      textArea.clientWidth !== settled.width || textArea.clientHeight !== settled.height;
    if (isResized || Math.abs(textArea.scrollTop - settled.scrollTop) < 1) return;
    recordScroll();
    hasUnreportedScroll = true;
    fillScreen().catch(reportFailure);
    if (timerId === undefined) startTimer(REPORT_INTERVAL_MS);
  }

  function handleTouch(event: TouchEvent) {
    isTouched = event.touches.length > 0;
  }

  async function finishMove(anchor: Point | null, cause: MoveCause) {
    hasUnreportedScroll = false;
    await fillScreen();
    reportViewport(anchor, cause);
    startTimer(PREFETCH_DELAY_MS);
  }

  async function goTo(anchor: Point, cause: MoveCause) {
    const view = await loadView(getAddress(anchor));
    column.includeView(view);
    const { top } =
      anchor.contentOffset === 0
        ? view.element.getBoundingClientRect()
        : getPointRect(view, anchor);
    scrollTo(textArea.scrollTop + top - textArea.getBoundingClientRect().top);
    await finishMove(anchor, cause);
  }

  const listenerOptions = { passive: true, signal: listeners.signal };
  textArea.addEventListener('scroll', handleScroll, listenerOptions);
  for (const type of ['touchstart', 'touchend', 'touchcancel'] as const) {
    textArea.addEventListener(type, handleTouch, listenerOptions);
  }
  textArea.tabIndex = 0;

  return {
    goTo,
    reflow: (anchor) => goTo(anchor, 'layout'),
    async turnPage(direction) {
      const { scrollTop, clientHeight } = textArea;
      const distance = clientHeight * TURN_RATIO;
      scrollTo(scrollTop + (direction === 'forward' ? distance : -distance));
      const isBlocked = Math.abs(textArea.scrollTop - scrollTop) < 1;
      column.trim(RETAINED_SCREEN_COUNT);
      await finishMove(null, 'turn');
      if (isBlocked) onBlockedTurn(direction);
    },
    dispose() {
      listeners.abort();
      clearTimeout(timerId);
      column.dispose();
      textArea.removeAttribute('tabindex');
    },
  };
}

import type { SegmentAddress, TextPosition } from '../../positions';
import { getCenterY, getRunRects, type Run } from './runs';
import { findMountedView } from './segment-store';
import type { SegmentView } from './segment-view';

/** A location in any content of the story, which does not depend on layout. */
export interface Point extends SegmentAddress {
  contentOffset: number;
  textOffset: number;
  /** Whether the content is a heading, a note or an object. */
  isOutsideText: boolean;
}

function findRun(view: SegmentView, contentOffset: number): Run | undefined {
  return view.runs.find((run) => contentOffset < run.contentOffset + run.length);
}

function createPoint(view: SegmentView, contentOffset: number, textOffset: number): Point {
  const { sectionIndex, segmentIndex } = view;
  const isOutsideText = findRun(view, contentOffset)?.isSectionText === false;
  return { sectionIndex, segmentIndex, contentOffset, textOffset, isOutsideText };
}

function getPointInRun(view: SegmentView, run: Run, index: number): Point {
  const textOffset = run.textOffset + (run.isSectionText ? index : 0);
  return createPoint(view, run.contentOffset + index, textOffset);
}

export function getStartPoint(view: SegmentView): Point {
  return createPoint(view, 0, view.startOffset);
}

export function getEndPoint(view: SegmentView): Point {
  return createPoint(view, Infinity, view.endOffset);
}

export function getAddress({ sectionIndex, segmentIndex }: Point): SegmentAddress {
  return { sectionIndex, segmentIndex };
}

export function getTextPosition({ sectionIndex, textOffset }: Point): TextPosition {
  return { sectionIndex, textOffset };
}

/** Returns a position that leads back to exactly `point`. */
export function getExactPosition(point: Point): TextPosition {
  const { segmentIndex, contentOffset, isOutsideText } = point;
  const isSectionStart = segmentIndex === 0 && contentOffset === 0;
  if (!isOutsideText || isSectionStart) return getTextPosition(point);
  return { ...getTextPosition(point), nonTextPoint: { segmentIndex, contentOffset } };
}

/** An offset at or past the end of the segment's text is displayed at its last character. */
export function findPointAtOffset(view: SegmentView, textOffset: number): Point {
  const characterOffset = Math.min(textOffset, view.endOffset - 1);
  const run = view.runs.find(
    (run) => run.isSectionText && characterOffset < run.textOffset + run.length,
  );
  if (!run) return getStartPoint(view);
  const contentOffset = run.contentOffset + characterOffset - run.textOffset;
  return createPoint(view, contentOffset, Math.min(textOffset, view.endOffset));
}

/** Returns `null` unless the content at `contentOffset` is outside the text, at `textOffset`. */
export function findPointOutsideText(
  view: SegmentView,
  contentOffset: number,
  textOffset: number,
): Point | null {
  const run = findRun(view, contentOffset);
  if (!run || run.isSectionText || run.textOffset !== textOffset) return null;
  return createPoint(view, contentOffset, textOffset);
}

export function findPointAtElement(view: SegmentView, element: Element): Point | null {
  const run = view.runs.find(
    ({ node }) => !(element.compareDocumentPosition(node) & Node.DOCUMENT_POSITION_PRECEDING),
  );
  return run ? getPointInRun(view, run, 0) : null;
}

/** Finds the first content of the mounted `view` whose center is below `clientY`. */
export function findPointBelow(view: SegmentView, clientY: number): Point | null {
  const isBelow = (rect: DOMRect) => getCenterY(rect) >= clientY;
  // One box of the parent is cheaper to measure than each line of the run.
  const isParentAbove = ({ node }: Run) =>
    node instanceof Text &&
    (node.parentElement ?? view.element).getBoundingClientRect().bottom < clientY;
  const run = view.runs.find((run) => !isParentAbove(run) && getRunRects(run).some(isBelow));
  if (!run) return null;

  // Binary search for the shortest prefix of the run that reaches below `clientY`.
  let low = 0;
  let high = run.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getRunRects(run, low, middle + 1).some(isBelow)) high = middle;
    else low = middle + 1;
  }
  return getPointInRun(view, run, low);
}

/** Finds the first rendered content at or after `point` in the mounted `view`. */
export function findRenderedContent(
  view: SegmentView,
  point: Point,
): { run: Run; rect: DOMRect } | null {
  for (const run of view.runs) {
    const index = Math.max(point.contentOffset - run.contentOffset, 0);
    const [rect] = index < run.length ? getRunRects(run, index) : [];
    if (rect) return { run, rect };
  }
  return null;
}

/** Returns the box of the content at `point`, or an empty box at the bottom of the segment. */
export function getPointRect(view: SegmentView, point: Point): DOMRect {
  return (
    findRenderedContent(view, point)?.rect ??
    new DOMRect(0, view.element.getBoundingClientRect().bottom)
  );
}

/** Finds the innermost mounted element around `point` that matches `selector`. */
export function findElementAround(point: Point, selector: string): HTMLElement | null {
  const view = findMountedView(getAddress(point));
  const node = view && findRenderedContent(view, point)?.run.node;
  return node?.parentElement?.closest<HTMLElement>(selector) ?? null;
}

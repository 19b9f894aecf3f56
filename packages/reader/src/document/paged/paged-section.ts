import { getAddress, getPointRect, type Point } from '../content/points';
import { getCenterY } from '../content/runs';
import { loadView } from '../content/segment-store';
import type { SegmentView } from '../content/segment-view';
import { textArea } from '../elements';
import { measureLines } from './lines';
import { createPageSequence, type PageSequence } from './page-sequence';
import {
  fillPage,
  getFirstLine,
  getLastLine,
  type LineAddress,
  type Page,
  type SectionGeometry,
  type SegmentMetrics,
} from './pagination';
import { mountView } from './stage';

/** A longer section that is entered from its end is paginated from there, to open at once. */
const MAX_FORWARD_TEXT_LENGTH = 30_000;
/** A first page that is emptier than this, after paging backward, is filled from the top again. */
const MIN_FIRST_PAGE_FILL = 0.8;

interface MeasuredSegment extends SegmentMetrics {
  startOffset: number;
  endOffset: number;
  /** The length of all its text, headings and notes included. */
  contentLength: number;
}

/** A page whose segments are loaded. */
export interface LoadedPage {
  sectionIndex: number;
  sequence: PageSequence;
  index: number;
  page: Page;
  views: SegmentView[];
}

export type PagedSection = ReturnType<typeof createPagedSection>;

/** Paginates the section of `firstView` for the current styles and page size. */
export function createPagedSection(firstView: SegmentView, isDiscarded: () => boolean) {
  const { sectionIndex, segmentCount, sectionTextLength } = firstView;
  const metricsBySegment = new Map<number, MeasuredSegment>();
  const pageHeight = Math.max(textArea.clientHeight, 1);
  const geometry: SectionGeometry = {
    pageHeight,
    segmentCount,
    measureSegment,
    estimateSegmentTop,
  };
  let displayedSequence: PageSequence | null = null;
  let sequenceFromStart: PageSequence | null = null;

  async function measureSegment(segmentIndex: number): Promise<SegmentMetrics> {
    const knownMetrics = metricsBySegment.get(segmentIndex);
    if (knownMetrics) return knownMetrics;
    const view = await loadView({ sectionIndex, segmentIndex });
    if (isDiscarded()) throw new Error('The pagination was discarded while a segment loaded.');
    mountView(view);
    const { startOffset, endOffset } = view;
    const contentLength = view.element.textContent.length;
    const metrics = { ...measureLines(view, pageHeight), startOffset, endOffset, contentLength };
    metricsBySegment.set(segmentIndex, metrics);
    return metrics;
  }

  /** Assumes that unmeasured text takes as much height per character as measured content does. */
  function estimateSegmentTop(segmentIndex: number): number {
    let unmeasuredLength = metricsBySegment.get(segmentIndex)?.startOffset ?? sectionTextLength;
    let [heightAbove, totalHeight, totalLength] = [0, 0, 1];
    for (const [index, { height, startOffset, endOffset, contentLength }] of metricsBySegment) {
      totalHeight += height;
      totalLength += contentLength;
      if (index >= segmentIndex) continue;
      heightAbove += height;
      unmeasuredLength -= endOffset - startOffset;
    }
    return heightAbove + (unmeasuredLength * totalHeight) / totalLength;
  }

  async function paginateFrom(origin: LineAddress, step: 1 | -1): Promise<PageSequence> {
    return createPageSequence(geometry, await fillPage(geometry, origin, step));
  }

  async function loadPage(sequence: PageSequence, index: number): Promise<LoadedPage | null> {
    const page = await sequence.getPage(index);
    if (!page) return null;
    if (index < 0 && !page.previousLine && page.height < pageHeight * MIN_FIRST_PAGE_FILL) {
      return loadFirstPage();
    }
    const views: SegmentView[] = [];
    let { segmentIndex } = page.firstLine;
    for (; segmentIndex <= page.lastLine.segmentIndex; segmentIndex++) {
      views.push(await loadView({ sectionIndex, segmentIndex }));
    }
    return { sectionIndex, sequence, index, page, views };
  }

  async function paginateFromStart(): Promise<PageSequence> {
    sequenceFromStart ??= await paginateFrom(getFirstLine(0), 1);
    return sequenceFromStart;
  }

  async function loadFirstPage(): Promise<LoadedPage | null> {
    return loadPage(await paginateFromStart(), 0);
  }

  async function loadLastPage(): Promise<LoadedPage | null> {
    if (sectionTextLength > MAX_FORWARD_TEXT_LENGTH) {
      const { lines } = await measureSegment(segmentCount - 1);
      return loadPageWithLine(
        { ...getLastLine(segmentCount - 1), lineIndex: lines.length - 1 },
        -1,
      );
    }
    const sequence = displayedSequence ?? (await paginateFromStart());
    await sequence.computeAllPages(() => Promise.resolve(true));
    return loadPage(sequence, sequence.getLastIndex());
  }

  /** Keeps the existing page breaks if they reach `line`, or else breaks at it. */
  async function loadPageWithLine(line: LineAddress, step: 1 | -1): Promise<LoadedPage | null> {
    const sequence = displayedSequence ?? sequenceFromStart;
    const index = sequence && (await sequence.findPageIndex(line));
    return sequence && index !== null
      ? loadPage(sequence, index)
      : loadPage(await paginateFrom(line, step), 0);
  }

  async function loadPageAt(point: Point): Promise<LoadedPage | null> {
    // The first words of the text stay on the page that they share with the heading.
    if (point.textOffset === 0) await paginateFromStart();
    const { lines } = await measureSegment(point.segmentIndex);
    const view = await loadView(getAddress(point));
    mountView(view);
    const y = getCenterY(getPointRect(view, point)) - view.element.getBoundingClientRect().top;
    const linesAbove = lines.filter((line) => line.bottom <= y);
    const lineIndex = Math.min(linesAbove.length, lines.length - 1);
    // The end of the text is displayed at the bottom of a page rather than as a single line.
    const isTextEnd = point.textOffset > 0 && point.textOffset === sectionTextLength;
    const isInText = view.runs.some(
      (run) => run.isSectionText && point.contentOffset < run.contentOffset + run.length,
    );
    const step = isTextEnd && isInText ? -1 : 1;
    return loadPageWithLine({ segmentIndex: point.segmentIndex, lineIndex }, step);
  }

  return {
    loadPage,
    loadFirstPage,
    loadLastPage,
    loadPageAt,
    setDisplayedSequence(sequence: PageSequence) {
      displayedSequence = sequence;
    },
  };
}

import {
  compareLines,
  containsLine,
  fillPage,
  type LineAddress,
  type Page,
  type SectionGeometry,
} from './pagination';

/** The pages of one section, computed on demand in both directions from the page at index 0. */
export interface PageSequence {
  /** Resolves with `null` beyond either end of the section. */
  getPage(index: number): Promise<Page | null>;
  /** Searches the pages that have been computed, and the next one if `line` is near it. */
  findPageIndex(line: LineAddress): Promise<number | null>;
  /** Computes every page. `shouldContinue` is awaited before each new segment is measured. */
  computeAllPages(shouldContinue: () => Promise<boolean>): Promise<void>;
  getLastIndex(): number;
  /** Exact once every page has been computed; until then, an estimate. */
  getNumbering(index: number): { number: number; count: number };
}

export function createPageSequence(geometry: SectionGeometry, originPage: Page): PageSequence {
  const pages = new Map([[0, originPage]]);
  let first = { index: 0, page: originPage };
  let last = first;

  async function appendPage(): Promise<boolean> {
    const { index, page: lastPage } = last;
    if (!lastPage.nextLine) return false;
    const page = await fillPage(geometry, lastPage.nextLine, 1);
    pages.set(index + 1, page);
    // A concurrent call may have appended the same page meanwhile.
    if (last.index === index) last = { index: index + 1, page };
    return true;
  }

  async function prependPage(): Promise<boolean> {
    const { index, page: firstPage } = first;
    if (!firstPage.previousLine) return false;
    const page = await fillPage(geometry, firstPage.previousLine, -1);
    pages.set(index - 1, page);
    if (first.index === index) first = { index: index - 1, page };
    return true;
  }

  return {
    async getPage(index) {
      while (index > last.index) if (!(await appendPage())) return null;
      while (index < first.index) if (!(await prependPage())) return null;
      return pages.get(index) ?? null;
    },

    async findPageIndex(line) {
      const { lastLine } = last.page;
      const isNear = line.segmentIndex <= lastLine.segmentIndex + 1;
      if (isNear && compareLines(line, lastLine) > 0) await appendPage();
      return [...pages].find(([, page]) => containsLine(page, line))?.[0] ?? null;
    },

    async computeAllPages(shouldContinue) {
      let checkedSpan = -1;
      while (first.page.previousLine ?? last.page.nextLine) {
        const segmentSpan = last.page.lastLine.segmentIndex - first.page.firstLine.segmentIndex;
        if (segmentSpan > checkedSpan && !(await shouldContinue())) return;
        checkedSpan = segmentSpan;
        if (!(await prependPage())) await appendPage();
      }
    },

    getLastIndex: () => last.index,

    getNumbering(index) {
      const estimatePagesBefore = (segmentIndex: number, top = 0) =>
        (geometry.estimateSegmentTop(segmentIndex) + top) / geometry.pageHeight;
      const estimateIndex = (page: Page) =>
        estimatePagesBefore(page.firstLine.segmentIndex, page.top);
      const remainingPages = estimatePagesBefore(geometry.segmentCount) - estimateIndex(last.page);
      const countBefore = first.page.previousLine
        ? Math.max(Math.ceil(estimateIndex(first.page)), 1)
        : 0;
      const countAfter = last.page.nextLine ? Math.max(Math.ceil(remainingPages) - 1, 1) : 0;
      const number = countBefore + index - first.index + 1;
      return { number, count: number + last.index - index + countAfter };
    },
  };
}

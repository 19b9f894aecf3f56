/** In pixels from the top of its segment. */
export interface Line {
  top: number;
  bottom: number;
}

export interface SegmentMetrics {
  height: number;
  /** Never empty. */
  lines: Line[];
}

export interface LineAddress {
  segmentIndex: number;
  lineIndex: number;
}

/** Consecutive lines of one section, which may belong to several segments. */
export interface Page {
  firstLine: LineAddress;
  lastLine: LineAddress;
  /** The top of `firstLine` within its segment. */
  top: number;
  height: number;
  /** The lines next to the page; `null` at the start or the end of the section. */
  previousLine: LineAddress | null;
  nextLine: LineAddress | null;
}

export interface SectionGeometry {
  pageHeight: number;
  segmentCount: number;
  measureSegment(segmentIndex: number): Promise<SegmentMetrics>;
  /** In pixels from the top of the section. Index `segmentCount` gives the height of the section. */
  estimateSegmentTop(segmentIndex: number): number;
}

type Step = 1 | -1;

/** A line, positioned relative to the segment at which an iteration started. */
interface PositionedLine extends Line, LineAddress {
  segmentTop: number;
}

/** Iterates over a section's lines from `start`, and measures each segment only on reaching it. */
async function* iterateLines(geometry: SectionGeometry, start: LineAddress, step: Step) {
  let segmentTop = 0;
  let { segmentIndex } = start;
  for (; segmentIndex >= 0 && segmentIndex < geometry.segmentCount; segmentIndex += step) {
    const { lines, height } = await geometry.measureSegment(segmentIndex);
    const isStartSegment = segmentIndex === start.segmentIndex;
    if (step < 0 && !isStartSegment) segmentTop -= height;

    const entryIndex = step > 0 ? 0 : lines.length - 1;
    let lineIndex = isStartSegment ? Math.min(start.lineIndex, lines.length - 1) : entryIndex;
    for (let line = lines[lineIndex]; line; lineIndex += step, line = lines[lineIndex]) {
      const [top, bottom] = [segmentTop + line.top, segmentTop + line.bottom];
      yield { segmentIndex, lineIndex, segmentTop, top, bottom } satisfies PositionedLine;
    }
    if (step > 0) segmentTop += height;
  }
}

function getPreviousLine({ segmentIndex, lineIndex }: LineAddress): LineAddress | null {
  if (lineIndex > 0) return { segmentIndex, lineIndex: lineIndex - 1 };
  return segmentIndex > 0 ? getLastLine(segmentIndex - 1) : null;
}

async function getNextLine(geometry: SectionGeometry, { segmentIndex, lineIndex }: LineAddress) {
  const { lines } = await geometry.measureSegment(segmentIndex);
  if (lineIndex + 1 < lines.length) return { segmentIndex, lineIndex: lineIndex + 1 };
  return segmentIndex + 1 < geometry.segmentCount ? getFirstLine(segmentIndex + 1) : null;
}

export function getFirstLine(segmentIndex: number): LineAddress {
  return { segmentIndex, lineIndex: 0 };
}

/** Addresses the last line of a segment that may not have been measured yet. */
export function getLastLine(segmentIndex: number): LineAddress {
  return { segmentIndex, lineIndex: Infinity };
}

/** Fills a page that starts at `origin` (`step` 1) or ends at it (`step` -1). */
export async function fillPage(
  geometry: SectionGeometry,
  origin: LineAddress,
  step: Step,
): Promise<Page> {
  let first: PositionedLine | undefined;
  let last: PositionedLine | undefined;
  for await (const line of iterateLines(geometry, origin, step)) {
    first ??= line;
    last ??= line;
    const height = step > 0 ? line.bottom - first.top : last.bottom - line.top;
    if (height > geometry.pageHeight) break;
    if (step > 0) last = line;
    else first = line;
  }
  if (!first || !last) throw new RangeError(`The section has no segment ${origin.segmentIndex}.`);

  return {
    firstLine: first,
    lastLine: last,
    top: first.top - first.segmentTop,
    height: last.bottom - first.top,
    previousLine: getPreviousLine(first),
    nextLine: await getNextLine(geometry, last),
  };
}

export function compareLines(a: LineAddress, b: LineAddress): number {
  return a.segmentIndex - b.segmentIndex || a.lineIndex - b.lineIndex;
}

export function containsLine(page: Page, line: LineAddress): boolean {
  return compareLines(page.firstLine, line) <= 0 && compareLines(line, page.lastLine) <= 0;
}

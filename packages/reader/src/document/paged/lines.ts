import { getRunRects, OBJECT_SELECTOR } from '../content/runs';
import type { SegmentView } from '../content/segment-view';
import type { Line, SegmentMetrics } from './pagination';

/**
 * Fractions of a text box's height. The boxes of adjacent lines overlap at tight line spacing, but
 * the bands around the middle of their letters do not, in any of the reader's fonts.
 */
const CORE_TOP = 0.38;
const CORE_BOTTOM = 0.78;
const UNDERLINE_BOTTOM = 1.1;

/** A vertical extent with a core that no page break may cross. */
interface Band extends Line {
  coreTop: number;
  coreBottom: number;
}

function listBands({ element, runs }: SegmentView): Band[] {
  const bands: Band[] = [];
  for (const run of runs) {
    if (run.node instanceof Element && run.node.matches(OBJECT_SELECTOR)) continue;
    // Ruby text reaches down to its base, so that the two stay on one page.
    const rubyDepth = run.node.parentElement?.closest('rt') ? 1.5 : 0;
    for (const { top, height } of getRunRects(run)) {
      bands.push({
        top,
        bottom: top + height * UNDERLINE_BOTTOM,
        coreTop: top + height * CORE_TOP,
        coreBottom: top + height * (CORE_BOTTOM + rubyDepth),
      });
    }
  }
  for (const block of element.querySelectorAll(`${OBJECT_SELECTOR}, summary`)) {
    const { top, bottom } = block.getBoundingClientRect();
    if (bottom > top) bands.push({ top, bottom, coreTop: top, coreBottom: bottom });
  }
  return bands.sort((a, b) => a.coreTop - b.coreTop);
}

function mergeBands(bands: Band[], pageHeight: number): Line[] {
  const lines: Band[] = [];
  let line: Band | undefined;
  for (const band of bands) {
    if (line && band.coreTop < line.coreBottom && band.coreBottom - line.top <= pageHeight) {
      line.coreBottom = Math.max(line.coreBottom, band.coreBottom);
      line.bottom = Math.max(line.bottom, band.bottom);
      continue;
    }
    if (line && line.bottom > band.top) {
      line.bottom = band.top = (line.coreBottom + band.coreTop) / 2;
    }
    line = band;
    lines.push(line);
  }
  return lines;
}

/** Measures the lines of the mounted `view`: the slices between which a page may break. */
export function measureLines(view: SegmentView, pageHeight: number): SegmentMetrics {
  const { top, height } = view.element.getBoundingClientRect();
  const lines = mergeBands(listBands(view), pageHeight).map((line) => ({
    top: line.top - top,
    bottom: line.bottom - top,
  }));
  return { height, lines: lines.length > 0 ? lines : [{ top: 0, bottom: 0 }] };
}

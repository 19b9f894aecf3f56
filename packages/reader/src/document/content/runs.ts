import { NON_TEXT_SELECTOR } from '@tuckleaf/domain';

/** Content without text that occupies space. */
export const OBJECT_SELECTOR = 'img, hr, [data-remote-image]';

/** A leaf of a segment: a text node, a replaced name, or an object such as an image. */
export interface Run {
  node: Text | HTMLElement;
  /** The offset among everything in the segment, headings, notes and objects included. */
  contentOffset: number;
  /** The offset in the section's text; for other content, that of the text which follows it. */
  textOffset: number;
  /** In the original text, for a replaced name. An object has length 1. */
  length: number;
  isSectionText: boolean;
}

/** Lists the runs of `segmentElement`, whose text starts at `startOffset`, in document order. */
export function listRuns(segmentElement: HTMLElement, startOffset: number): Run[] {
  const nonTextElements = new Set<Node>(segmentElement.querySelectorAll(NON_TEXT_SELECTOR));
  const objects = new Set<Node>(segmentElement.querySelectorAll(OBJECT_SELECTOR));
  const runs: Run[] = [];
  let contentOffset = 0;
  let textOffset = startOffset;

  function addRun(node: Run['node'], length: number, isSectionText: boolean) {
    runs.push({ node, contentOffset, textOffset, length, isSectionText });
    contentOffset += length;
    if (isSectionText) textOffset += length;
  }

  function visitChildren(parent: Node, isSectionText: boolean) {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (node instanceof Text) addRun(node, node.length, isSectionText);
      if (!(node instanceof HTMLElement)) continue;
      const placeholder = node.getAttribute('data-placeholder');
      if (placeholder !== null) addRun(node, placeholder.length, isSectionText);
      else if (objects.has(node)) addRun(node, 1, false);
      else visitChildren(node, isSectionText && !nonTextElements.has(node));
    }
  }

  visitChildren(segmentElement, true);
  return runs;
}

/** Every live Range slows DOM mutations until it is collected, so all measurements share one. */
const measurementRange = document.createRange();

/** Returns the visible boxes of `run`, or of its characters from `start` to `end`. */
export function getRunRects({ node, length }: Run, start = 0, end = length): DOMRect[] {
  if (node instanceof Text) {
    measurementRange.setStart(node, start);
    measurementRange.setEnd(node, end);
  }
  const rects = (node instanceof Text ? measurementRange : node).getClientRects();
  return Array.from(rects).filter((rect) => rect.width > 0 && rect.height > 0);
}

export function getCenterY(rect: DOMRect): number {
  return rect.top + rect.height / 2;
}

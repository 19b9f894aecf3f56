import type { SegmentData } from '../../commands';
import type { SegmentAddress } from '../../positions';
import { createDiv, wrapNode } from '../elements';
import { prepareDisclosures } from './disclosures';
import { loadImage } from './images';
import { listRuns, type Run } from './runs';

/** A segment as DOM. Its element may or may not be mounted. */
export interface SegmentView extends Omit<SegmentData, 'markup'> {
  element: HTMLElement;
  /** The segment's part of the section's text, with no name replaced. */
  text: string;
  runs: Run[];
}

export function compareAddresses(a: SegmentAddress, b: SegmentAddress): number {
  return a.sectionIndex - b.sectionIndex || a.segmentIndex - b.segmentIndex;
}

export function getAddressKey({ sectionIndex, segmentIndex }: SegmentAddress): string {
  return `${sectionIndex}:${segmentIndex}`;
}

function wrapTable(table: HTMLTableElement) {
  const scroller = createDiv('table-scroller');
  scroller.tabIndex = 0;
  wrapNode(table, scroller);
}

/** Resolves once the segment's images have their sizes. */
export async function createSegmentView({ markup, ...segment }: SegmentData): Promise<SegmentView> {
  const element = createDiv('segment');
  element.classList.toggle('section-start', segment.segmentIndex === 0);
  element.classList.toggle('section-end', segment.segmentIndex === segment.segmentCount - 1);
  element.dataset.sectionIndex = String(segment.sectionIndex);
  element.innerHTML = markup;
  element.querySelectorAll('table').forEach(wrapTable);
  prepareDisclosures(element, getAddressKey(segment));
  await Promise.all(Array.from(element.querySelectorAll('img'), loadImage));

  const runs = listRuns(element, segment.startOffset);
  const text = runs.map((run) => (run.isSectionText ? run.node.textContent : '')).join('');
  return { ...segment, element, text, runs };
}

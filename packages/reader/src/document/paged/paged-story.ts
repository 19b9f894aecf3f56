import type { SegmentQuery } from '../../events';
import type { TurnDirection } from '../../positions';
import { getAddress, type Point } from '../content/points';
import { loadView } from '../content/segment-store';
import { createPagedSection, type LoadedPage, type PagedSection } from './paged-section';

/** Finds pages across sections. It is valid for one set of styles and one page size. */
export function createPagedStory(sectionCount: number) {
  const sections = new Map<number, PagedSection>();
  let isDiscarded = false;

  async function loadSection(query: SegmentQuery): Promise<PagedSection> {
    const knownSection = sections.get(query.sectionIndex);
    if (knownSection) return knownSection;
    const view = await loadView(query);
    const section = sections.get(query.sectionIndex) ?? createPagedSection(view, () => isDiscarded);
    sections.set(query.sectionIndex, section);
    return section;
  }

  return {
    /** Stops pending measurements, which would otherwise mount their segments. */
    discard() {
      isDiscarded = true;
    },

    async loadPageAt(point: Point): Promise<LoadedPage | null> {
      return (await loadSection(getAddress(point))).loadPageAt(point);
    },

    /** Resolves with `null` at either end of the story. */
    async loadAdjacentPage(from: LoadedPage, direction: TurnDirection): Promise<LoadedPage | null> {
      const isForward = direction === 'forward';
      const step = isForward ? 1 : -1;
      if (isForward ? from.page.nextLine : from.page.previousLine) {
        const section = await loadSection({ sectionIndex: from.sectionIndex, segmentIndex: 0 });
        return section.loadPage(from.sequence, from.index + step);
      }
      const sectionIndex = from.sectionIndex + step;
      if (sectionIndex < 0 || sectionIndex >= sectionCount) return null;
      const section = await loadSection({ sectionIndex, segmentIndex: isForward ? 0 : 'last' });
      return isForward ? section.loadFirstPage() : section.loadLastPage();
    },

    /** Keeps the page breaks around `page`, and evicts the sections that are not next to it. */
    setCurrentPage({ sectionIndex, sequence }: LoadedPage): void {
      sections.get(sectionIndex)?.setDisplayedSequence(sequence);
      for (const index of sections.keys()) {
        if (Math.abs(index - sectionIndex) > 1) sections.delete(index);
      }
    },
  };
}

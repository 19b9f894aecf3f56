import type { ListedWork } from '../messages/requests';
import { readChapterCounts } from './dom';

/** A work's entry in a listing. */
export interface Blurb {
  work: ListedWork;
  heading: Element;
}

/** Matches the whole class name, because `external-work-1` is not a work of the archive. */
const WORK_CLASS_PATTERN = /(?:^|\s)work-(\d+)(?:\s|$)/;

/** Omits series, external works, deleted works and unrevealed works. */
export function readBlurbs(page: Document): Blurb[] {
  return [...page.querySelectorAll('li.blurb:not(.userstuff *)')].flatMap((element) => {
    const workId = WORK_CLASS_PATTERN.exec(element.className)?.[1];
    const heading = element.querySelector(':scope > .header:not(.mystery) > h4.heading');
    if (workId === undefined || !heading) return [];
    const chapterCounts = readChapterCounts(element.querySelector(':scope > dl.stats'));
    return { work: { workId, chapterCounts }, heading };
  });
}

export const WORK_MAIN_SELECTOR = '#main:is(.works-show, .chapters-show)';

export type NonWorkPageKind =
  'adultWarning' | 'unrevealed' | 'restricted' | 'unavailable' | 'other';

/** Says why a page shows no work. Most of these pages have a work's URL and status 200. */
export function classifyNonWorkPage(page: Document): NonWorkPageKind {
  if (page.querySelector(`${WORK_MAIN_SELECTOR} > p.caution`)) return 'adultWarning';
  if (page.querySelector(`${WORK_MAIN_SELECTOR} > p.notice`)) return 'unrevealed';
  if (new URL(page.URL).searchParams.has('restricted')) return 'restricted';
  if (page.querySelector(`${WORK_MAIN_SELECTOR}, #main.errors, #main > .flash.error`)) {
    return 'unavailable';
  }
  return 'other';
}

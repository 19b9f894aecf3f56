import { listMountedViews } from '../content/segment-store';
import { compareAddresses, type SegmentView } from '../content/segment-view';
import { flow } from '../elements';
import { isViewSelected } from '../input/selection';
import type { Page } from './pagination';

/** Mounts `view` below the visible page, in reading order so that a selection can span segments. */
export function mountView(view: SegmentView): void {
  if (view.element.isConnected) return;
  const nextView = listMountedViews().find((other) => compareAddresses(other, view) > 0);
  flow.insertBefore(view.element, nextView?.element ?? null);
}

export function unmountViews(shouldKeep: (view: SegmentView) => boolean): void {
  for (const view of listMountedViews()) {
    if (shouldKeep(view) || isViewSelected(view)) continue;
    view.element.style.removeProperty('top');
    view.element.remove();
  }
}

/** Stacks `views`, the segments of `page`, and clips away everything but the page's lines. */
export function displayPage(page: Page, views: SegmentView[]): void {
  views.forEach(mountView);
  const heights = views.map((view) => view.element.getBoundingClientRect().height);
  clearPage();
  let top = -Math.round(page.top);
  views.forEach((view, index) => {
    view.element.style.top = `${top}px`;
    top += heights[index] ?? 0;
  });
  flow.style.height = `${Math.round(page.height)}px`;
}

export function listDisplayedViews(): SegmentView[] {
  return listMountedViews().filter((view) => view.element.style.top !== '');
}

export function clearPage(): void {
  for (const view of listMountedViews()) view.element.style.removeProperty('top');
  flow.style.removeProperty('height');
}

import { findElementAround, type Point } from '../content/points';
import { flow } from '../elements';
import { getVisibleBounds } from './selection';

const BLOCK_SELECTOR =
  'p, h1, h2, h3, h4, h5, h6, li, dt, dd, td, th, pre, summary, figure, blockquote, div';

let lastFocusedElement: HTMLElement | null = null;

export function watchFocus(): void {
  flow.addEventListener('focusin', ({ target }) => {
    if (target instanceof HTMLElement) lastFocusedElement = target;
  });
}

/** Moves the focus, which screen readers follow, to the block that contains `point`. */
export function focusPoint(point: Point): void {
  const block = findElementAround(point, BLOCK_SELECTOR);
  if (!block) return;
  if (block.tabIndex < 0) block.tabIndex = -1;
  block.focus({ preventScroll: true });
}

/** Focuses what last had the focus if it is still visible, or else the block at `anchor`. */
export function resumeFocus(anchor: Point): void {
  const bounds = lastFocusedElement?.isConnected && getVisibleBounds(lastFocusedElement);
  // A screen reader moves only on a change of focus.
  lastFocusedElement?.blur();
  if (bounds && bounds.bottom > bounds.top) lastFocusedElement?.focus({ preventScroll: true });
  else focusPoint(anchor);
}

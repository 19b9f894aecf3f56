import type { Swipe } from '../../commands';
import { sheet } from '../elements';

/**
 * Scrolls a wide table with a swipe that starts on it. The app's gesture recogniser takes the touch
 * away from the WebView, so the table cannot scroll by itself in paged mode.
 */
export function createTableSwipe() {
  let touched: { scroller: Element; startScrollLeft: number; hasScrolled: boolean } | null = null;

  sheet.addEventListener('pointerdown', ({ target }) => {
    const scroller = target instanceof Element ? target.closest('.table-scroller') : null;
    touched = scroller && { scroller, startScrollLeft: scroller.scrollLeft, hasScrolled: false };
  });

  return {
    /** Returns `false` if the swipe should turn the page, as it does at the end of a table. */
    consumeSwipe({ translationX }: Swipe): boolean {
      if (!touched) return false;
      touched.scroller.scrollLeft = touched.startScrollLeft - translationX;
      touched.hasScrolled ||= touched.scroller.scrollLeft !== touched.startScrollLeft;
      // A movement of less than a pixel scrolls nothing, so it does not decide.
      if (!touched.hasScrolled && Math.abs(translationX) > 1) touched = null;
      return touched !== null;
    },
  };
}

import { createContext } from 'react';

/** The time that the system gets to remove a modal before anything else is presented. */
const DISMISSAL_DELAY_MS = 60;

interface SheetCallbacks {
  /** Every earlier sheet has been dismissed. */
  onReady: () => void;
  /** The system has removed this sheet. It is not called unless `onReady` was. */
  onDismissed: () => void;
}

/**
 * Presents sibling sheets one at a time. iOS ignores a second modal on one view controller, and its
 * invisible host view then takes every touch.
 */
export function createSheetQueue() {
  let lastDismissal = Promise.resolve();

  /** Returns the function to call once the sheet is unmounted, or no longer needs presenting. */
  return function enqueueSheet({ onReady, onDismissed }: SheetCallbacks): () => void {
    let isReleased = false;
    let startDismissal: (() => void) | undefined;

    lastDismissal = lastDismissal.then(() => {
      if (isReleased) return;
      return new Promise((resolve) => {
        startDismissal = () =>
          setTimeout(() => {
            resolve();
            onDismissed();
          }, DISMISSAL_DELAY_MS);
        onReady();
      });
    });

    return () => {
      isReleased = true;
      startDismissal?.();
    };
  };
}

/** The app has one queue, and each sheet has one for the sheets inside it. */
export const SheetQueueContext = createContext<ReturnType<typeof createSheetQueue> | null>(null);

import { useEffect } from 'react';

/** Returns the element that is nearest to the removed `button` and still in the document. */
function findSuccessor(button: HTMLElement, records: MutationRecord[]): HTMLElement | undefined {
  const removal = records.find(({ removedNodes }) =>
    [...removedNodes].some((node) => node.contains(button)),
  );
  return [removal?.nextSibling, removal?.previousSibling, removal?.target].find(
    (node): node is HTMLElement => node instanceof HTMLElement && node.isConnected,
  );
}

/**
 * Keeps the focus near a button that is removed while it has the focus. A screen reader would
 * otherwise continue from the top of the page.
 */
export function useFocusRecovery(): void {
  useEffect(() => {
    let focused: { button: HTMLElement; pathname: string } | null = null;

    function recordFocus({ target }: FocusEvent) {
      focused =
        target instanceof HTMLButtonElement
          ? { button: target, pathname: location.pathname }
          : null;
    }

    const observer = new MutationObserver((records) => {
      // After a navigation, the new page sets the focus itself.
      if (focused?.pathname !== location.pathname) return;
      if (document.activeElement !== document.body) return;
      const successor = findSuccessor(focused.button, records);
      if (!successor) return;
      if (successor.tabIndex < 0) successor.setAttribute('tabindex', '-1');
      successor.focus({ preventScroll: true });
    });

    document.addEventListener('focusin', recordFocus);
    observer.observe(document.body, { childList: true, subtree: true });
    return () => {
      document.removeEventListener('focusin', recordFocus);
      observer.disconnect();
    };
  }, []);
}

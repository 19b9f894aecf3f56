import { useCallback, useRef, type KeyboardEvent } from 'react';
import { useLocation } from 'react-router';

function findNeighbor(link: HTMLAnchorElement, key: string): HTMLAnchorElement | undefined {
  const links = [...(link.closest('section')?.querySelectorAll('a') ?? [])];
  const getLeft = (element: Element) => element.closest('article')?.offsetLeft;
  const isVertical = key === 'ArrowUp' || key === 'ArrowDown';
  const line = isVertical ? links.filter((other) => getLeft(other) === getLeft(link)) : links;
  return line[line.indexOf(link) + (key === 'ArrowUp' || key === 'ArrowLeft' ? -1 : 1)];
}

/** Moves the focus between story links with the arrow keys. */
export function moveStoryFocus(event: KeyboardEvent<HTMLAnchorElement>): void {
  if (!event.key.startsWith('Arrow') || event.altKey || event.metaKey) return;
  const neighbor = findNeighbor(event.currentTarget, event.key);
  if (!neighbor) return;
  event.preventDefault();
  neighbor.focus({ preventScroll: true });
  neighbor.closest('article')?.scrollIntoView({ block: 'nearest' });
}

/** Returns the focus to a story's link when Back returns to the history entry that opened it. */
export function useStoryFocus() {
  const locationKey = useLocation().key;
  const originRef = useRef<string | null>(null);

  const saveOpenedLink = useCallback(
    (cardKey: string) => {
      originRef.current = locationKey + cardKey;
    },
    [locationKey],
  );

  const restoreFocus = useCallback(
    (cardKey: string, link: HTMLElement | null) => {
      if (!link || originRef.current !== locationKey + cardKey) return;
      originRef.current = null;
      link.focus({ preventScroll: true });
    },
    [locationKey],
  );

  return { saveOpenedLink, restoreFocus };
}

import { postEvent } from '../channel';
import { describeImage } from '../content/images';
import { screenRoot } from '../elements';
import { clearSelection, getSelectedDomRange, getVisibleBounds } from './selection';

/** The width of each page-turning zone, as a fraction of the screen's. */
const SIDE_ZONE_RATIO = 0.28;
/** Beside an image that fills the page, this much of each side still turns the page. */
const IMAGE_SIDE_ZONE_RATIO = 0.15;

interface TapHandlers {
  hasSideZones: () => boolean;
  onSidePress: (side: 'left' | 'right') => void;
  onDisclosurePress: (details: HTMLDetailsElement) => void;
}

function handleControlPress(target: Element, handlers: TapHandlers): boolean {
  const href = target.closest<HTMLElement>('[data-href]')?.dataset.href;
  const details = target.closest('summary')?.closest('details');
  const highlight = target.closest<HTMLElement>('[data-highlight-id]');

  if (href !== undefined) {
    const sectionIndex = Number(target.closest<HTMLElement>('.segment')?.dataset.sectionIndex);
    postEvent({ type: 'linkPressed', sectionIndex, href });
  } else if (details) {
    handlers.onDisclosurePress(details);
  } else if (highlight) {
    const highlightId = highlight.dataset.highlightId ?? '';
    postEvent({ type: 'highlightPressed', highlightId, bounds: getVisibleBounds(highlight) });
  } else {
    return false;
  }
  return true;
}

function findSideZone({ target, clientX }: MouseEvent, handlers: TapHandlers) {
  const zoneRatio = target instanceof HTMLImageElement ? IMAGE_SIDE_ZONE_RATIO : SIDE_ZONE_RATIO;
  const xRatio = clientX / window.innerWidth;
  if (!handlers.hasSideZones() || Math.min(xRatio, 1 - xRatio) >= zoneRatio) return null;
  return xRatio < 0.5 ? 'left' : 'right';
}

function handlePagePress(event: MouseEvent, handlers: TapHandlers) {
  const { target } = event;
  const side = findSideZone(event, handlers);

  if (side) {
    handlers.onSidePress(side);
  } else if (target instanceof HTMLImageElement) {
    postEvent({ type: 'imagePressed', image: describeImage(target) });
  } else {
    postEvent({ type: 'centerPressed' });
  }
}

export function watchTaps(handlers: TapHandlers): void {
  let hadSelection = false;

  screenRoot.addEventListener('pointerdown', () => {
    hadSelection = getSelectedDomRange() !== null;
  });

  // Two quick taps turn two pages rather than select a word.
  screenRoot.addEventListener('mousedown', (event) => {
    if (event.detail > 1 && findSideZone(event, handlers)) event.preventDefault();
  });

  screenRoot.addEventListener('click', (event) => {
    // Nothing in a story may navigate or submit, even if it were to get past the sanitiser.
    event.preventDefault();
    const { target } = event;
    if (hadSelection) {
      hadSelection = false;
      return clearSelection();
    }
    if (!(target instanceof Element) || getSelectedDomRange()) return;
    if (handleControlPress(target, handlers)) return;
    handlePagePress(event, handlers);
  });

  screenRoot.addEventListener('keydown', ({ key, target }) => {
    if (key === 'Enter' && target instanceof HTMLAnchorElement) target.click();
  });
}

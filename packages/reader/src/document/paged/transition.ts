import { listMountedViews } from '../content/segment-store';
import { createDiv, flow, screenRoot, textArea } from '../elements';

/** The visual change between a copy of the origin page and the live sheet with the target page. */
export interface Transition {
  /** `progress` runs from 0 to 1. `gripRatio` is where the page is held: 0 at its top, 1 at its bottom. */
  draw(progress: number, gripRatio: number): void;
  remove(): void;
}

/** Returns an unmounted, inert copy of the displayed page. */
export function copySheet(): HTMLElement {
  const copy = createDiv('sheet sheet-copy');
  copy.setAttribute('aria-hidden', 'true');
  const flowCopy = copy.appendChild(textArea.cloneNode()).appendChild(flow.cloneNode());
  for (const { element } of listMountedViews()) {
    if (element.style.top !== '') flowCopy.appendChild(element.cloneNode(true));
  }
  for (const control of copy.querySelectorAll<HTMLElement>('[tabindex], summary')) {
    control.tabIndex = -1;
  }
  return copy;
}

export function startFade(originCopy: HTMLElement): Transition {
  originCopy.classList.add('fading');
  screenRoot.append(originCopy);
  return {
    draw: (progress) => originCopy.style.setProperty('opacity', String(1 - progress)),
    remove: () => originCopy.remove(),
  };
}

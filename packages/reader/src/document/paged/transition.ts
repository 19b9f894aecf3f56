import { listMountedViews } from '../content/segment-store';
import { createDiv, flow, screenRoot, textArea } from '../elements';

/** The visual change between a copy of the origin page and the live sheet with the target page. */
export interface Transition {
  /** `progress` runs from 0 to 1. `touchYRatio` is where the page is held: 0 at its top, 1 at its bottom. */
  draw(progress: number, touchYRatio: number): void;
  remove(): void;
}

/** Paragraphs outside the page keep only their height, which saves laying their text out again. */
function copySegment(element: HTMLElement): Node {
  const page = flow.getBoundingClientRect();
  const copy = element.cloneNode(true) as HTMLElement;
  const paragraphCopies = copy.querySelectorAll('p');
  element.querySelectorAll('p').forEach((paragraph, index) => {
    const { top, bottom, height } = paragraph.getBoundingClientRect();
    // In a table, hidden text still determines the widths of the columns.
    if ((bottom > page.top && top < page.bottom) || paragraph.closest('table')) return;
    paragraphCopies[index]?.replaceChildren();
    paragraphCopies[index]?.style.setProperty('height', `${height}px`);
  });
  return copy;
}

/** Returns an unmounted, inert copy of the displayed page. */
export function copySheet(): HTMLElement {
  const copy = createDiv('sheet sheet-copy');
  copy.setAttribute('aria-hidden', 'true');
  const flowCopy = copy.appendChild(textArea.cloneNode()).appendChild(flow.cloneNode());
  for (const { element } of listMountedViews()) {
    if (element.style.top !== '') flowCopy.appendChild(copySegment(element));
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

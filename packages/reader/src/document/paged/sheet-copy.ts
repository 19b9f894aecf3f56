import { createDiv, flow, screenRoot, textArea } from '../elements';
import { listDisplayedViews } from './stage';

let preparedCopy: HTMLElement | null = null;
const pageObserver = new MutationObserver(discardPreparedCopy);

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
  for (const { element } of listDisplayedViews()) flowCopy.appendChild(copySegment(element));
  for (const control of copy.querySelectorAll<HTMLElement>('[tabindex], summary')) {
    control.tabIndex = -1;
  }
  return copy;
}

/**
 * Lays out an invisible copy of the displayed page, so that a turn starts without a layout. A new
 * decoration or page discards it.
 */
export function prepareSheetCopy(): HTMLElement {
  if (preparedCopy) return preparedCopy;
  preparedCopy = screenRoot.appendChild(copySheet());
  preparedCopy.classList.add('prepared');
  for (const { element } of listDisplayedViews()) {
    pageObserver.observe(element, { childList: true, subtree: true, attributeFilter: ['style'] });
  }
  return preparedCopy;
}

/** Returns a mounted, visible copy of the displayed page, which the caller must remove. */
export function takeSheetCopy(): HTMLElement {
  const copy = prepareSheetCopy();
  copy.classList.remove('prepared');
  pageObserver.disconnect();
  preparedCopy = null;
  return copy;
}

export function discardPreparedCopy(): void {
  if (preparedCopy) takeSheetCopy().remove();
}

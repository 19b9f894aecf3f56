import { createDiv, wrapNode } from '../elements';

/** The state that the user gave to a `details` element. It outlives the element. */
const openStatesByKey = new Map<string, boolean>();

/** Gives the part of a note that continues from the previous segment a row of its own to fold to. */
function wrapContinuedNote(note: Element) {
  const details = document.createElement('details');
  const summary = document.createElement('summary');
  Object.assign(details.dataset, { notes: '', continued: '' });
  summary.textContent = 'Notes, continued';
  details.append(summary);
  wrapNode(note, details);
}

export function prepareDisclosures(segmentElement: HTMLElement, segmentKey: string): void {
  segmentElement.querySelectorAll('div[data-notes]').forEach(wrapContinuedNote);
  segmentElement.querySelectorAll('details').forEach((details, index) => {
    details.dataset.key = `${segmentKey}:${index}`;
    // Chromium reports boxes for the content of a closed `details`, so a wrapper hides it instead.
    const body = createDiv('details-body');
    body.append(...Array.from(details.childNodes).filter((node) => node.nodeName !== 'SUMMARY'));
    details.append(body);
  });
}

export function applyFolding(segmentElement: HTMLElement, foldsAuthorNotes: boolean): void {
  for (const details of segmentElement.querySelectorAll('details')) {
    const isFolded = foldsAuthorNotes && 'notes' in details.dataset;
    details.open = openStatesByKey.get(details.dataset.key ?? '') ?? !isFolded;
  }
}

export function toggleDisclosure(details: HTMLDetailsElement): void {
  details.open = !details.open;
  openStatesByKey.set(details.dataset.key ?? '', details.open);
}

export function resetDisclosures(): void {
  openStatesByKey.clear();
}

import { formatCount, STATUS_LABELS } from '@tuckleaf/domain/format';

import { readBlurbs, type Blurb } from '../archive/blurbs';
import type { ListingLabel } from '../messages/replies';
import { sendToBackground } from '../messages/transport';
import { createElement, createMark, isolateElement } from './isolated-elements';

const HOST_TAG_NAME = 'tuckleaf-label';

function createLabel({ status, newChapterCount }: ListingLabel): HTMLElement {
  const label = createElement('span', 'label', createMark(), STATUS_LABELS[status]);
  label.title = 'In your Tuckleaf library';
  if (newChapterCount > 0) {
    label.append(' ', createElement('span', 'update', formatCount(newChapterCount, 'new chapter')));
  }
  return isolateElement(HOST_TAG_NAME, label);
}

async function renderLabels(blurbs: Blurb[]): Promise<void> {
  const labels = await sendToBackground({
    type: 'openListing',
    works: blurbs.map(({ work }) => work),
  });
  for (const { work, heading } of blurbs) {
    const label = labels.find(({ workId }) => workId === work.workId);
    heading.querySelector(HOST_TAG_NAME)?.remove();
    if (label) heading.append(createLabel(label));
  }
}

/** Labels the page's blurbs from the stored library at once, and again after a sync. */
export async function labelListing(): Promise<void> {
  const blurbs = readBlurbs(document);
  if (blurbs.length === 0) return;
  await renderLabels(blurbs);
  await sendToBackground({ type: 'refreshLibrary' });
  await renderLabels(blurbs);
}

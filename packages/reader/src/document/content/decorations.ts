import { findNameMatches, type NameReplacement } from '@tuckleaf/domain/name-replacement';

import type { DisplayedHighlight, SectionRange } from '../../positions';
import { wrapNode } from '../elements';
import { listRuns } from './runs';
import type { SegmentView } from './segment-view';

/** What is drawn over the story's text. None of it changes an offset. */
export interface Decorations {
  highlights: readonly DisplayedHighlight[];
  transientMark: SectionRange | null;
  nameReplacements: readonly NameReplacement[];
}

export const NO_DECORATIONS: Decorations = {
  highlights: [],
  transientMark: null,
  nameReplacements: [],
};

const appliedSignatures = new WeakMap<SegmentView, string>();

function selectDecorations(view: SegmentView, decorations: Decorations): Decorations {
  const { highlights, transientMark, nameReplacements } = decorations;
  const intersectsView = (range: SectionRange) =>
    range.sectionIndex === view.sectionIndex &&
    range.startOffset < view.endOffset &&
    range.endOffset > view.startOffset;
  const getLength = (range: SectionRange) => range.endOffset - range.startOffset;

  return {
    // A shorter highlight nests inside a longer one, so that each stays visible and tappable.
    highlights: highlights.filter(intersectsView).sort((a, b) => getLength(b) - getLength(a)),
    transientMark: transientMark && intersectsView(transientMark) ? transientMark : null,
    nameReplacements,
  };
}

function updateRuns(view: SegmentView) {
  view.runs = listRuns(view.element, view.startOffset);
}

function removeDecorations(view: SegmentView) {
  for (const name of view.element.querySelectorAll<HTMLElement>('[data-placeholder]')) {
    name.replaceWith(name.dataset.placeholder ?? '');
  }
  for (const mark of view.element.querySelectorAll('[data-highlight-id], [data-transient]')) {
    mark.replaceWith(...mark.childNodes);
  }
  view.element.normalize();
  updateRuns(view);
}

/** Splits `node` so that its characters from `start` to `end` are a node of their own. */
function isolateText(node: Text, start: number, end: number): Text {
  if (end < node.length) node.splitText(end);
  return start > 0 ? node.splitText(start) : node;
}

function showNames(view: SegmentView, replacements: readonly NameReplacement[]) {
  for (const { node } of view.runs) {
    if (!(node instanceof Text)) continue;
    for (const match of findNameMatches(node.data, replacements).reverse()) {
      const placeholder = isolateText(node, match.startOffset, match.endOffset);
      const name = document.createElement('span');
      name.dataset.placeholder = placeholder.data;
      name.textContent = match.name;
      placeholder.replaceWith(name);
    }
  }
  updateRuns(view);
}

function markRange(view: SegmentView, range: SectionRange, dataset: DOMStringMap) {
  for (const { node, textOffset, length, isSectionText } of view.runs) {
    const start = Math.max(range.startOffset - textOffset, 0);
    const end = Math.min(range.endOffset - textOffset, length);
    if (!isSectionText || start >= end) continue;
    const mark = document.createElement('mark');
    Object.assign(mark.dataset, dataset);
    wrapNode(node instanceof Text ? isolateText(node, start, end) : node, mark);
  }
  updateRuns(view);
}

/** Leaves the DOM alone if it already shows the part of `decorations` that concerns `view`. */
export function applyDecorations(view: SegmentView, decorations: Decorations): void {
  const selected = selectDecorations(view, decorations);
  const signature = JSON.stringify(selected);
  if (signature === (appliedSignatures.get(view) ?? JSON.stringify(NO_DECORATIONS))) return;
  appliedSignatures.set(view, signature);

  removeDecorations(view);
  showNames(view, selected.nameReplacements);
  for (const highlight of selected.highlights) {
    markRange(view, highlight, { highlightId: highlight.id, color: highlight.color });
  }
  if (selected.transientMark) markRange(view, selected.transientMark, { transient: '' });
}

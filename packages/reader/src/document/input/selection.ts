import type { ReaderSelection, VerticalBounds } from '../../events';
import type { SectionRange, TextPosition } from '../../positions';
import { listMountedViews } from '../content/segment-store';
import type { SegmentView } from '../content/segment-view';
import { textArea } from '../elements';

/** Reading the selection forces a layout in Chromium, so it is read only while there is one. */
let hasSelection = false;

/** Call it on every `selectionchange` event. */
export function recordSelectionChange(): void {
  hasSelection = document.getSelection()?.isCollapsed === false;
}

export function getSelectedDomRange(): Range | null {
  if (!hasSelection) return null;
  const selection = document.getSelection();
  return selection && !selection.isCollapsed ? selection.getRangeAt(0) : null;
}

export function clearSelection(): void {
  if (hasSelection) document.getSelection()?.removeAllRanges();
}

export function isViewSelected(view: SegmentView): boolean {
  return getSelectedDomRange()?.intersectsNode(view.element) ?? false;
}

/** Returns the part of `target` that lies within the text area. */
export function getVisibleBounds(target: Range | Element): VerticalBounds {
  const area = textArea.getBoundingClientRect();
  const { top, bottom } = target.getBoundingClientRect();
  const clampToArea = (y: number) => Math.min(Math.max(y, area.top), area.bottom);
  return { top: clampToArea(top), bottom: clampToArea(bottom) };
}

/** Avoids `Segments.containing`: at a high surrogate, WebKit includes the preceding grapheme. */
function widenToGraphemes(text: string, start: number, end: number): [number, number] {
  let graphemeStart = 0;
  for (const { index } of new Intl.Segmenter().segment(text)) {
    if (index >= end) return [graphemeStart, index];
    if (index <= start) graphemeStart = index;
  }
  return [graphemeStart, text.length];
}

/** Returns the selected text of `view` without outer whitespace, widened to whole graphemes. */
function findSelectedText(
  view: SegmentView,
  domRange: Range,
  minPosition: TextPosition,
): SectionRange | null {
  if (view.sectionIndex < minPosition.sectionIndex) return null;
  let start = Infinity;
  let end = 0;
  for (const { node, textOffset, length, isSectionText } of view.runs) {
    if (!isSectionText || !domRange.intersectsNode(node)) continue;
    const runStart = textOffset - view.startOffset;
    const startsAtEnd =
      node.contains(domRange.startContainer) && domRange.startOffset === node.textContent.length;
    const endsAtStart = node.contains(domRange.endContainer) && domRange.endOffset === 0;
    if (startsAtEnd || endsAtStart) continue;
    start = Math.min(
      start,
      runStart + (node === domRange.startContainer ? domRange.startOffset : 0),
    );
    end = runStart + (node === domRange.endContainer ? domRange.endOffset : length);
  }
  if (view.sectionIndex === minPosition.sectionIndex) {
    start = Math.max(start, minPosition.textOffset - view.startOffset);
  }

  const selectedText = view.text.slice(start, end);
  if (selectedText.trim() === '') return null;
  const [graphemeStart, graphemeEnd] = widenToGraphemes(
    view.text,
    end - selectedText.trimStart().length,
    start + selectedText.trimEnd().length,
  );
  return {
    sectionIndex: view.sectionIndex,
    startOffset: view.startOffset + graphemeStart,
    endOffset: view.startOffset + graphemeEnd,
  };
}

/** The reported range starts no earlier than `minPosition`, and ends with its first section. */
export function readSelection(minPosition: TextPosition): ReaderSelection | null {
  const domRange = getSelectedDomRange();
  const text = domRange?.toString().trim();
  if (!domRange || !text) return null;

  const parts = listMountedViews().flatMap(
    (view) => findSelectedText(view, domRange, minPosition) ?? [],
  );
  const [first] = parts;
  const last = parts.filter((part) => part.sectionIndex === first?.sectionIndex).pop();
  const range = first && last ? { ...first, endOffset: last.endOffset } : null;
  return { range, text, bounds: getVisibleBounds(domRange) };
}

import type { TextRange } from '../annotations';
import { createTimeSlicer } from '../time-slicer';
import { findExactAnchor, type AnchorQuery } from './exact-anchor';

export function findAnchor(query: AnchorQuery, chapterTexts: readonly string[]): TextRange | null {
  return findExactAnchor(query, chapterTexts);
}

export async function findAnchors(
  queries: readonly AnchorQuery[],
  chapterTexts: readonly string[],
  _changedTexts: readonly string[] = chapterTexts,
): Promise<(TextRange | null)[]> {
  const slicer = createTimeSlicer();
  const anchors = [];
  for (const query of queries) {
    await slicer.yieldIfExpired();
    anchors.push(findAnchor(query, chapterTexts));
  }
  return anchors;
}

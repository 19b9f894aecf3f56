import { parseChapterCounts, type ChapterCounts } from '@tuckleaf/domain/archive';
import { collapseWhitespace } from '@tuckleaf/epub/text';

export function readText(node: Node | null | undefined): string {
  return collapseWhitespace(node?.textContent ?? '');
}

/** Returns `null` unless the `dl.stats` element states at least one posted chapter. */
export function readChapterCounts(stats: Element | null): ChapterCounts | null {
  const counts = parseChapterCounts(readText(stats?.querySelector('dd.chapters')));
  return counts && counts.chaptersPublished > 0 ? counts : null;
}

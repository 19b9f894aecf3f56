import type { TextIndex, Token } from './text-index';

/** The gap above a restored line. It is too small to show the line before. */
const TOP_MARGIN_PX = 4;

function measureCharacter({ node, nodeOffset }: Token, characterIndex: number): DOMRect {
  const range = document.createRange();
  range.setStart(node, nodeOffset + characterIndex);
  range.setEnd(node, nodeOffset + characterIndex + 1);
  return range.getBoundingClientRect();
}

function measureNode(node: Node): DOMRect {
  const range = document.createRange();
  range.selectNodeContents(node);
  return range.getBoundingClientRect();
}

/** A work's own styles, or a closed `details` element, can hide some of its text. */
function isRendered(node: Node): boolean {
  return node.parentElement?.checkVisibility() ?? false;
}

/** A line that is more than half scrolled out counts as read. */
function isBelowViewportTop(token: Token, characterIndex: number): boolean {
  const { top, height } = measureCharacter(token, characterIndex);
  return top + height / 2 > 0;
}

/** Returns the offset of the first character that has not scrolled out of the viewport's top. */
export function findTopOffset({ tokensByNode, textLength }: TextIndex): number {
  for (const [node, tokens] of tokensByNode) {
    if (measureNode(node).bottom <= 0 || !isRendered(node)) continue;
    const token = tokens.find((candidate) => isBelowViewportTop(candidate, candidate.length - 1));
    if (!token) continue;

    // A token can span lines: after a hyphen, or in a script without spaces.
    let characterIndex = 0;
    while (!isBelowViewportTop(token, characterIndex)) characterIndex += 1;
    return token.textOffset + characterIndex;
  }
  return textLength;
}

/** Returns the box of the first rendered character from `textOffset` on, if there is one. */
export function measureOffset(
  { tokensByNode }: TextIndex,
  textOffset: number,
): DOMRect | undefined {
  const token = [...tokensByNode.values()]
    .flat()
    .find(
      (candidate) =>
        candidate.textOffset + candidate.length > textOffset && isRendered(candidate.node),
    );
  return token && measureCharacter(token, Math.max(textOffset - token.textOffset, 0));
}

/** Scrolls the line that contains `textOffset` to the top of the viewport. */
export function scrollToOffset(index: TextIndex, textOffset: number): void {
  const box = measureOffset(index, textOffset);
  if (box) window.scrollBy({ top: box.top - TOP_MARGIN_PX, behavior: 'instant' });
}

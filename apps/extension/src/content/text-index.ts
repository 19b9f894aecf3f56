import { extractText } from '@tuckleaf/epub/text';

/** A run of characters without whitespace, located both in the DOM and in the chapter's text. */
export interface Token {
  node: Node;
  nodeOffset: number;
  textOffset: number;
  length: number;
}

export interface TextIndex {
  /** The length of the text that the work's EPUB gives for the same chapter. */
  textLength: number;
  /** The tokens of each text node, in document order. */
  tokensByNode: Map<Node, Token[]>;
}

const TOKEN_PATTERN = /\S+/g;
const WHITESPACE_PATTERN = /\s/;

/** Returns no tokens if the content of `node` does not follow `startOffset` in `text`. */
function alignNode(node: Node, text: string, startOffset: number): Token[] {
  const tokens: Token[] = [];
  let textOffset = startOffset;
  for (const { 0: content, index } of (node.textContent ?? '').matchAll(TOKEN_PATTERN)) {
    while (WHITESPACE_PATTERN.test(text.charAt(textOffset))) textOffset += 1;
    if (!text.startsWith(content, textOffset)) return [];
    tokens.push({ node, nodeOffset: index, textOffset, length: content.length });
    textOffset += content.length;
  }
  return tokens;
}

/**
 * Aligns the text nodes of `element` with its text. The two differ only in whitespace and in whole
 * nodes that the text omits, so no rule of the text's definition is repeated here.
 */
function buildTextIndex(element: Element): TextIndex {
  const text = extractText(element.innerHTML);
  // A story could start with the words of this heading, which would then align by mistake.
  const landmark = element.querySelector(':scope > h3.landmark:first-child');
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const tokensByNode = new Map<Node, Token[]>();
  let textOffset = 0;

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const tokens = landmark?.contains(node) ? [] : alignNode(node, text, textOffset);
    const lastToken = tokens.at(-1);
    if (!lastToken) continue;
    tokensByNode.set(node, tokens);
    textOffset = lastToken.textOffset + lastToken.length;
  }
  return { textLength: text.length, tokensByNode };
}

const cachedIndexes = new WeakMap<Element, TextIndex>();

/** Builds the index on first use, and again after a translator or an extension edits the text. */
export function getTextIndex(element: Element): TextIndex {
  const cachedIndex = cachedIndexes.get(element);
  if (cachedIndex) return cachedIndex;

  const index = buildTextIndex(element);
  cachedIndexes.set(element, index);
  new MutationObserver((_mutations, observer) => {
    cachedIndexes.delete(element);
    observer.disconnect();
  }).observe(element, { subtree: true, childList: true, characterData: true });
  return index;
}

import { parseFragment, serialize } from 'parse5';
import { expect } from 'vitest';

function getDisplayedText(node) {
  if (node.nodeName === '#text') return node.value;
  if (node.attrs?.some(({ name }) => name === 'data-heading' || name === 'data-notes')) return '';
  return node.childNodes.map(getDisplayedText).join('');
}

function listTags(markup) {
  return markup
    .replace(/="[^"]*"/g, '')
    .match(/<\/?\w+/g)
    ?.join('');
}

/** Asserts that a standard HTML parser keeps the tree of each segment, and finds its text in it. */
export function expectSegmentsToDisplayText({ text, segments }) {
  let offset = 0;
  for (const { markup, startOffset, endOffset } of segments) {
    const fragment = parseFragment(markup);
    expect(startOffset).toBe(offset);
    expect(getDisplayedText(fragment)).toBe(text.slice(startOffset, endOffset));
    expect(listTags(serialize(fragment))).toBe(listTags(markup));
    offset = endOffset;
  }
  expect(offset).toBe(text.length);
}

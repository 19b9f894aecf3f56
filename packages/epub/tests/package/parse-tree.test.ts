import { createTimeSlicer } from '@tuckleaf/domain';
import { DomUtils } from 'htmlparser2';
import { expect, it } from 'vitest';

import { parseTree } from '../../src/package/parse-tree';

it.each([
  ['closes a self-closing element', '<p/>a', '<p></p>a'],
  ['gives a void element no content', '<b>a<br>b</b>', '<b>a<br>b</b>'],
  ['ends a paragraph at a block', '<p>a<div>b</div>', '<p>a</p><div>b</div>'],
  ['ends a list item at the next', '<dt>a<dd><p>b<dt>c', '<dt>a</dt><dd><p>b</p></dd><dt>c</dt>'],
  ['ends a cell at the next row', '<tr><td>a<tr><td>b', '<tr><td>a</td></tr><tr><td>b</td></tr>'],
  ['closes descendants at an end tag', '<div><b>a</div>b', '<div><b>a</b></div>b'],
  ['ignores an unmatched end tag', '<b>a</i>b</b>', '<b>ab</b>'],
])('%s', async (_, source, expectedHtml) => {
  const tree = await parseTree(source, createTimeSlicer());
  expect(DomUtils.getOuterHTML(tree)).toBe(expectedHtml);
});

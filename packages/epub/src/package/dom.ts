import type { AnyNode, Element, ParentNode } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { extractText } from '../text';
import { collapseWhitespace } from '../text/whitespace';

/** Returns the descendants of `parent` named `localName`, with any namespace prefix. */
export function findElements(parent: ParentNode, localName: string): Element[] {
  const suffix = `:${localName}`;
  return DomUtils.findAll(
    ({ name }) => name === localName || name.endsWith(suffix),
    parent.children,
  );
}

/** Returns the text of `nodes` as one line. */
export function getInlineText(nodes: AnyNode | AnyNode[] | null | undefined): string {
  return nodes ? collapseWhitespace(DomUtils.textContent(nodes)) : '';
}

/** Returns the text of `nodes` with a line feed between blocks. */
export function getBlockText(nodes: AnyNode[]): string {
  return extractText(DomUtils.getOuterHTML(nodes, { encodeEntities: 'utf8' }));
}

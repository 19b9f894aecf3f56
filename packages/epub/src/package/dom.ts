import type { TimeSlicer } from '@tuckleaf/domain';
import { DomHandler, type AnyNode, type Document, type Element, type ParentNode } from 'domhandler';
import { DomUtils, Parser } from 'htmlparser2';

import { extractText } from '../text';
import { collapseWhitespace } from '../text/whitespace';

const CHUNK_LENGTH = 8_000;

/** Builds a tree of a small XML or XHTML document, such as a table of contents or a title page. */
export async function parseTree(source: string, slicer: TimeSlicer): Promise<Document> {
  const handler = new DomHandler();
  const parser = new Parser(handler, { recognizeSelfClosing: true, recognizeCDATA: true });
  for (let offset = 0; offset < source.length; offset += CHUNK_LENGTH) {
    parser.write(source.slice(offset, offset + CHUNK_LENGTH));
    await slicer.yieldIfExpired();
  }
  parser.end();
  return handler.root;
}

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

import type { TimeSlicer } from '@tuckleaf/domain';
import { DomHandler, type Document } from 'domhandler';

import { getElementRule, SIBLING_ITEM_TAGS } from '../text/elements';
import { createChunkTokenizer, type TagCache, type TokenHandler } from '../text/tokenize';
import type { Attributes } from '../text/tokens';

/** An end tag closes at most this many elements, so that unmatched ones take linear time. */
const MAX_CLOSED_ELEMENT_COUNT = 64;

/** The open elements, other than a paragraph, that each start tag closes. */
const CLOSED_NAMES_BY_NAME = new Map([
  ...SIBLING_ITEM_TAGS,
  ['a', ['a']],
  ['td', ['td', 'th']],
  ['th', ['td', 'th']],
  ['tr', ['tr', 'td', 'th']],
]);

/** Nests the tokens of an XML or HTML document, in which HTML's optional end tags can be absent. */
class TreeBuilder implements TokenHandler {
  readonly dom = new DomHandler();
  private readonly openNames: string[] = [];

  openTag(name: string, attributes: Attributes, isSelfClosing: boolean): void {
    const { kind } = getElementRule(name);
    const closedNames = CLOSED_NAMES_BY_NAME.get(name);
    if ((kind === 'block' || kind === 'separator') && this.openNames.at(-1) === 'p') {
      this.closeElement();
    }
    while (closedNames?.includes(this.openNames.at(-1) ?? '')) this.closeElement();

    this.dom.onopentag(name, attributes as Record<string, string>);
    this.openNames.push(name);
    const canHaveContent = kind === 'block' || kind === 'inline' || kind === 'hidden';
    if (isSelfClosing || !canHaveContent) this.closeElement();
  }

  closeTag(name: string): void {
    if (!this.openNames.includes(name, -MAX_CLOSED_ELEMENT_COUNT)) return;
    while (this.closeElement() !== name);
  }

  addText(text: string): void {
    this.dom.ontext(text);
  }

  addPlainParagraph(): boolean {
    return false;
  }

  /** Closes the innermost element, and returns its name. */
  private closeElement(): string | undefined {
    this.dom.onclosetag();
    return this.openNames.pop();
  }
}

/** Builds the tree of a small document, such as a table of contents or a title page. */
export async function parseTree(
  source: string,
  slicer: TimeSlicer,
  tagCache?: TagCache,
): Promise<Document> {
  const builder = new TreeBuilder();
  const tokenizeChunk = createChunkTokenizer(source, builder, tagCache);
  while (tokenizeChunk()) if (slicer.isExpired()) await slicer.yieldIfExpired();
  return builder.dom.root;
}

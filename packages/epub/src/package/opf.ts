import type { TimeSlicer } from '@tuckleaf/domain';
import { decodeHTMLStrict } from 'entities/decode';
import { XMLParser } from 'fast-xml-parser';

/** An element of the package document. Names are in lower case and have no namespace prefix. */
export interface OpfElement {
  name: string;
  attributes: Readonly<Record<string, string | undefined>>;
  text: string;
}

/** A node of the parser's ordered output: its children under its name, and its attributes. */
interface OrderedNode {
  [name: string]: OrderedNode[] | Record<string, string> | string | undefined;
  ':@'?: Record<string, string>;
  '#text'?: string;
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  // A title such as "0079" or "true" must stay a string.
  parseTagValue: false,
  trimValues: false,
  // A document's own entity definitions can expand exponentially, so only HTML's are decoded.
  processEntities: false,
  // No callback needs the path of each node as a string.
  jPath: false,
});

/** The parser is synchronous, so a long manifest or spine is parsed in parts of this length. */
const PART_LENGTH = 16_000;
const ITEM_START_PATTERN = /<(?:\w+:)?item(?:ref)?\s/;
/** These elements are made empty, so that every part that starts at an item is balanced. */
const LIST_TAG_PATTERN = /<\/?(?:\w+:)?(?:package|manifest|spine)\b[^<>]*>/g;

/** Appends the elements of `nodes` to `elements` in document order, and returns their text. */
function collectElements(nodes: OrderedNode[], elements: OpfElement[]): string {
  let text = '';
  for (const node of nodes) {
    text += decodeHTMLStrict(node['#text'] ?? '');
    for (const [name, children] of Object.entries(node)) {
      if (!Array.isArray(children)) continue;
      const attributes: Record<string, string> = {};
      for (const [attributeName, value] of Object.entries(node[':@'] ?? {})) {
        attributes[attributeName.toLowerCase()] = decodeHTMLStrict(value);
      }
      const element = { name: name.toLowerCase(), attributes, text: '' };
      elements.push(element);
      element.text = collectElements(children, elements);
      text += element.text;
    }
  }
  return text;
}

/** Returns all elements of a package document, in document order. */
export async function parseOpf(document: string, slicer: TimeSlicer): Promise<OpfElement[]> {
  const source = document.replace(LIST_TAG_PATTERN, (tag) =>
    tag.startsWith('</') ? '' : tag.replace(/\/?>$/, '/>'),
  );
  const elements: OpfElement[] = [];
  for (let startOffset = 0; startOffset < source.length;) {
    const searchOffset = startOffset + PART_LENGTH;
    const index = source.slice(searchOffset, searchOffset + PART_LENGTH).search(ITEM_START_PATTERN);
    const endOffset = index === -1 ? source.length : searchOffset + index;
    collectElements(parser.parse(source.slice(startOffset, endOffset)) as OrderedNode[], elements);
    startOffset = endOffset;
    await slicer.yieldIfExpired();
  }
  return elements;
}

export function filterByName(elements: readonly OpfElement[], name: string): OpfElement[] {
  return elements.filter((element) => element.name === name);
}

/** Whether the space-separated `tokenList` contains `token`. */
export function hasToken(tokenList: string | undefined, token: string): boolean {
  return tokenList?.split(/\s+/).includes(token) ?? false;
}

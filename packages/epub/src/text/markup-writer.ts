import type { Segment } from '@tuckleaf/domain';

/**
 * The markup length after which a segment ends at the next boundary of each kind. The Reader lays
 * out whole segments, so a usual one holds only about two pages.
 */
const SPLIT_LENGTHS = { line: 2_000, word: 16_000, grapheme: 20_000 };

/** The Reader loads all images of a segment before it displays the segment. */
const IMAGE_EQUIVALENT_LENGTH = 700;

export type Boundary = keyof typeof SPLIT_LENGTHS;

/** Elements that are split later than others, because their halves are laid out differently. */
export const SPLIT_LENGTHS_BY_TAG: ReadonlyMap<string, number> = new Map([
  ['details', 12_000],
  ['table', 12_000],
  ['tr', 18_000],
]);

export interface OutputElement {
  /** `''` for an element that contributes only its content. */
  tag: string;
  /** Sanitised attributes, each preceded by a space. */
  attributeMarkup: string;
  /** The id that links use to refer to the element. */
  anchor: string | undefined;
  /** The markup length after which a segment may end inside the element. */
  splitLength: number;
  /** Whether the element began in an earlier segment. */
  isContinued: boolean;
}

interface AnchorPosition {
  anchor: string;
  segmentIndex: number;
  textOffset: number;
}

export interface WrittenSection {
  text: string;
  segments: Segment[];
  /** The source's text nodes, grouped by segment. */
  textNodeGroups: string[][];
}

export function escapeText(text: string): string {
  if (!text.includes('&') && !text.includes('<')) return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export function formatAttribute(name: string, value: string): string {
  return ` ${name}="${escapeText(value).replace(/"/g, '&quot;').replace(/>/g, '&gt;')}"`;
}

/**
 * Writes balanced markup in segments, and the text that it displays. A start tag is written only
 * when its element receives content. That removes empty elements, and reopens in the next segment
 * the elements that a split closed.
 */
export class MarkupWriter {
  readonly anchors: AnchorPosition[] = [];
  textLength = 0;

  private readonly openElements: OutputElement[] = [];
  /** The number of `openElements` whose start tags are in the current segment. */
  private writtenDepth = 0;
  private markup = '';
  private imageCount = 0;
  private textNodes: string[] = [];
  private readonly segments: Segment[] = [];
  private readonly segmentTexts: string[] = [];
  private readonly textNodeGroups: string[][] = [];
  private lastLineFeedSegmentIndex = -1;
  private lastLineFeedMarkupOffset = 0;

  openElement(element: OutputElement): void {
    this.openElements.push(element);
  }

  closeElement(): void {
    const tag = this.openElements.pop()?.tag;
    if (this.writtenDepth <= this.openElements.length) return;
    this.writtenDepth -= 1;
    if (tag) this.markup += `</${tag}>`;
  }

  /** Ends the current segment if it is long enough, and returns whether it did. */
  splitIfFull(boundary: Boundary): boolean {
    const { length } = this.markup;
    const imageLength = boundary === 'line' ? this.imageCount * IMAGE_EQUIVALENT_LENGTH : 0;
    if (length + imageLength < SPLIT_LENGTHS[boundary]) return false;
    if (length < (this.openElements[this.writtenDepth - 1]?.splitLength ?? 0)) return false;
    this.endSegment();
    return true;
  }

  writeStartTags(): void {
    for (; this.writtenDepth < this.openElements.length; this.writtenDepth += 1) {
      const element = this.openElements[this.writtenDepth];
      if (!element?.tag) continue;
      let { attributeMarkup } = element;
      if (element.isContinued) {
        attributeMarkup += ' data-continued';
      } else if (element.anchor) {
        attributeMarkup += formatAttribute('data-anchor', element.anchor);
        this.recordAnchor(element.anchor);
      }
      this.markup += `<${element.tag}${attributeMarkup}>`;
    }
  }

  /** Writes markup that adds nothing to the section's text. */
  writeMarkup(markup: string): void {
    if (markup.startsWith('<img')) this.imageCount += 1;
    this.markup += markup;
  }

  writeText(text: string): void {
    this.markup += escapeText(text);
    this.textNodes.push(text);
    this.textLength += text.length;
  }

  /** Writes a whole paragraph, whose `text` must need no escaping. */
  writeParagraph(text: string): void {
    this.splitIfFull('line');
    this.writeStartTags();
    this.markup += `<p>${text}`;
    this.textNodes.push(text);
    this.textLength += text.length;
    this.writeLineFeed();
    this.markup += '</p>';
  }

  writeLineFeed(): void {
    this.lastLineFeedSegmentIndex = this.segments.length;
    this.lastLineFeedMarkupOffset = this.markup.length;
    this.markup += '\n';
    this.textNodes.push('\n');
    this.textLength += 1;
  }

  /** Ends the section, whose last line must have been ended, and removes the last line feed. */
  finishSection(): WrittenSection {
    this.endSegment();
    const text = this.segmentTexts.join('').slice(0, -1);
    const offset = this.lastLineFeedMarkupOffset;
    const segments = this.segments.map(({ markup, startOffset, endOffset }, segmentIndex) => ({
      markup:
        segmentIndex === this.lastLineFeedSegmentIndex
          ? markup.slice(0, offset) + markup.slice(offset + 1)
          : markup,
      startOffset: Math.min(startOffset, text.length),
      endOffset: Math.min(endOffset, text.length),
    }));
    return { text, segments, textNodeGroups: this.textNodeGroups };
  }

  /** Records that `anchor` refers to the current position. */
  recordAnchor(anchor: string): void {
    this.anchors.push({ anchor, segmentIndex: this.segments.length, textOffset: this.textLength });
  }

  private endSegment(): void {
    for (const element of this.openElements.slice(0, this.writtenDepth).reverse()) {
      if (element.tag) this.markup += `</${element.tag}>`;
      element.isContinued = true;
      // A browser gives a `details` element without a summary a label of its own.
      if (element.tag === 'details') {
        element.tag = 'div';
        element.attributeMarkup = element.attributeMarkup.replace(/ open$/, '');
      }
    }
    const text = this.textNodes.join('');
    const endOffset = this.textLength;
    this.segments.push({ markup: this.markup, startOffset: endOffset - text.length, endOffset });
    this.segmentTexts.push(text);
    this.textNodeGroups.push(this.textNodes);
    this.writtenDepth = 0;
    this.markup = '';
    this.imageCount = 0;
    this.textNodes = [];
  }
}

import {
  HEADING_TAGS,
  SIBLING_ITEM_TAGS,
  TABLE_PART_PARENTS,
  TABLE_STRUCTURE_TAGS,
} from './elements';
import type { LineWriter } from './line-writer';
import { SPLIT_LENGTHS_BY_TAG, type MarkupWriter, type OutputElement } from './markup-writer';
import { NO_ATTRIBUTES, type Attributes } from './tokens';

/**
 * What an element's content is. The section's text consists of `story`, which the author wrote,
 * and `template`, where the layout's headings and notes can still occur.
 */
export type Zone = 'template' | 'story' | 'title' | 'heading' | 'notes' | 'hidden';

export interface OpenElement extends OutputElement {
  parent: OpenElement | null;
  depth: number;
  /** The name of the end tag that closes the element; `''` for an implied element. */
  sourceName: string;
  /** An implied element has the attributes of the source element that contains it. */
  sourceAttributes: Attributes;
  isBlock: boolean;
  zone: Zone;
  isPreformatted: boolean;
  isAligned: boolean;
  /** For an `ol` element, the number of its next item. */
  nextItemNumber: number;
}

const BLANK_PARAGRAPH = '<p data-blank><br></p>';
const PARAGRAPH_PARENT_TAGS = new Set(['', 'div', 'blockquote', 'details']);

export function createElement(
  parent: OpenElement | null,
  tag: string,
  isBlock: boolean,
): OpenElement {
  return {
    tag,
    attributeMarkup: '',
    anchor: undefined,
    splitLength: SPLIT_LENGTHS_BY_TAG.get(tag) ?? parent?.splitLength ?? 0,
    isContinued: false,
    parent,
    depth: parent ? parent.depth + 1 : 0,
    sourceName: '',
    sourceAttributes: parent?.sourceAttributes ?? NO_ATTRIBUTES,
    isBlock,
    zone: parent?.zone ?? 'template',
    isPreformatted: tag === 'pre' || (parent?.isPreformatted ?? false),
    isAligned: parent?.isAligned ?? false,
    nextItemNumber: 1,
  };
}

function isInSectionText({ zone }: OpenElement): boolean {
  return zone === 'story' || zone === 'template';
}

function canContainParagraph({ isBlock, tag }: OpenElement): boolean {
  return isBlock && PARAGRAPH_PARENT_TAGS.has(tag);
}

/**
 * The open elements. It closes and implies elements so that the output nests as an HTML parser
 * requires: a browser then builds exactly this tree, and moves no text.
 */
export class ElementStack {
  readonly root = createElement(null, '', true);
  current = this.root;

  constructor(
    private readonly writer: MarkupWriter,
    private readonly lines: LineWriter,
  ) {}

  /** Returns the innermost open element that satisfies `predicate`. */
  findOpen(predicate: (element: OpenElement) => boolean): OpenElement | null {
    let element: OpenElement | null = this.current;
    while (element && !predicate(element)) element = element.parent;
    return element;
  }

  /** Opens `element`, whose parent must be `current`. */
  push(element: OpenElement): void {
    if (element.isBlock) {
      if (this.lines.endBlock()) this.addBlankParagraph();
      this.lines.isSectionText = isInSectionText(element);
    }
    this.writer.openElement(element);
    this.current = element;
  }

  /** Closes `element` and its descendants. */
  close(element: OpenElement): void {
    if (element.parent) this.closeDescendants(element.parent);
  }

  closeDescendants(ancestor: OpenElement): void {
    while (this.current !== ancestor && this.current.parent) {
      const { tag, anchor, isBlock, isContinued, parent } = this.current;
      const hadBlankLine = isBlock && this.lines.endBlock();
      // A link target and a table cell are kept even when they are empty.
      if ((anchor || tag === 'td' || tag === 'th') && !isContinued) {
        this.writer.splitIfFull('grapheme');
        this.writer.writeStartTags();
      }
      this.writer.closeElement();
      this.current = parent;
      if (isBlock) this.lines.isSectionText = isInSectionText(parent);
      if (hadBlankLine) this.addBlankParagraph();
    }
  }

  /** Adds a paragraph of the section's text if `current` can contain it as it is. */
  addPlainParagraph(text: string): boolean {
    const { current } = this;
    if (current.isPreformatted || !isInSectionText(current) || !canContainParagraph(current)) {
      return false;
    }
    if (this.lines.endBlock()) this.addBlankParagraph();
    this.writer.writeParagraph(text);
    return true;
  }

  /** Makes `current` a valid parent of text and inline elements. */
  prepareForInline(): void {
    if (TABLE_STRUCTURE_TAGS.has(this.current.tag)) this.openImplied('td');
  }

  /** Makes `current` a valid parent of the block `tag`, and returns the tag to write for it. */
  prepareForBlock(tag: string): string {
    const parentTags = TABLE_PART_PARENTS.get(tag);
    if (parentTags) return this.prepareForTablePart(tag, parentTags);

    let block = this.current;
    while (!block.isBlock && block.parent) block = block.parent;
    if (block.tag === 'p' || HEADING_TAGS.has(block.tag)) this.close(block);

    const siblingTags = SIBLING_ITEM_TAGS.get(tag);
    if (siblingTags) {
      const container = this.findOpen((element) => element.isBlock && element.tag !== 'div');
      if (container && siblingTags.includes(container.tag)) this.close(container);
    }
    this.prepareForInline();
    return tag;
  }

  private prepareForTablePart(tag: string, parentTags: readonly [string, ...string[]]): string {
    const ancestor = this.findOpen((open) => open.tag === 'table' || parentTags.includes(open.tag));
    if (!ancestor) return this.prepareForBlock('div');
    this.closeDescendants(ancestor);
    if (!parentTags.includes(ancestor.tag)) this.openImplied(parentTags[0]);
    return tag;
  }

  private openImplied(tag: string): void {
    this.prepareForBlock(tag);
    this.push(createElement(this.current, tag, true));
  }

  private addBlankParagraph(): void {
    if (!canContainParagraph(this.current)) return;
    this.lines.addEmptyElement(BLANK_PARAGRAPH);
    this.lines.endBlock();
  }
}

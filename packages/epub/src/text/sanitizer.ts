import {
  applyAttributes,
  formatImage,
  formatLinkAttributes,
  MAX_ATTRIBUTE_LENGTH,
  removeDefaultAlignment,
} from './attributes';
import { createElement, ElementStack, type OpenElement } from './element-stack';
import { getElementRule, TABLE_STRUCTURE_TAGS } from './elements';
import type { FormatResolver } from './formats';
import { LineWriter } from './line-writer';
import type { MarkupWriter } from './markup-writer';
import type { Role, RoleClassifier } from './roles';
import type { TokenHandler } from './tokenize';
import { NO_ATTRIBUTES, type Attributes } from './tokens';

/** What the sanitiser needs to know about the document that it reads. */
interface DocumentContext {
  getRole: RoleClassifier;
  getFormat: FormatResolver;
  /** Returns the `data-href` value for a link, or `null` if the link leads nowhere. */
  rewriteLink(href: string): string | null;
  /** Returns the `data-image` value for an image source, or `null` if the file lacks the image. */
  findImage: (source: string) => string | null;
}

/** Deeper elements contribute only their content. Browsers restructure very deep trees. */
const MAX_DEPTH = 64;
const DEFAULT_NOTES_LABEL = 'Notes';

/** Converts the tokens of one untrusted document to allow-listed markup and its text. */
export class Sanitizer implements TokenHandler {
  /** The text of the element with the role `title`. */
  title = '';

  private isBeforeTitle = true;
  private readonly lines: LineWriter;
  private readonly stack: ElementStack;
  private readonly paragraphFormat: string;

  constructor(
    private readonly writer: MarkupWriter,
    private readonly context: DocumentContext,
  ) {
    this.lines = new LineWriter(writer);
    this.stack = new ElementStack(writer, this.lines);
    this.paragraphFormat = context.getFormat('p', NO_ATTRIBUTES);
  }

  openTag(name: string, attributes: Attributes, isSelfClosing: boolean): void {
    const { zone, parent, depth, isPreformatted } = this.stack.current;
    const { kind, tag } = getElementRule(name);
    if (zone === 'hidden' || kind === 'ignored') return;
    // The content of a note is the author's markup, and only its siblings are in the template.
    const isInTemplate = zone === 'template' || (zone === 'notes' && parent?.zone === 'template');
    const role = isInTemplate ? this.getRole(name, attributes) : null;

    if (kind === 'hidden' || role === 'hidden') {
      if (!isSelfClosing) this.openHiddenElement(name);
    } else if (kind === 'image' || kind === 'separator') {
      this.addVoidElement(kind, attributes);
    } else if (kind === 'line-break' || (kind === 'block' && depth >= MAX_DEPTH)) {
      if (zone === 'title') this.title += ' ';
      this.lines.addLineBreak(isPreformatted);
    } else if (depth < MAX_DEPTH) {
      let element: OpenElement;
      if (role) element = this.createRoleElement(role, tag, kind === 'block');
      else if (kind === 'block') element = this.createBlock(tag);
      else element = this.createInline(tag, attributes.href);
      this.openElement(element, name, attributes);
      if (isSelfClosing) this.stack.close(element);
    }
  }

  closeTag(name: string): void {
    let element: OpenElement | null = this.stack.current;
    while (element && element.sourceName !== name) {
      if (element.zone === 'hidden') return;
      element = element.parent;
    }
    if (element && name !== '') this.stack.close(element);
  }

  addText(text: string): void {
    const { zone, tag, isPreformatted } = this.stack.current;
    if (zone === 'hidden') return;
    if (zone === 'title') {
      this.title += text;
      this.isBeforeTitle &&= text.trim() === '';
    }
    if (TABLE_STRUCTURE_TAGS.has(tag)) {
      if (text.trim() === '') return;
      this.stack.prepareForInline();
    }
    if (isPreformatted) this.lines.addPreformattedText(text);
    else this.lines.addText(text);
  }

  addPlainParagraph(text: string): boolean {
    if (removeDefaultAlignment(this.paragraphFormat, this.stack.current) !== '') return false;
    if (this.stack.current.zone === 'template' && this.getRole('p', NO_ATTRIBUTES)) return false;
    return this.stack.addPlainParagraph(text);
  }

  endDocument(): void {
    this.stack.closeDescendants(this.stack.root);
    this.lines.endBlock();
  }

  private getRole(name: string, attributes: Attributes): Role | null {
    return this.context.getRole({
      name,
      attributes,
      parentAttributes: this.stack.current.sourceAttributes,
      isBeforeText: this.writer.textLength === 0,
      isBeforeTitle: this.isBeforeTitle,
    });
  }

  private createBlock(tag: string): OpenElement {
    const outputTag = this.stack.prepareForBlock(tag);
    return createElement(this.stack.current, outputTag, true);
  }

  private createInline(tag: string, href?: string): OpenElement {
    this.stack.prepareForInline();
    const parent = this.stack.current;
    const element = createElement(parent, tag, false);
    if (tag === 'a') {
      const isLink =
        href &&
        href.length <= MAX_ATTRIBUTE_LENGTH &&
        !this.stack.findOpen((open) => open.tag === 'a');
      const rewrittenHref = isLink ? this.context.rewriteLink(href) : null;
      if (rewrittenHref === null) element.tag = 'span';
      else element.attributeMarkup = formatLinkAttributes(rewrittenHref);
    } else if ((tag === 'rt' || tag === 'rp') && parent.tag !== 'ruby') {
      element.tag = 'span';
    }
    return element;
  }

  private createRoleElement(role: Role, tag: string, isBlock: boolean): OpenElement {
    if (role === 'notes-label') return this.startNotes();
    if (role === 'notes') {
      if (this.stack.current.zone !== 'notes') {
        const label = this.startNotes();
        this.stack.push(label);
        this.lines.addText(DEFAULT_NOTES_LABEL);
        this.stack.close(label);
      }
      return isBlock ? this.createBlock(tag) : this.createInline(tag);
    }
    this.endNotes();
    const blockTag = isBlock ? tag : 'div';
    const element = this.createBlock(role === 'title' ? 'h1' : blockTag);
    element.zone = role;
    if (role !== 'story') element.attributeMarkup = ' data-heading';
    return element;
  }

  /** Opens the element that contains author's notes, and returns the element for their label. */
  private startNotes(): OpenElement {
    this.endNotes();
    const notes = this.createBlock('details');
    notes.zone = 'notes';
    notes.attributeMarkup = ' data-notes open';
    this.stack.push(notes);
    return this.createBlock('summary');
  }

  private endNotes(): void {
    const container = this.stack.findOpen((element) => element.zone !== 'notes');
    if (container) this.stack.closeDescendants(container);
  }

  private openElement(element: OpenElement, name: string, attributes: Attributes): void {
    const anchor = attributes.id ?? (name === 'a' ? attributes.name : undefined);
    if (anchor && anchor.length <= MAX_ATTRIBUTE_LENGTH) element.anchor = anchor;
    element.sourceName = name;
    // Role classifiers tell parents apart by the identity of this object.
    element.sourceAttributes = { ...attributes };
    // The Reader styles the title itself.
    const tokens = element.zone === 'title' ? '' : this.context.getFormat(name, attributes);
    applyAttributes(element, attributes, tokens);
    if (element.tag === 'span' && element.attributeMarkup === '' && !element.anchor) {
      element.tag = '';
    }
    this.stack.push(element);
  }

  private openHiddenElement(name: string): void {
    const element = createElement(this.stack.current, '', false);
    element.sourceName = name;
    element.zone = 'hidden';
    this.stack.push(element);
  }

  private addVoidElement(kind: 'image' | 'separator', attributes: Attributes): void {
    const wrapper = kind === 'image' ? this.createInline('span') : this.createBlock('div');
    // The wrapper is written only to hold an anchor.
    if (!attributes.id) wrapper.tag = '';
    this.openElement(wrapper, '', { id: attributes.id });
    this.lines.addEmptyElement(
      kind === 'image' ? formatImage(attributes, this.context.findImage) : '<hr>',
    );
    this.stack.close(wrapper);
  }
}

import { escapeText, type Boundary, type MarkupWriter } from './markup-writer';
import { collapseWhitespaceRuns } from './whitespace';

const MAX_PENDING_WHITESPACE_LENGTH = 200;
const MAX_CONSECUTIVE_BREAK_COUNT = 50;

/**
 * Applies the whitespace rules of the text definition. Whitespace and line breaks stay pending
 * until content follows them, so that no line is blank or ends with whitespace.
 */
export class LineWriter {
  /** Whether content belongs to the section's text. It may change only between lines. */
  isSectionText = true;

  private lineContent: 'none' | 'image' | 'text' = 'none';
  private pendingWhitespace = '';
  private pendingBreakCount = 0;
  private hasBlankLine = false;

  constructor(private readonly writer: MarkupWriter) {}

  addText(sourceText: string): void {
    let text = collapseWhitespaceRuns(this.pendingWhitespace + sourceText);
    if (this.lineContent !== 'text' && text.startsWith(' ')) text = text.slice(1);
    this.writeUntilTrailingWhitespace(text);
  }

  addPreformattedText(sourceText: string): void {
    sourceText.split('\n').forEach((line, lineIndex) => {
      if (lineIndex > 0) this.addLineBreak(true);
      this.writeUntilTrailingWhitespace(this.pendingWhitespace + line.replace(/[\0\r]/g, ''));
    });
  }

  /** Adds an element that is displayed and has no text, such as an image. */
  addEmptyElement(markup: string): void {
    // A line of images can wrap between any two of them.
    this.startContent(this.lineContent === 'image' ? 'line' : 'word');
    this.writer.writeMarkup(markup);
    if (this.lineContent === 'none') this.lineContent = 'image';
  }

  addLineBreak(isPreformatted: boolean): void {
    const isLineFeedVisible = isPreformatted && this.lineContent === 'text';
    if (!isLineFeedVisible) this.pendingBreakCount += 1;
    if (this.lineContent === 'none') this.hasBlankLine = true;
    this.endLine();
  }

  /** Ends the line at a block boundary. Returns whether a blank line preceded the boundary. */
  endBlock(): boolean {
    const hadBlankLine =
      this.hasBlankLine || (this.lineContent === 'none' && this.pendingWhitespace !== '');
    this.endLine();
    this.pendingBreakCount = 0;
    this.hasBlankLine = false;
    return hadBlankLine;
  }

  private endLine(): void {
    if (this.lineContent === 'text') {
      if (this.isSectionText) this.writer.writeLineFeed();
      else this.writer.writeMarkup('\n');
    }
    this.lineContent = 'none';
    this.pendingWhitespace = '';
  }

  private writeUntilTrailingWhitespace(text: string): void {
    let content = text.trimEnd();
    const hadPendingSpace = this.pendingWhitespace === ' ' && this.lineContent === 'text';
    this.pendingWhitespace =
      content.length === text.length
        ? ''
        : text.slice(content.length, content.length + MAX_PENDING_WHITESPACE_LENGTH);
    if (content === '') return;

    // The space precedes any pending start tag, so that a link or an underline does not cover it.
    if (hadPendingSpace) {
      this.writeContent(' ');
      content = content.slice(1);
    }
    this.startContent(text[0] === ' ' ? 'word' : 'grapheme');
    this.writeContent(content);
    this.lineContent = 'text';
  }

  private writeContent(content: string): void {
    if (this.isSectionText) this.writer.writeText(content);
    else this.writer.writeMarkup(escapeText(content));
  }

  private startContent(boundaryInLine: Boundary): void {
    // A new segment starts on a new line, which replaces one line break.
    const boundary = this.lineContent === 'none' ? 'line' : boundaryInLine;
    if (this.writer.splitIfFull(boundary)) this.pendingBreakCount -= 1;
    this.writer.writeStartTags();
    if (this.pendingBreakCount > 0) {
      const breakCount = Math.min(this.pendingBreakCount, MAX_CONSECUTIVE_BREAK_COUNT);
      this.writer.writeMarkup('<br>'.repeat(breakCount));
    }
    this.pendingBreakCount = 0;
    this.hasBlankLine = false;
  }
}

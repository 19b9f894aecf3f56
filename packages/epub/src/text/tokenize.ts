import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Tokenizer, type TokenizerCallbacks } from 'htmlparser2';

import { CHUNK_LENGTH, findChunkEnd, matchPlainParagraph, splitIntoChunks } from './chunks';

export type Attributes = Readonly<Record<string, string | undefined>>;

export interface TokenHandler {
  openTag(name: string, attributes: Attributes, isSelfClosing: boolean): void;
  closeTag(name: string): void;
  /** `text` is decoded and has at most `CHUNK_LENGTH` code units. */
  addText(text: string): void;
  /** A faster equivalent of the tokens of `<p>text</p>`. Returns `false` to receive those instead. */
  addPlainParagraph(text: string): boolean;
}

export const NO_ATTRIBUTES: Attributes = {};

/** The progress of a tokenizer through its source. */
interface Cursor {
  /** The length of the source that bypassed the tokenizer, whose indexes do not count it. */
  skippedLength: number;
  /** The offset after the most recent end tag. There, the tokenizer is between tokens. */
  endTagOffset: number;
}

function createCallbacks(
  source: string,
  cursor: Cursor,
  handler: TokenHandler,
): TokenizerCallbacks {
  let tagName = '';
  let attributes: Record<string, string> | null = null;
  let attributeName = '';
  let attributeValue = '';
  const getSlice = (start: number, end: number) =>
    source.slice(start + cursor.skippedLength, end + cursor.skippedLength);
  const ignoreToken = () => undefined;

  return {
    onopentagname(start, end) {
      tagName = getSlice(start, end).toLowerCase();
      attributes = null;
    },
    onattribname(start, end) {
      attributeName = getSlice(start, end).toLowerCase();
      attributeValue = '';
    },
    onattribdata(start, end) {
      attributeValue += getSlice(start, end);
    },
    onattribend() {
      attributes ??= {};
      attributes[attributeName] = attributeValue.includes('&')
        ? decodeHTMLAttribute(attributeValue)
        : attributeValue;
    },
    onopentagend() {
      handler.openTag(tagName, attributes ?? {}, false);
    },
    onselfclosingtag() {
      handler.openTag(tagName, attributes ?? {}, true);
    },
    onclosetag(start, end) {
      const nameEndOffset = end + cursor.skippedLength;
      if (source[nameEndOffset] === '>') cursor.endTagOffset = nameEndOffset + 1;
      handler.closeTag(getSlice(start, end).toLowerCase());
    },
    ontext(start, end) {
      const text = getSlice(start, end);
      handler.addText(text.includes('&') ? decodeHTML(text) : text);
    },
    oncdata(start, end, delimiterLength) {
      for (const text of splitIntoChunks(getSlice(start, end - delimiterLength))) {
        handler.addText(text);
      }
    },
    onattribentity: ignoreToken,
    oncomment: ignoreToken,
    ondeclaration: ignoreToken,
    onend: ignoreToken,
    onprocessinginstruction: ignoreToken,
    ontextentity: ignoreToken,
  };
}

/**
 * Returns a function that tokenizes the next chunk of `source` and returns `false` at its end.
 * Entities are decoded per text token, which lets the tokenizer skip text with a native search.
 */
export function createChunkTokenizer(source: string, handler: TokenHandler): () => boolean {
  const cursor: Cursor = { skippedLength: 0, endTagOffset: -1 };
  const tokenizer = new Tokenizer(
    { decodeEntities: false, recognizeSelfClosing: true, recognizeCDATA: true },
    createCallbacks(source, cursor, handler),
  );
  let offset = 0;

  function skipPlainParagraphs(): void {
    for (const maxOffset = offset + CHUNK_LENGTH; offset < maxOffset;) {
      const paragraph = matchPlainParagraph(source, offset);
      if (!paragraph || !handler.addPlainParagraph(paragraph.text)) return;
      cursor.skippedLength += paragraph.endOffset - offset;
      offset = paragraph.endOffset;
    }
  }

  return () => {
    if (offset === cursor.endTagOffset) skipPlainParagraphs();
    const endOffset = findChunkEnd(source, offset);
    tokenizer.write(source.slice(offset, endOffset));
    offset = endOffset;
    if (offset === source.length) tokenizer.end();
    return offset < source.length;
  };
}

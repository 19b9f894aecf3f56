import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Tokenizer, type TokenizerCallbacks } from 'htmlparser2';

import { CHUNK_LENGTH, findChunkEnd, matchPlainParagraph, splitIntoChunks } from './chunks';

export type Attributes = Readonly<Record<string, string | undefined>>;

interface Tag {
  kind: 'start' | 'self-closing' | 'end';
  name: string;
  attributes: Attributes;
}

/** Parsed tags by their source. A book repeats a few tags, and each is parsed only once. */
export type TagCache = Map<string, Tag>;

export interface TokenHandler {
  /** Equal tags can share one `attributes` object. */
  openTag(name: string, attributes: Attributes, isSelfClosing: boolean): void;
  closeTag(name: string): void;
  /** `text` is decoded and has at most `CHUNK_LENGTH` code units. */
  addText(text: string): void;
  /** A faster equivalent of the tokens of `<p>text</p>`. Returns `false` to receive those instead. */
  addPlainParagraph(text: string): boolean;
}

export const NO_ATTRIBUTES: Attributes = {};

const MAX_CACHED_TAG_COUNT = 2_000;

/** After these start tags, htmlparser2 reads the markup up to the matching end tag as text. */
const RAW_TEXT_NAMES = new Set(
  'iframe noembed noframes plaintext script style textarea title xmp'.split(' '),
);

/** Decoding entities per token lets htmlparser2 skip text with a native search. */
function decodeText(text: string): string {
  return text.includes('&') ? decodeHTML(text) : text;
}

/** `getSlice` returns the source between two of htmlparser2's indexes. */
function createCallbacks(
  getSlice: (start: number, end: number) => string,
  onTag: (tag: Tag, start: number, end: number) => void,
  handler: TokenHandler,
): TokenizerCallbacks {
  let tagStart = 0;
  let name = '';
  let attributes: Record<string, string> | null = null;
  let attributeName = '';
  let attributeValue = '';
  const ignoreToken = () => undefined;

  return {
    onopentagname(start, end) {
      tagStart = start - '<'.length;
      name = getSlice(start, end).toLowerCase();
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
    onopentagend(end) {
      onTag({ kind: 'start', name, attributes: attributes ?? NO_ATTRIBUTES }, tagStart, end + 1);
    },
    onselfclosingtag(end) {
      const kind = 'self-closing';
      onTag({ kind, name, attributes: attributes ?? NO_ATTRIBUTES }, tagStart, end + 1);
    },
    onclosetag(start, end) {
      name = getSlice(start, end).toLowerCase();
      onTag({ kind: 'end', name, attributes: NO_ATTRIBUTES }, start - '</'.length, end + 1);
    },
    ontext(start, end) {
      handler.addText(decodeText(getSlice(start, end)));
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
 * htmlparser2 visits a tag character by character, which is slow without a JIT compiler, so cached
 * tags, the text between tags and plain paragraphs bypass it.
 */
export function createChunkTokenizer(
  source: string,
  handler: TokenHandler,
  tagCache: TagCache = new Map(),
): () => boolean {
  let offset = 0;
  /** The length of the source that bypassed htmlparser2, whose indexes do not count it. */
  let skippedLength = 0;
  /** The offset after the most recent end tag. */
  let endTagOffset = -1;
  /** `false` while htmlparser2 may be inside a tag, a comment or raw text. */
  let canBypass = true;

  const getSlice = (start: number, end: number) =>
    source.slice(start + skippedLength, end + skippedLength);

  function emitTag({ kind, name, attributes }: Tag, endOffset: number): void {
    if (kind !== 'end') return handler.openTag(name, attributes, kind === 'self-closing');
    endTagOffset = endOffset;
    handler.closeTag(name);
  }

  function receiveTag(tag: Tag, start: number, end: number): void {
    const tagSource = getSlice(start, end);
    // htmlparser2 reports an end tag after its name, and other characters can precede the `>`.
    const isComplete = tagSource.endsWith('>');
    canBypass = isComplete && !(tag.kind === 'start' && RAW_TEXT_NAMES.has(tag.name));
    if (tagCache.size === MAX_CACHED_TAG_COUNT) tagCache.clear();
    if (canBypass && tagSource.length <= CHUNK_LENGTH) tagCache.set(tagSource, tag);
    emitTag(tag, isComplete ? end + skippedLength : -1);
  }

  const tokenizer = new Tokenizer(
    { decodeEntities: false, recognizeSelfClosing: true, recognizeCDATA: true },
    createCallbacks(getSlice, receiveTag, handler),
  );

  /** `chunk` starts at `offset`. Each iteration reads the text before a tag, and then the tag. */
  function tokenizeChunk(chunk: string): void {
    for (let index = 0; index < chunk.length;) {
      const tagIndex = canBypass ? chunk.indexOf('<', index) : index;
      if (tagIndex !== index) {
        const text = chunk.slice(index, tagIndex === -1 ? undefined : tagIndex);
        skippedLength += text.length;
        handler.addText(decodeText(text));
        if (tagIndex === -1) return;
      }
      index = chunk.indexOf('>', tagIndex) + 1 || chunk.length;
      const tagSource = chunk.slice(tagIndex, index);
      const cachedTag = canBypass && tagCache.get(tagSource);
      if (cachedTag) {
        skippedLength += tagSource.length;
        emitTag(cachedTag, offset + index);
      } else {
        canBypass = false;
        tokenizer.write(tagSource);
      }
    }
  }

  function skipPlainParagraphs(): void {
    for (const maxOffset = offset + CHUNK_LENGTH; offset < maxOffset;) {
      const paragraph = matchPlainParagraph(source, offset);
      if (!paragraph || !handler.addPlainParagraph(paragraph.text)) return;
      skippedLength += paragraph.endOffset - offset;
      offset = paragraph.endOffset;
    }
  }

  return () => {
    if (offset === endTagOffset) skipPlainParagraphs();
    const endOffset = findChunkEnd(source, offset);
    tokenizeChunk(source.slice(offset, endOffset));
    offset = endOffset;
    if (offset === source.length) tokenizer.end();
    return offset < source.length;
  };
}

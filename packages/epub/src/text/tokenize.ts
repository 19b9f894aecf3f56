import { Tokenizer } from 'htmlparser2';

import { CHUNK_LENGTH, findChunkEnd, matchPlainParagraph } from './chunks';
import { createCallbacks, decodeText, type Attributes, type Tag } from './tokens';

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

const MAX_CACHED_TAG_COUNT = 2_000;
const TAG_START_PATTERN = /^<\/?[a-z]/i;

/** After these start tags, htmlparser2 reads the markup up to the matching end tag as text. */
const RAW_TEXT_NAMES = new Set(
  'iframe noembed noframes plaintext script style textarea title xmp'.split(' '),
);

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
  /** The offset after the most recent tag that htmlparser2 parsed. */
  let parsedTagOffset = -1;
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
    parsedTagOffset = end + skippedLength;
    emitTag(tag, isComplete ? parsedTagOffset : -1);
  }

  const tokenizer = new Tokenizer(
    { decodeEntities: false, recognizeSelfClosing: true, recognizeCDATA: true },
    createCallbacks(getSlice, receiveTag, (text) => handler.addText(text)),
  );

  /** `chunk` starts at `offset`. Each iteration reads the text before a tag, and then the tag. */
  function tokenizeChunk(chunk: string): void {
    let index = 0;
    while (canBypass) {
      const tagIndex = chunk.indexOf('<', index);
      const text = chunk.slice(index, tagIndex === -1 ? undefined : tagIndex);
      if (text !== '') handler.addText(decodeText(text));
      skippedLength += text.length;
      if (tagIndex === -1) return;

      index = tagIndex;
      const tagSource = chunk.slice(index, chunk.indexOf('>', index) + 1);
      const cachedTag = tagCache.get(tagSource);
      if (cachedTag) {
        skippedLength += tagSource.length;
        emitTag(cachedTag, offset + index + tagSource.length);
      } else {
        canBypass = false;
        if (!TAG_START_PATTERN.test(tagSource)) break;
        tokenizer.write(tagSource);
      }
      index += tagSource.length;
    }
    // The rest is written whole, because the end of a write would split a text token.
    tokenizer.write(chunk.slice(index));
    canBypass &&= !chunk.includes('<', parsedTagOffset - offset);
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

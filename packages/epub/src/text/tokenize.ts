import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Tokenizer, type TokenizerCallbacks } from 'htmlparser2';

export type Attributes = Readonly<Record<string, string | undefined>>;

export interface TokenHandler {
  openTag(name: string, attributes: Attributes, isSelfClosing: boolean): void;
  closeTag(name: string): void;
  /** `text` is decoded and has at most `CHUNK_LENGTH` code units. */
  addText(text: string): void;
}

export const NO_ATTRIBUTES: Attributes = {};

const CHUNK_LENGTH = 3_000;
const MAX_GRAPHEME_LENGTH = 32;
/** Matches two code units that belong to one grapheme: a joiner, a mark or a surrogate pair. */
const INSEPARABLE_PAIR_PATTERN = /\u200d|.[\u0300-\u036f\u0e31-\u0e4e\udc00-\udfff\ufe0f]/;

/** Returns an end offset that splits no entity or grapheme and, where possible, no word. */
function findChunkEnd(source: string, startOffset: number): number {
  const maxEndOffset = startOffset + CHUNK_LENGTH;
  if (maxEndOffset >= source.length) return source.length;

  const chunk = source.slice(startOffset, maxEndOffset);
  for (const delimiter of ' <&') {
    const index = chunk.lastIndexOf(delimiter);
    if (index > 0) return startOffset + index;
  }
  let endOffset = maxEndOffset;
  while (
    endOffset > maxEndOffset - MAX_GRAPHEME_LENGTH &&
    INSEPARABLE_PAIR_PATTERN.test(source.slice(endOffset - 1, endOffset + 1))
  ) {
    endOffset -= 1;
  }
  return endOffset;
}

function* splitIntoChunks(source: string): Generator<string, void> {
  for (let startOffset = 0; startOffset < source.length;) {
    const endOffset = findChunkEnd(source, startOffset);
    yield source.slice(startOffset, endOffset);
    startOffset = endOffset;
  }
}

function createCallbacks(source: string, handler: TokenHandler): TokenizerCallbacks {
  let tagName = '';
  let attributes: Record<string, string> | null = null;
  let attributeName = '';
  let attributeValue = '';
  const ignoreToken = () => undefined;

  return {
    onopentagname(start, end) {
      tagName = source.slice(start, end).toLowerCase();
      attributes = null;
    },
    onattribname(start, end) {
      attributeName = source.slice(start, end).toLowerCase();
      attributeValue = '';
    },
    onattribdata(start, end) {
      attributeValue += source.slice(start, end);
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
      handler.closeTag(source.slice(start, end).toLowerCase());
    },
    ontext(start, end) {
      const text = source.slice(start, end);
      handler.addText(text.includes('&') ? decodeHTML(text) : text);
    },
    oncdata(start, end, delimiterLength) {
      for (const text of splitIntoChunks(source.slice(start, end - delimiterLength))) {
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
  const tokenizer = new Tokenizer(
    { decodeEntities: false, recognizeSelfClosing: true, recognizeCDATA: true },
    createCallbacks(source, handler),
  );
  const chunks = splitIntoChunks(source);

  return () => {
    const chunk = chunks.next();
    if (chunk.done) tokenizer.end();
    else tokenizer.write(chunk.value);
    return !chunk.done;
  };
}

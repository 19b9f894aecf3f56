import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import type { TokenizerCallbacks } from 'htmlparser2';

import { splitIntoChunks } from './chunks';

export type Attributes = Readonly<Record<string, string | undefined>>;

export interface Tag {
  kind: 'start' | 'self-closing' | 'end';
  name: string;
  attributes: Attributes;
}

export const NO_ATTRIBUTES: Attributes = {};

/** Decoding entities per token lets htmlparser2 skip text with a native search. */
export function decodeText(text: string): string {
  return text.includes('&') ? decodeHTML(text) : text;
}

/** Assembles htmlparser2's events into tags and text. `getSlice` and `onTag` take its indexes. */
export function createCallbacks(
  getSlice: (start: number, end: number) => string,
  onTag: (tag: Tag, start: number, end: number) => void,
  onText: (text: string) => void,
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
      onText(decodeText(getSlice(start, end)));
    },
    oncdata(start, end, delimiterLength) {
      for (const text of splitIntoChunks(getSlice(start, end - delimiterLength))) {
        onText(text);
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

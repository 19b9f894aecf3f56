import type { TextMatch } from './find-matches';
import { getCharacterBoundary } from './folded-text';

const PREFIX_LENGTH = 44;
const SUFFIX_LENGTH = 64;

/** A match with its surrounding text in the same paragraph. An ellipsis marks a cut. */
export interface Snippet {
  prefix: string;
  match: string;
  suffix: string;
}

function extractPrefix(text: string, endOffset: number): string {
  const startOffset = getCharacterBoundary(text, Math.max(endOffset - PREFIX_LENGTH, 0));
  const prefix = text.slice(startOffset, endOffset);
  if (startOffset === 0 || prefix.includes('\n')) return prefix.slice(prefix.lastIndexOf('\n') + 1);
  return `…${prefix.replace(/^\S{0,20}\s/, '')}`;
}

function extractSuffix(text: string, startOffset: number): string {
  const endOffset = getCharacterBoundary(text, startOffset + SUFFIX_LENGTH);
  const suffix = text.slice(startOffset, endOffset);
  if (suffix.includes('\n')) return suffix.slice(0, suffix.indexOf('\n'));
  return endOffset >= text.length ? suffix : `${suffix.replace(/[.,]?\s\S{0,20}$/, '')}…`;
}

export function extractSnippet(text: string, { startOffset, endOffset }: TextMatch): Snippet {
  return {
    prefix: extractPrefix(text, startOffset),
    match: text.slice(startOffset, endOffset).replaceAll('\n', ' '),
    suffix: extractSuffix(text, endOffset),
  };
}

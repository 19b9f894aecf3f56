import { diffArrays } from 'diff';

export interface DiffPart {
  kind: 'same' | 'added' | 'removed';
  text: string;
}

/** A word, a run of spaces, or one other character. Chinese, Japanese and Thai have no spaces. */
const TOKEN = /[^\s!-/:-@[-`{-\u00bf\u0e00-\u0e7f\u2000-\u9fff\uff00-\u{10ffff}]+|\s+|./gu;
/** The diff takes quadratic time in the number of edits. This many fit into one time slice. */
export const MAX_EDIT_COUNT = 80;

export function splitWords(text: string): string[] {
  return text.match(TOKEN) ?? [];
}

export function createReplacement(removedText: string, addedText: string): DiffPart[] {
  const parts: DiffPart[] = [
    { kind: 'removed', text: removedText },
    { kind: 'added', text: addedText },
  ];
  return parts.filter((part) => part.text !== '');
}

/** Returns `null` if the texts differ by more than `MAX_EDIT_COUNT` tokens. */
export function diffWords(fromText: string, toText: string): DiffPart[] | null {
  const changes = diffArrays(splitWords(fromText), splitWords(toText), {
    maxEditLength: MAX_EDIT_COUNT,
  });
  if (!changes) return null;

  const parts: DiffPart[] = [];
  let removedText = '';
  let addedText = '';
  for (const [index, { added, removed, value }] of changes.entries()) {
    const text = value.join('');
    // A space between two changed words joins them into one readable replacement.
    const isJoiningSpace = text === ' ' && index > 0 && index < changes.length - 1;
    if (added || removed || isJoiningSpace) {
      if (!added) removedText += text;
      if (!removed) addedText += text;
    } else {
      parts.push(...createReplacement(removedText, addedText), { kind: 'same', text });
      removedText = '';
      addedText = '';
    }
  }
  return [...parts, ...createReplacement(removedText, addedText)];
}

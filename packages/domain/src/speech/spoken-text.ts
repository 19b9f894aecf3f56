import { replaceNames, type NameReplacement } from '../name-replacement';

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;
const NON_WORD_PATTERN = /[^\p{L}\p{N}]+/gu;
/** The letters of a divider such as "oOoOo", "-x-x-" or "88888". */
const DIVIDER_LETTERS_PATTERN = /^(?:[oOxX0]*|([\dA-Za-zー])\1{3,})$/;
const SPEECH_PUNCTUATION_PATTERN = /["“”‘「!?]/;
/** Emphasis markers, box drawing, shapes and dingbats, and runs of symbols that mean something alone. */
const ORNAMENT_PATTERN = /[*_~^|•\u2500-\u27bf]+|[-=+#<>/\\]{3,}/g;

export function hasWords(text: string): boolean {
  return WORD_CHARACTER_PATTERN.test(text);
}

/** Whether `paragraph` is only a row of symbols or letters that separates two scenes. */
export function isSceneBreak(paragraph: string): boolean {
  return (
    !SPEECH_PUNCTUATION_PATTERN.test(paragraph) &&
    DIVIDER_LETTERS_PATTERN.test(paragraph.replace(NON_WORD_PATTERN, ''))
  );
}

/** Replaces names, and removes the symbols that a voice would otherwise read out by name. */
export function toSpokenText(text: string, replacements: readonly NameReplacement[]): string {
  return replaceNames(text, replacements)
    .replace(ORNAMENT_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

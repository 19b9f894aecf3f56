import type { TextDirection } from '@tuckleaf/domain';

/** The length of the text that `detectDirection` needs. */
export const DIRECTION_SAMPLE_LENGTH = 2_000;

const ROOT_DIRECTION_PATTERN = /<(?:html|body)\b[^<>]*\sdir\s*=\s*["'](ltr|rtl)/gi;
const RIGHT_TO_LEFT_LETTER_PATTERN =
  /[\u05d0-\u05f4\u0620-\u064a\u066e-\u08c9\ufb1f-\ufdfb\ufe70-\ufefc]/g;
const RIGHT_TO_LEFT_LANGUAGE_PATTERN = /^(?:ar|ckb|dv|fa|he|ps|sd|ug|ur|yi)(?:-|$)/;

/** Returns the direction that the last `html` or `body` start tag in `source` sets. */
export function getDeclaredDirection(source: string): TextDirection | null {
  const direction = [...source.matchAll(ROOT_DIRECTION_PATTERN)].at(-1)?.[1];
  if (direction === undefined) return null;
  return direction.toLowerCase() === 'rtl' ? 'rtl' : 'ltr';
}

/** The letters of `sample` decide, because files often state the wrong language. */
export function detectDirection(sample: string, languageTag: string): TextDirection {
  const isRightToLeftLanguage = RIGHT_TO_LEFT_LANGUAGE_PATTERN.test(languageTag);
  const rightToLeftCount = sample.match(RIGHT_TO_LEFT_LETTER_PATTERN)?.length ?? 0;
  if (rightToLeftCount === 0 && !isRightToLeftLanguage) return 'ltr';
  const letterCount = sample.match(/\p{L}/gu)?.length ?? 0;
  return rightToLeftCount * 2 >= letterCount ? 'rtl' : 'ltr';
}

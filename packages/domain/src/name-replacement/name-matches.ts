/** Displays and speaks `placeholder`, such as "Y/N", as `name`. */
export interface NameReplacement {
  placeholder: string;
  name: string;
}

/** One occurrence of a placeholder, as UTF-16 offsets into the original text. */
interface NameMatch {
  startOffset: number;
  endOffset: number;
  name: string;
}

/** Letters without case are excluded: Chinese and Japanese put no space around a placeholder. */
function isWordCharacter(character: string): boolean {
  return /\d/.test(character) || character.toLowerCase() !== character.toUpperCase();
}

function isInsideWord(text: string, offset: number): boolean {
  return isWordCharacter(text.charAt(offset - 1)) && isWordCharacter(text.charAt(offset));
}

function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Finds whole-word placeholders in any letter case. At one offset, the longest placeholder wins. */
export function findNameMatches(
  text: string,
  replacements: readonly NameReplacement[],
): NameMatch[] {
  const candidates: NameMatch[] = [];
  for (const { placeholder, name } of replacements) {
    if (placeholder === '' || name === '') continue;
    for (const match of text.matchAll(new RegExp(escapePattern(placeholder), 'gi'))) {
      const startOffset = match.index;
      const endOffset = startOffset + match[0].length;
      if (isInsideWord(text, startOffset) || isInsideWord(text, endOffset)) continue;
      candidates.push({ startOffset, endOffset, name });
    }
  }
  candidates.sort((a, b) => a.startOffset - b.startOffset || b.endOffset - a.endOffset);

  const matches: NameMatch[] = [];
  let matchedUntil = 0;
  for (const candidate of candidates) {
    if (candidate.startOffset < matchedUntil) continue;
    matches.push(candidate);
    matchedUntil = candidate.endOffset;
  }
  return matches;
}

export function replaceNames(text: string, replacements: readonly NameReplacement[]): string {
  let replacedText = '';
  let offset = 0;
  for (const match of findNameMatches(text, replacements)) {
    replacedText += text.slice(offset, match.startOffset) + match.name;
    offset = match.endOffset;
  }
  return replacedText + text.slice(offset);
}

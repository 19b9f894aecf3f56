const CONTROL_WHITESPACE_PATTERN = /[\0\t\n\f\r]/g;
const SPACE_RUN_PATTERN = / {2,}/g;

/** Replaces each run of ASCII whitespace with one space. A single space matches no pattern. */
export function collapseWhitespaceRuns(text: string): string {
  const spacedText = text.replace(CONTROL_WHITESPACE_PATTERN, ' ');
  return spacedText.includes('  ') ? spacedText.replace(SPACE_RUN_PATTERN, ' ') : spacedText;
}

export function collapseWhitespace(text: string): string {
  return collapseWhitespaceRuns(text).trim();
}

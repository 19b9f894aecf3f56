const CONTROL_WHITESPACE_PATTERN = /[\0\t\n\f\r][\0\t\n\f\r ]*/g;
const SPACE_RUN_PATTERN = / {2,}/g;

/** Without a JIT compiler, five native searches are several times faster than one pattern. */
export function hasControlWhitespace(text: string): boolean {
  return (
    text.includes('\n') ||
    text.includes('\t') ||
    text.includes('\r') ||
    text.includes('\f') ||
    text.includes('\0')
  );
}

/** Replaces each run of ASCII whitespace with one space. */
export function collapseWhitespaceRuns(text: string): string {
  const line = text.replaceAll('\n', ' ');
  const spacedText = hasControlWhitespace(line)
    ? line.replace(CONTROL_WHITESPACE_PATTERN, ' ')
    : line;
  return spacedText.includes('  ') ? spacedText.replace(SPACE_RUN_PATTERN, ' ') : spacedText;
}

export function collapseWhitespace(text: string): string {
  return collapseWhitespaceRuns(text).trim();
}

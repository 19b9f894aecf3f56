/** Replaces each run of ASCII whitespace with one space, and trims `text`. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\0\t\n\f\r ]+/g, ' ').trim();
}

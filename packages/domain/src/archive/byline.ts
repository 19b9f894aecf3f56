/** A child node of a byline element. */
interface BylinePart {
  text: string;
  isLink: boolean;
}

/**
 * Returns the authors, whose names are separated by the commas outside links. A link in brackets is
 * not an author: it names an archivist, or the signed-in creator of an anonymous work.
 */
export function parseByline(parts: readonly BylinePart[]): string[] {
  const names = parts
    .map(({ text, isLink }) => (isLink ? text : ` ${text.replace(/,/g, '\n')} `))
    .join('')
    .replace(/^\s*by\s/, '')
    .replace(/\[archived by[^\]]*\]/g, '')
    .replace(/^\s*Anonymous \[[^\]]*\]/, 'Anonymous')
    .split('\n');
  return [...new Set(names.map((name) => name.trim()))].filter(Boolean);
}

export interface Reference {
  path: string;
  /** Decoded, without `#`; `''` if there is none. */
  fragment: string;
}

/** Uses forward slashes, and resolves `.`, `..` and empty components. */
export function normalizePath(path: string): string {
  const components: string[] = [];
  for (const component of path.split(/[/\\]/)) {
    if (component === '..') components.pop();
    else if (component !== '' && component !== '.') components.push(component);
  }
  return components.join('/');
}

/** Returns the directory of `path`, with a trailing slash unless it is the root. */
export function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Decodes percent-encoding. A sequence that is not valid UTF-8 is left as it is. */
export function decodePercents(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (sequence) => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      return sequence;
    }
  });
}

/** Returns a key that is equal for spellings of a name that file systems and zip tools produce. */
export function foldPath(path: string): string {
  return decodePercents(path).normalize('NFC').toLowerCase();
}

export function splitFragment(href: string): Reference {
  const index = href.indexOf('#');
  return index === -1
    ? { path: href, fragment: '' }
    : { path: href.slice(0, index), fragment: decodePercents(href.slice(index + 1)) };
}

export function hasScheme(href: string): boolean {
  return /^(?:[^/#?]*:|\/\/)/.test(href);
}

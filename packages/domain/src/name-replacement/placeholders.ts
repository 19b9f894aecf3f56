const PLACEHOLDER = String.raw`[a-z](?:/[a-z]){1,2}`;
const BRACKETED = String.raw`[(\[](?:${PLACEHOLDER}|(?:your |first |last )?name|reader)[)\]]`;
/** Matches "Y/N" and "Y/L/N", and in brackets also "[Name]" and "(Reader)". */
const PLACEHOLDER_PATTERN = new RegExp(String.raw`${BRACKETED}|\b${PLACEHOLDER}\b`, 'gi');
/** Ordinary abbreviations of the same shape. */
const ABBREVIATIONS = new Set(['a/b/o', 'a/c', 'a/n', 'b/c', 'f/f', 'f/m', 'm/m', 'n/a', 'w/o']);

/** Returns the usual placeholders of reader-insert works in `text`, the most frequent first. */
export function findPlaceholders(text: string): string[] {
  const entriesByKey = new Map<string, { placeholder: string; count: number }>();
  for (const [placeholder] of text.matchAll(PLACEHOLDER_PATTERN)) {
    const key = placeholder.toLowerCase();
    if (ABBREVIATIONS.has(key.replace(/[()[\]]/g, ''))) continue;
    const entry = entriesByKey.get(key) ?? { placeholder, count: 0 };
    entry.count += 1;
    entriesByKey.set(key, entry);
  }
  return [...entriesByKey.values()]
    .sort((first, second) => second.count - first.count)
    .map((entry) => entry.placeholder);
}

import { useEffect, useState } from 'react';

/** Short enough to feel immediate, and long enough that fast typing queues no outdated queries. */
const SEARCH_DELAY_MS = 80;

/** Follows `text` once it has stopped changing for `delayMs`, or at once when it is emptied. */
export function useDebouncedText(text: string, delayMs = SEARCH_DELAY_MS): string {
  const [debouncedText, setDebouncedText] = useState(text);
  if (text === '' && debouncedText !== '') setDebouncedText('');

  useEffect(() => {
    if (text === '') return;
    const timeoutId = setTimeout(() => setDebouncedText(text), delayMs);
    return () => clearTimeout(timeoutId);
  }, [text, delayMs]);
  return debouncedText;
}

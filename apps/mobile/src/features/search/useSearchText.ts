import { MAX_SEARCH_LENGTH } from '@tuckleaf/domain/text-search';
import { useDebouncedText } from '@tuckleaf/state/library/useDebouncedText';
import { useState } from 'react';

/** Longer than the Library's delay, because a search of the text reads files. */
const SEARCH_DELAY_MS = 220;

/** Returns the props of a `SearchField`, and its text once typing has paused. */
export function useSearchText(initialText = '') {
  const [typedText, onChangeText] = useState(initialText);
  const value = typedText.slice(0, MAX_SEARCH_LENGTH);
  return {
    fieldProps: { value, onChangeText },
    searchText: useDebouncedText(value.trim(), SEARCH_DELAY_MS),
  };
}

import { useDebouncedText } from '@tuckleaf/state/library/useDebouncedText';
import { useEffect } from 'react';

import { SearchField } from '../../components/SearchField';
import { useSearchStore } from './search-store';

/** Only this field renders on each keystroke. The Library follows once typing pauses. */
export function LibrarySearchField() {
  const typedText = useSearchStore((state) => state.typedText);
  const searchText = useDebouncedText(typedText.trim());
  useEffect(() => useSearchStore.setState({ searchText }), [searchText]);

  return (
    <SearchField
      label="Search library"
      placeholder="Title, author, tag or ship"
      value={typedText}
      onChangeText={(text) => useSearchStore.setState({ typedText: text })}
    />
  );
}

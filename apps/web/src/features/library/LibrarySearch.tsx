import { useRef } from 'react';

import { SearchField } from '../../components/SearchField';
import { useKeyboardShortcut } from '../../components/useKeyboardShortcut';
import type { LibraryControls } from './useLibraryState';

export function LibrarySearch({ library }: { library: LibraryControls }) {
  const inputRef = useRef<HTMLInputElement>(null);
  useKeyboardShortcut({ key: '/' }, () => inputRef.current?.focus());

  return (
    <search>
      <SearchField
        ref={inputRef}
        label="Search library"
        placeholder="Title, author, tag or ship"
        shortcutKey="/"
        value={library.typedText}
        onChange={library.setSearchText}
      />
    </search>
  );
}

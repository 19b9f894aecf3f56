import { Search } from 'lucide-react';
import type { Ref } from 'react';

import styles from './SearchField.module.css';

interface SearchFieldProps {
  ref?: Ref<HTMLInputElement>;
  label: string;
  placeholder?: string;
  /** The key that focuses the field. */
  shortcutKey?: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  shortcutKey,
  onChange,
  ...inputProps
}: SearchFieldProps) {
  return (
    <div className={styles.field}>
      <Search aria-hidden size={18} />
      <input
        type="search"
        aria-label={label}
        aria-keyshortcuts={shortcutKey}
        placeholder={placeholder}
        autoComplete="off"
        spellCheck={false}
        onChange={(event) => onChange(event.target.value)}
        {...inputProps}
      />
      {shortcutKey && <kbd aria-hidden>{shortcutKey}</kbd>}
    </div>
  );
}

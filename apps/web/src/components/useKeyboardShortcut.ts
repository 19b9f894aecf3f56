import { useEffect, useEffectEvent } from 'react';

const TEXT_ENTRY_SELECTOR = 'input:not([type=radio], [type=checkbox]), textarea, dialog';

/** Runs `action` for a matching key press, unless the user is typing or in a dialog. */
export function useKeyboardShortcut(
  shortcut: { key: string; hasModifier?: boolean },
  action: () => void,
): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const hasModifier = event.ctrlKey || event.metaKey;
    if (event.key !== shortcut.key || hasModifier !== Boolean(shortcut.hasModifier)) return;
    if (document.activeElement?.closest(TEXT_ENTRY_SELECTOR)) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);
}

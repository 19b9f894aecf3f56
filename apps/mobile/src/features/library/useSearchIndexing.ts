import { useIsFocused } from '@react-navigation/native';
import { updateSearchIndex } from '@tuckleaf/core/library';
import { useEffect } from 'react';

import { useCore } from '../../state/useCore';

const IDLE_DELAY_MS = 1_000;

/** Updates the search index once writes pause, so that a search after an import does not wait. */
export function useSearchIndexing(): void {
  const core = useCore();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    // A search updates the index again and reports the failure itself.
    const updateIndex = () => void updateSearchIndex(core).catch(() => undefined);
    let timeoutId = setTimeout(updateIndex, IDLE_DELAY_MS);
    const unsubscribe = core.database.subscribe(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateIndex, IDLE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [core, isFocused]);
}

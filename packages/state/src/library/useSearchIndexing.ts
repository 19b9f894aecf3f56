import { updateSearchIndex } from '@tuckleaf/core/library';
import { useEffect } from 'react';

import { useCore } from '../useCore';

const IDLE_DELAY_MS = 1_000;

/** Updates the search index once writes pause, so that a search after an import does not wait. */
export function useSearchIndexing(isEnabled = true): void {
  const core = useCore();

  useEffect(() => {
    if (!isEnabled) return;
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
  }, [core, isEnabled]);
}

import type { ChangeTopic } from '@tuckleaf/core';
import { updateSearchIndex } from '@tuckleaf/core/library';
import { useEffect } from 'react';

import { useCore } from '../useCore';

/** Further changes do not extend it, so the index keeps up with a long sync or import. */
const UPDATE_DELAY_MS = 500;
const INDEXED_TOPICS: readonly ChangeTopic[] = ['stories', 'annotations', 'personalTags'];

/** Updates the library's search index soon after each change, so that a search does not wait. */
export function useSearchIndexing(): void {
  const core = useCore();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let lastUpdate = Promise.resolve();

    function scheduleUpdate(): void {
      timeoutId ??= setTimeout(() => {
        timeoutId = undefined;
        // A search updates the index again and reports the failure itself.
        lastUpdate = lastUpdate.then(() => updateSearchIndex(core)).catch(() => undefined);
      }, UPDATE_DELAY_MS);
    }

    scheduleUpdate();
    const unsubscribe = core.database.subscribe((topics) => {
      if (INDEXED_TOPICS.some((topic) => topics.has(topic))) scheduleUpdate();
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [core]);
}

import { searchStory, type StoryHits, type StorySearch } from '@tuckleaf/core/text-search';
import { useCore } from '@tuckleaf/state/useCore';
import { useEffect, useMemo, useState } from 'react';

interface SearchProgress extends StoryHits {
  status: 'idle' | 'searching' | 'finished' | 'failed';
}

export interface StoryHitResults extends SearchProgress {
  retry: () => void;
}

const NO_HITS: StoryHits = { hits: [], isTruncated: false };

/** Searches one version, and returns its hits as they arrive. */
export function useStoryHits({ versionId, searchText }: StorySearch): StoryHitResults {
  const core = useCore();
  const [retryCount, setRetryCount] = useState(0);
  const request = useMemo(
    () => ({ versionId, searchText, retryCount }),
    [versionId, searchText, retryCount],
  );
  const [latest, setLatest] = useState<{ request: StorySearch; progress: SearchProgress }>();

  useEffect(() => {
    if (request.searchText === '') return;
    const controller = new AbortController();
    const { signal } = controller;
    function reportProgress(status: SearchProgress['status'], result?: Partial<StoryHits>) {
      if (!signal.aborted) setLatest({ request, progress: { ...NO_HITS, ...result, status } });
    }
    searchStory(core, request, { signal, onHits: (hits) => reportProgress('searching', { hits }) })
      .then((result) => reportProgress('finished', result))
      .catch(() => reportProgress('failed'));
    return () => controller.abort();
  }, [core, request]);

  const retry = () => setRetryCount(retryCount + 1);
  if (latest?.request === request) return { ...latest.progress, retry };
  return { ...NO_HITS, status: searchText === '' ? 'idle' : 'searching', retry };
}

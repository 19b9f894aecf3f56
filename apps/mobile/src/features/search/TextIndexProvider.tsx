import { createTextIndexer } from '@tuckleaf/core/text-search';
import { useSearchIndexing } from '@tuckleaf/state/library/useSearchIndexing';
import { useCore } from '@tuckleaf/state/useCore';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { TextIndexerContext } from './useTextIndexer';

/** Keeps the search indexes up to date for as long as the app is mounted. */
export function TextIndexProvider({ children }: { children: ReactNode }) {
  const core = useCore();
  const [hasFailed, setHasFailed] = useState(false);
  const indexer = useMemo(() => createTextIndexer(core, setHasFailed), [core]);
  const state = useMemo(() => ({ ...indexer, hasFailed }), [indexer, hasFailed]);
  useEffect(() => indexer.start(), [indexer]);
  useSearchIndexing();
  return <TextIndexerContext value={state}>{children}</TextIndexerContext>;
}

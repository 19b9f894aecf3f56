import { useFocusEffect } from '@react-navigation/native';
import type { TextIndexer } from '@tuckleaf/core/text-search';
import { useRequiredContext } from '@tuckleaf/state/useRequiredContext';
import { createContext } from 'react';

interface TextIndexerState extends Pick<TextIndexer, 'pause' | 'retry'> {
  hasFailed: boolean;
}

export const TextIndexerContext = createContext<TextIndexerState | null>(null);

export function useTextIndexer(): TextIndexerState {
  return useRequiredContext(TextIndexerContext, 'TextIndexerContext');
}

/** Keeps indexing off the JavaScript thread while the calling screen is focused. */
export function useIndexingPause(): void {
  useFocusEffect(useTextIndexer().pause);
}

import { useFocusEffect } from '@react-navigation/native';
import { listStoryIds } from '@tuckleaf/core/library';
import type { StoryQuery } from '@tuckleaf/domain/filters';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** `null` outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  toggleStory: (storyId: string) => void;
  selectAll: () => void;
  /** Starts selection mode, or empties the selection and stays in it. */
  selectNone: () => void;
  endSelection: () => void;
}

/** The selected stories of `query`. A new query empties it, so no hidden story is ever edited. */
export function useSelection(query: StoryQuery): Selection {
  const [state, setState] = useState<{ query: StoryQuery; ids: Set<string> } | null>(null);
  const selectNone = useCallback(() => setState({ query, ids: new Set() }), [query]);
  const isSelecting = state !== null;
  if (isSelecting && state.query !== query) setState({ query, ids: new Set() });

  const selectAll = useLocalMutation(listStoryIds, {
    onSuccess: (ids, listedQuery) =>
      setState((current) => current && { query: listedQuery, ids: new Set(ids) }),
    meta: { errorMessage: "Couldn't select every story. Try again." },
  });

  const toggleStory = useCallback(
    (storyId: string) =>
      setState((current) => {
        const ids = new Set(current?.ids);
        if (!ids.delete(storyId)) ids.add(storyId);
        return { query, ids };
      }),
    [query],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setState(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds: state?.ids ?? null,
    toggleStory,
    selectAll: () => selectAll.mutate(query),
    selectNone,
    endSelection: () => setState(null),
  };
}

import {
  EMPTY_FILTER,
  isFilterEmpty,
  isQueryEmpty,
  isSameFilter,
  type StoryQuery,
} from '@tuckleaf/domain/filters';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { useDebouncedText } from '@tuckleaf/state/library/useDebouncedText';
import { useStoryCount } from '@tuckleaf/state/library/useLiveQuery';
import { SPACING } from '@tuckleaf/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResultCaption } from '../../components/ResultCaption';
import { TextButton } from '../../components/TextButton';
import { layout } from '../../theme/layout';
import { SaveFilterSheet } from './filter/SaveFilterSheet';
import { useSavedFilters } from './filter/useSavedFilters';
import { useLibraryView } from './useLibraryView';

/** A search takes this long only while it waits for thousands of new stories to be indexed. */
const SLOW_SEARCH_MS = 400;

/** The number of matching stories, and the actions on the current filter. */
export function ResultSummary({ query }: { query: StoryQuery }) {
  const [view, setView] = useLibraryView();
  const [isSaving, setIsSaving] = useState(false);
  const { data: storyCount, isPlaceholderData } = useStoryCount(query);
  const countText = storyCount === undefined ? '' : formatStoryCount(storyCount);
  const pendingText = useDebouncedText(isPlaceholderData ? 'Searching…' : '', SLOW_SEARCH_MS);
  const isSaved = useSavedFilters().some(({ filter }) => isSameFilter(filter, query.filter));
  const hasFilter = !isFilterEmpty(query.filter);

  return (
    <View style={[layout.wrap, styles.summary]}>
      <ResultCaption
        text={pendingText || countText}
        isFinal={countText !== '' && !isPlaceholderData && !isQueryEmpty(query)}
      />
      {hasFilter && (
        <View style={[layout.wrap, styles.actions]}>
          {!isSaved && <TextButton label="Save filter" onPress={() => setIsSaving(true)} />}
          <TextButton
            label="Clear all"
            onPress={() => setView({ ...view, filter: EMPTY_FILTER })}
          />
        </View>
      )}
      <SaveFilterSheet filter={query.filter} isOpen={isSaving} onClose={() => setIsSaving(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 28,
    justifyContent: 'space-between',
    alignContent: 'center',
    marginBottom: -SPACING.xs,
  },
  actions: { flexShrink: 1, columnGap: SPACING.gutter },
});

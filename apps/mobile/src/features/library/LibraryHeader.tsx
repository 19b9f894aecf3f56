import { isQueryEmpty, type StoryQuery } from '@tuckleaf/domain/filters';
import { SPACING } from '@tuckleaf/theme';
import { CircleCheck, LayoutGrid, List } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/ScreenHeader';
import { ImportBanner } from '../import/ImportBanner';
import { ImportButton } from '../import/ImportButton';
import { TextSearchLink } from '../search/library/TextSearchLink';
import { ContinueReading } from './ContinueReading';
import { ActiveFilters } from './filter/ActiveFilters';
import { LibrarySearchField } from './LibrarySearchField';
import { LibraryToolbar } from './LibraryToolbar';
import { ResultSummary } from './ResultSummary';
import { useLibraryView } from './useLibraryView';

interface LibraryHeaderProps {
  query: StoryQuery;
  isSelecting: boolean;
  onStartSelection: () => void;
}

export const LibraryHeader = memo(function LibraryHeader({
  query,
  isSelecting,
  onStartSelection,
}: LibraryHeaderProps) {
  const [view, setView] = useLibraryView();
  const isGrid = view.layout === 'grid';

  return (
    <View style={styles.header}>
      <TabHeader title="Library">
        <IconButton
          label="Select stories"
          icon={CircleCheck}
          isDisabled={isSelecting}
          onPress={onStartSelection}
        />
        <IconButton
          label={isGrid ? 'Show as list' : 'Show as grid'}
          icon={isGrid ? List : LayoutGrid}
          onPress={() => setView({ ...view, layout: isGrid ? 'list' : 'grid' })}
        />
        <ImportButton />
      </TabHeader>
      <View style={styles.controls}>
        <LibrarySearchField />
        <View>
          <LibraryToolbar searchText={query.searchText} />
          <ActiveFilters />
        </View>
      </View>
      <TextSearchLink searchText={query.searchText} />
      <ImportBanner />
      {isQueryEmpty(query) && <ContinueReading />}
      <ResultSummary query={query} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  controls: { gap: 6, marginTop: SPACING.xs, marginBottom: -2 },
});

import { isQueryEmpty, type StoryQuery } from '@tuckleaf/domain/filters';
import { SPACING } from '@tuckleaf/theme';
import { CircleCheck, LayoutGrid, List } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { ImportBanner } from '../import/ImportBanner';
import { ImportButton } from '../import/ImportButton';
import { TextSearchLink } from '../search/library/TextSearchLink';
import { ContinueReading } from './ContinueReading';
import { ActiveFilters } from './filter/ActiveFilters';
import { LibraryToolbar } from './LibraryToolbar';
import { ResultSummary } from './ResultSummary';
import { setSearchText, useSearchStore } from './search-store';
import type { Selection } from './selection/useSelection';
import { useLibraryView } from './useLibraryView';

export function LibraryHeader({ query, selection }: { query: StoryQuery; selection: Selection }) {
  const [view, setView] = useLibraryView();
  const searchText = useSearchStore((state) => state.searchText);
  const isGrid = view.layout === 'grid';

  return (
    <View style={styles.header}>
      <TabHeader title="Library">
        <IconButton
          label="Select stories"
          icon={CircleCheck}
          isDisabled={selection.selectedIds !== null}
          onPress={selection.selectNone}
        />
        <IconButton
          label={isGrid ? 'Show as list' : 'Show as grid'}
          icon={isGrid ? List : LayoutGrid}
          onPress={() => setView({ ...view, layout: isGrid ? 'list' : 'grid' })}
        />
        <ImportButton />
      </TabHeader>
      <View style={styles.controls}>
        <SearchField
          label="Search library"
          placeholder="Title, author, tag or ship"
          value={searchText}
          onChangeText={setSearchText}
        />
        <View>
          <LibraryToolbar searchText={query.searchText} />
          <ActiveFilters />
        </View>
      </View>
      <TextSearchLink searchText={searchText} />
      <ImportBanner />
      {isQueryEmpty(query) && <ContinueReading />}
      <ResultSummary query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  controls: { gap: 6, marginTop: SPACING.xs, marginBottom: -2 },
});

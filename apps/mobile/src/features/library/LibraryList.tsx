import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { StoryQuery } from '@tuckleaf/domain/filters';
import type { LibraryRow } from '@tuckleaf/state/library/library-rows';
import { SPACING } from '@tuckleaf/theme';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { layout } from '../../theme/layout';
import { LibraryHeader } from './LibraryHeader';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { LibraryRowView } from './LibraryRowView';
import type { Selection } from './selection/useSelection';
import { useGridLayout } from './useGridLayout';
import { useLibraryRows } from './useLibraryRows';
import { useLibraryView } from './useLibraryView';

interface LibraryListProps {
  query: StoryQuery;
  selection: Selection;
}

export function LibraryList({ query, selection }: LibraryListProps) {
  const navigation = useNavigation();
  const [view] = useLibraryView();
  const { columnCount, tileWidth } = useGridLayout();
  const isGrid = view.layout === 'grid';
  const library = useLibraryRows(query, view, isGrid ? columnCount : null);
  const columnStyle = isGrid ? styles.gridColumn : layout.column;
  const { setStoryLimit } = library;
  const { selectedIds, toggleStory, selectNone } = selection;

  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view.filter]);

  const openStory = useCallback(
    (storyId: string) => navigation.navigate('StoryDetails', { storyId }),
    [navigation],
  );

  const renderRow = useCallback(
    ({ item }: { item: LibraryRow }) => (
      <View style={columnStyle}>
        <LibraryRowView
          row={item}
          tileWidth={tileWidth}
          selectedIds={selectedIds}
          onOpen={openStory}
          onToggle={toggleStory}
          onChangeStoryLimit={setStoryLimit}
        />
      </View>
    ),
    [columnStyle, tileWidth, selectedIds, openStory, toggleStory, setStoryLimit],
  );

  return (
    <AppList
      ref={listRef}
      data={library.rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={columnStyle}>
          <LibraryHeader
            query={query}
            isSelecting={selectedIds !== null}
            onStartSelection={selectNone}
          />
        </View>
      }
      ListEmptyComponent={
        <View style={columnStyle}>
          <LibraryPlaceholder
            query={query}
            isError={library.isError}
            isLoading={library.rows === undefined}
            onRetry={library.retry}
          />
        </View>
      }
      onEndReached={library.loadMore}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({ gridColumn: { paddingHorizontal: SPACING.gutter } });

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { StoryQuery } from '@tuckleaf/domain/filters';
import type { LibraryRow } from '@tuckleaf/state/library/library-rows';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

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
  const columnStyle = [layout.column, isGrid && styles.gridColumn];

  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view.filter]);

  const openStory = useCallback(
    (storyId: string) => navigation.navigate('StoryDetails', { storyId }),
    [navigation],
  );

  return (
    <FlashList
      ref={listRef}
      data={library.rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => (
        <View style={columnStyle}>
          <LibraryRowView
            row={item}
            tileWidth={tileWidth}
            selectedIds={selection.selectedIds}
            onOpen={openStory}
            onToggle={selection.toggleStory}
            onChangeStoryLimit={library.setStoryLimit}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={columnStyle}>
          <LibraryHeader query={query} selection={selection} />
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
      // Anchoring would follow a story that reading has moved to the top of the list.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({ gridColumn: { maxWidth: '100%' } });

import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { StoryMatch, TextHit } from '@tuckleaf/core/text-search';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../../components/AppList';
import { ErrorState } from '../../../components/ErrorState';
import { ResultCaption } from '../../../components/ResultCaption';
import { layout } from '../../../theme/layout';
import { ActiveFilters } from '../../library/filter/ActiveFilters';
import { useLibraryView } from '../../library/useLibraryView';
import { CoverageNotice } from './CoverageNotice';
import { NoMatches } from './NoMatches';
import { StoryHitsSheet } from './StoryHitsSheet';
import { StoryMatchCard } from './StoryMatchCard';
import { useStoryMatches } from './useStoryMatches';

/** The stories within the Library's filter whose text has `searchText`. */
export function StoryMatchList({ searchText }: { searchText: string }) {
  const navigation = useNavigation();
  const [{ filter }] = useLibraryView();
  const query = { filter, searchText };
  const { result, loadMore } = useStoryMatches(query);
  const { data, isError, isPlaceholderData, refetch } = result;
  const [sheet, setSheet] = useState<(StoryMatch & { isOpen: boolean }) | null>(null);
  const firstPage = data?.pages[0];
  const isSearching = !firstPage || isPlaceholderData;
  const isIndexing = Boolean(firstPage?.coverage.pendingCount);

  const listRef = useRef<FlashListRef<StoryMatch>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [searchText]);

  const closeSheet = () => setSheet(sheet && { ...sheet, isOpen: false });

  function openHit({ story }: StoryMatch, { range }: TextHit) {
    closeSheet();
    navigation.navigate('Reader', { storyId: story.id, target: { type: 'passage', range } });
  }

  return (
    <>
      <AppList
        ref={listRef}
        data={isError ? [] : data?.pages.flatMap((page) => page.matches)}
        keyExtractor={({ story }) => story.id}
        renderItem={({ item: match }) => (
          <View style={layout.column}>
            <StoryMatchCard
              {...match}
              onOpenHit={(hit) => openHit(match, hit)}
              onShowAll={() => setSheet({ ...match, isOpen: true })}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={[layout.column, styles.header]}>
            <ActiveFilters />
            {firstPage && <CoverageNotice {...firstPage.coverage} />}
            {firstPage && searchText !== '' && (
              <ResultCaption
                text={`Found in ${formatStoryCount(firstPage.storyCount)}`}
                isFinal={!isSearching && !isIndexing}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <View style={layout.column}>
            {isError ? (
              <ErrorState title="Couldn't search your stories" onRetry={() => void refetch()} />
            ) : (
              <NoMatches query={query} isSearching={isSearching} isIndexing={isIndexing} />
            )}
          </View>
        }
        onEndReached={loadMore}
        onEndReachedThreshold={1}
      />
      {sheet && (
        <StoryHitsSheet
          {...sheet}
          onOpenHit={(hit) => openHit(sheet, hit)}
          onClose={closeSheet}
          onClosed={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});

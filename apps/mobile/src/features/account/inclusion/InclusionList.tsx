import { useIsFocused } from '@react-navigation/native';
import { DEFAULT_LIBRARY_VIEW, EMPTY_FILTER } from '@tuckleaf/domain/filters';
import { useDebouncedText } from '@tuckleaf/state/library/useDebouncedText';
import { useStoryPages } from '@tuckleaf/state/library/useStoryPages';
import { SPACING } from '@tuckleaf/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../../components/AppList';
import { AppText } from '../../../components/AppText';
import { QueryFallback } from '../../../components/QueryFallback';
import { SearchField } from '../../../components/SearchField';
import { SwitchRow } from '../../../components/SwitchRow';
import { layout } from '../../../theme/layout';
import { useInclusion } from './useInclusion';

/** Every story with its "Include in sync" switch, the most recently read first. */
export function InclusionList() {
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedText(typedText);
  const { result, loadMore } = useStoryPages(
    { filter: EMPTY_FILTER, searchText },
    DEFAULT_LIBRARY_VIEW.sort,
    useIsFocused(),
  );
  const editInclusion = useInclusion();

  return (
    <>
      <View style={[layout.column, styles.search]}>
        <SearchField
          label="Search stories"
          placeholder="Search stories"
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      {result.isSuccess ? (
        <AppList
          key={searchText}
          data={result.data.pages.flatMap((page) => page.stories)}
          keyExtractor={(story) => story.id}
          renderItem={({ item: story }) => (
            <View style={layout.column}>
              <SwitchRow
                label={story.title}
                description={[
                  story.authors.join(', '),
                  story.hasFile ? '' : 'File not on this device',
                ]
                  .filter(Boolean)
                  .join(' · ')}
                value={story.syncEnabled}
                onChange={(isIncluded) => editInclusion({ storyIds: [story.id], isIncluded })}
              />
            </View>
          )}
          ListEmptyComponent={
            <AppText tone="textMuted" style={layout.column}>
              {searchText === ''
                ? 'No stories yet. Import one in the Library.'
                : 'No story matches. Try fewer words.'}
            </AppText>
          }
          onEndReached={loadMore}
        />
      ) : (
        <QueryFallback query={result} errorTitle="Couldn't load your stories" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: SPACING.md },
});

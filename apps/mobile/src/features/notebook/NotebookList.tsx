import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { NotebookEntry } from '@tuckleaf/core/notebook';
import type { Story } from '@tuckleaf/domain';
import type { NotebookFilter } from '@tuckleaf/domain/notebook';
import { useDebouncedText } from '@tuckleaf/state/library/useDebouncedText';
import { SearchX } from 'lucide-react-native';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { AppList } from '../../components/AppList';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { layout } from '../../theme/layout';
import { NotebookHeader } from './NotebookHeader';
import { NotebookRow } from './NotebookRow';
import { StoryNotesMenu } from './StoryNotesMenu';
import { useEntryPages } from './useNotebook';

export function NotebookList() {
  const [typedText, setTypedText] = useState('');
  const [filter, setFilter] = useState<NotebookFilter>({});
  const [menu, setMenu] = useState<{ story: Story; isOpen: boolean } | null>(null);
  const query = { filter, searchText: useDebouncedText(typedText.trim()) };
  const { result, loadMore } = useEntryPages(query);
  const { data, isError, refetch } = result;
  const entries = data && !isError ? data.pages.flatMap((page) => page.entries) : [];
  const listRef = useRef<FlashListRef<NotebookEntry>>(null);
  useScrollToTop(listRef);

  function changeFilter(nextFilter: NotebookFilter) {
    setFilter(nextFilter);
    listRef.current?.scrollToTop();
  }

  function showAllEntries() {
    setTypedText('');
    changeFilter({});
  }

  function renderPlaceholder() {
    if (isError) {
      return <ErrorState title="Couldn't load your notebook" onRetry={() => void refetch()} />;
    }
    if (!data) return <Skeleton />;
    return (
      <EmptyState icon={SearchX} title="Nothing matches" message="Try fewer words or filters.">
        <Button label="Show everything" variant="secondary" onPress={showAllEntries} />
      </EmptyState>
    );
  }

  return (
    <>
      <AppList
        ref={listRef}
        data={entries}
        keyExtractor={({ annotation }) =>
          'highlight' in annotation ? annotation.highlight.id : annotation.id
        }
        renderItem={({ item: entry, index }) => (
          <NotebookRow
            entry={entry}
            hasStoryHeading={entry.story.id !== entries[index - 1]?.story.id}
            onOpenMenu={() => setMenu({ story: entry.story, isOpen: true })}
          />
        )}
        ListHeaderComponent={
          <NotebookHeader
            query={query}
            typedText={typedText}
            onChangeText={setTypedText}
            onChangeFilter={changeFilter}
          />
        }
        ListEmptyComponent={<View style={layout.column}>{renderPlaceholder()}</View>}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
      />
      {menu && (
        <StoryNotesMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onChangeFilter={changeFilter}
        />
      )}
    </>
  );
}

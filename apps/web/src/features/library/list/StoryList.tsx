import { useWindowVirtualizer } from '@tanstack/react-virtual';
import { isQueryEmpty } from '@tuckleaf/domain/filters';
import { formatNumber } from '@tuckleaf/domain/format';
import type { LibraryRow } from '@tuckleaf/state/library/library-rows';
import { INITIAL_STORY_LIMIT } from '@tuckleaf/state/library/useStoryGroups';
import { Button } from '@tuckleaf/web-ui';
import { SearchX } from 'lucide-react';
import { useEffect, useEffectEvent } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton } from '../../../components/Skeleton';
import type { LibraryControls } from '../useLibraryState';
import { GroupHeader } from './GroupHeader';
import { StoryCard } from './StoryCard';
import styles from './StoryList.module.css';
import { useLibraryRows, type LibraryContent } from './useLibraryContent';
import { useListGeometry } from './useListGeometry';
import { useStoryFocus } from './useStoryFocus';

const OVERSCAN_ROW_COUNT = 2;
/** The next page loads when fewer rows than this remain below the rendered ones. */
const PRELOAD_ROW_COUNT = 4;
const GROUP_GROWTH_FACTOR = 4;

interface StoryListProps {
  library: LibraryControls;
  content: LibraryContent;
}

export function StoryList({ library, content }: StoryListProps) {
  const { isActive, view, query } = library;
  const { measureList, columnCount, offsetTop, estimatedRowHeight } = useListGeometry(view.layout);
  const { result, isLoading, loadMore, setStoryLimit } = content;
  const rows = useLibraryRows(content, columnCount);
  const focusHandlers = useStoryFocus();
  const virtualizer = useWindowVirtualizer({
    count: rows.length,
    estimateSize: () => estimatedRowHeight,
    scrollMargin: offsetTop,
    overscan: OVERSCAN_ROW_COUNT,
  });
  const virtualRows = virtualizer.getVirtualItems();

  const isNearEnd = (virtualRows.at(-1)?.index ?? 0) >= rows.length - PRELOAD_ROW_COUNT;
  const needsRows = isActive && isNearEnd && result.isSuccess && !result.isFetching;
  const loadNextRows = useEffectEvent(loadMore);
  useEffect(() => {
    if (needsRows) loadNextRows();
  }, [needsRows, rows.length]);

  if (!isActive) return null;
  if (result.isError) {
    return <ErrorState title="Couldn't load your stories" onRetry={result.refetch} />;
  }
  if (rows.length === 0) {
    if (result.isPending || isQueryEmpty(query)) return <Skeleton label="Loading stories" />;
    return (
      <EmptyState
        icon={SearchX}
        title="No stories match"
        message="Try fewer words, or remove a filter."
      >
        <Button onClick={library.clearQuery}>Show all stories</Button>
      </EmptyState>
    );
  }

  function renderRow(row: LibraryRow | undefined) {
    switch (row?.type) {
      case 'tiles':
        return row.stories.map((story) => (
          <StoryCard
            key={story.id}
            cardKey={row.key + story.id}
            story={story}
            layout={view.layout}
            {...focusHandlers}
          />
        ));
      case 'group':
        return (
          <GroupHeader
            group={row.group}
            isExpanded={row.isExpanded}
            onToggle={() => setStoryLimit(row.group, row.isExpanded ? 0 : INITIAL_STORY_LIMIT)}
          />
        );
      case 'more':
        return (
          <Button
            variant="secondary"
            size="compact"
            className={styles.more}
            onClick={() => setStoryLimit(row.group, row.shownCount * GROUP_GROWTH_FACTOR)}
          >
            Show more · {formatNumber(row.group.storyCount - row.shownCount)} left
          </Button>
        );
      default:
        return null;
    }
  }

  return (
    <div
      ref={measureList}
      aria-busy={isLoading}
      className={styles.list}
      style={{ height: virtualizer.getTotalSize() }}
    >
      {virtualRows.map(({ index, start }) => (
        <div
          key={index}
          ref={virtualizer.measureElement}
          data-index={index}
          className={styles.row}
          style={{
            top: start - offsetTop,
            gridTemplateColumns: `repeat(${columnCount}, minmax(0, 1fr))`,
          }}
        >
          {renderRow(rows[index])}
        </div>
      ))}
    </div>
  );
}

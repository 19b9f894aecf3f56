import {
  EMPTY_FILTER,
  isFilterEmpty,
  isQueryEmpty,
  type StoryQuery,
} from '@tuckleaf/domain/filters';
import { SearchX } from 'lucide-react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { clearSearch } from './search-store';
import { useLibraryView } from './useLibraryView';

interface LibraryPlaceholderProps {
  query: StoryQuery;
  isError: boolean;
  isLoading: boolean;
  onRetry: () => void;
}

/** What the list shows in place of rows. */
export function LibraryPlaceholder({
  query,
  isError,
  isLoading,
  onRetry,
}: LibraryPlaceholderProps) {
  const [view, setView] = useLibraryView();
  const hasFilter = !isFilterEmpty(query.filter);

  function showAllStories() {
    clearSearch();
    setView({ ...view, filter: EMPTY_FILTER });
  }

  if (isError) return <ErrorState title="Couldn't load your library" onRetry={onRetry} />;
  if (isLoading || isQueryEmpty(query)) return <Skeleton rowHeight={120} />;
  return (
    <EmptyState
      icon={SearchX}
      title="No stories match"
      message={
        hasFilter ? 'Remove a filter to see more.' : 'Check the spelling, or try fewer words.'
      }
    >
      <Button label="Show all stories" variant="secondary" onPress={showAllStories} />
    </EmptyState>
  );
}

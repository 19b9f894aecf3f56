import { isFilterEmpty, type StoryQuery } from '@tuckleaf/domain/filters';
import { parseSearchPhrase } from '@tuckleaf/domain/text-search';
import { SearchX, TextSearch } from 'lucide-react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';

interface NoMatchesProps {
  query: StoryQuery;
  isSearching: boolean;
  isIndexing: boolean;
}

export function NoMatches({ query, isSearching, isIndexing }: NoMatchesProps) {
  if (!parseSearchPhrase(query.searchText)) {
    return (
      <EmptyState
        icon={TextSearch}
        title="Which story had that line?"
        message="Type a word, or a few words in the order you remember them."
      />
    );
  }
  if (isSearching) return <Skeleton rowHeight={140} />;
  return (
    <EmptyState
      icon={SearchX}
      title={isIndexing ? 'Nothing found yet' : 'Nothing found'}
      message={
        isFilterEmpty(query.filter)
          ? 'The words must follow each other in the story. Try fewer of them.'
          : 'Remove a filter to search more stories, or try fewer words.'
      }
    />
  );
}

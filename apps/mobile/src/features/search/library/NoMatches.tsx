import { isFilterEmpty, type StoryFilter, type StoryQuery } from '@tuckleaf/domain/filters';
import { parseSearchPhrase } from '@tuckleaf/domain/text-search';
import { SearchX, TextSearch } from 'lucide-react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';

interface NoMatchesProps {
  query: StoryQuery;
  isSearching: boolean;
  isIndexing: boolean;
}

function getAdvice(filter: StoryFilter, wordCount: number): string {
  if (!isFilterEmpty(filter)) return 'Remove a filter to search more stories.';
  return wordCount > 1
    ? 'The words must follow each other in the story. Try fewer of them.'
    : 'Check the spelling, or try another word.';
}

export function NoMatches({ query, isSearching, isIndexing }: NoMatchesProps) {
  const phrase = parseSearchPhrase(query.searchText);
  if (!phrase) {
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
      message={getAdvice(query.filter, phrase.words.length)}
    />
  );
}

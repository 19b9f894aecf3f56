import type { TextHit } from '@tuckleaf/core/text-search';
import { formatCount } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { SearchX, TextSearch } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ResultCaption } from '../../components/ResultCaption';
import { Skeleton } from '../../components/Skeleton';
import { getSectionTitle } from '../reader/section-text';
import { HitRow } from './HitRow';
import type { StoryHitResults } from './useStoryHits';

interface StoryHitListProps {
  results: StoryHitResults;
  /** The hit that the list starts at. */
  initialIndex?: number;
  onOpenHit: (hit: TextHit, hitIndex: number) => void;
}

function describeResults({ hits, status, isTruncated }: StoryHitResults): string {
  const countText = formatCount(hits.length, 'match', 'matches');
  if (status === 'searching') return `${countText} so far`;
  return isTruncated ? `First ${countText}. Add a word for fewer.` : countText;
}

/** One story's hits under their chapters, as the body of a full-height sheet. */
export function StoryHitList({ results, initialIndex, onOpenHit }: StoryHitListProps) {
  const { hits, status } = results;
  const caption = <ResultCaption text={describeResults(results)} isFinal={status === 'finished'} />;
  return (
    <AppList
      data={hits}
      renderItem={({ item: hit, index }) => (
        <>
          {hit.section !== hits[index - 1]?.section && (
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.chapter}>
              {getSectionTitle(hit.section)}
            </AppText>
          )}
          <HitRow hit={hit} onPress={() => onOpenHit(hit, index)} />
        </>
      )}
      ListHeaderComponent={hits.length > 0 || status === 'finished' ? caption : null}
      ListEmptyComponent={<HitPlaceholder {...results} />}
      initialScrollIndex={initialIndex}
      contentContainerStyle={styles.content}
    />
  );
}

function HitPlaceholder({ status, retry }: StoryHitResults) {
  switch (status) {
    case 'idle':
      return (
        <EmptyState
          icon={TextSearch}
          title="Find a word or a line"
          message="Capitals, accents and punctuation don't matter."
        />
      );
    case 'searching':
      return <Skeleton rowCount={3} rowHeight={62} />;
    case 'finished':
      return (
        <EmptyState
          icon={SearchX}
          title="Not in this story"
          message="Check the spelling, or try fewer words."
        />
      );
    case 'failed':
      return <ErrorState title="Couldn't search this story" onRetry={retry} />;
  }
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter },
  chapter: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});

import { loadPreviewHits, type StoryMatch, type TextHit } from '@tuckleaf/core/text-search';
import { VersionError } from '@tuckleaf/core/versions';
import { formatCount } from '@tuckleaf/domain/format';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { SPACING } from '@tuckleaf/theme';
import { RotateCw } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Skeleton } from '../../../components/Skeleton';
import { HitRow } from '../HitRow';
import { StoryHeading } from '../StoryHeading';

/** Long enough that scrolling back does not read the file again. */
const PREVIEW_CACHE_MS = 60_000;

interface StoryMatchCardProps extends StoryMatch {
  onOpenHit: (hit: TextHit) => void;
  onShowAll: () => void;
}

/** Reads its snippets from the story's file when it is displayed. */
export function StoryMatchCard({ story, search, onOpenHit, onShowAll }: StoryMatchCardProps) {
  const { data, error, isPending, refetch } = useLocalQuery({
    queryKey: ['previewHits', search],
    // A version's text never changes.
    topics: [],
    gcTime: PREVIEW_CACHE_MS,
    queryFn: (core, signal) => loadPreviewHits(core, search, signal),
  });
  const chaptersText = `Found in ${formatCount(search.chapterIndexes.length, 'chapter')}`;

  return (
    <RowCard style={styles.card}>
      <View style={styles.section}>
        <StoryHeading story={story} />
      </View>
      {isPending && (
        <View style={styles.section}>
          <Skeleton rowCount={1} rowHeight={66} />
        </View>
      )}
      {data?.hits.map((hit, hitIndex) => (
        <HitRow key={hitIndex} hit={hit} hasChapterCaption onPress={() => onOpenHit(hit)} />
      ))}
      {data?.isTruncated && (
        <ListRow label="All matches" description={chaptersText} tone="accent" onPress={onShowAll} />
      )}
      {error && (
        <ListRow
          label={
            error instanceof VersionError ? 'File not on this device' : "Couldn't read the file"
          }
          description={`${chaptersText}. Import the file again, then tap here.`}
          icon={RotateCw}
          accessory={null}
          onPress={() => void refetch()}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  section: { paddingVertical: SPACING.sm },
});

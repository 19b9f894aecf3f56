import type { TextIndexCoverage } from '@tuckleaf/core/text-search';
import { formatNumber, formatStoryCount } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { TriangleAlert } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { useTextIndexer } from '../useTextIndexer';

/** Says why the results may lack a story. */
export function CoverageNotice({ storyCount, pendingCount, unavailableCount }: TextIndexCoverage) {
  const { hasFailed, retry } = useTextIndexer();
  const searchableCount = storyCount - unavailableCount;
  const indexedCount = searchableCount - pendingCount;

  return (
    <>
      {pendingCount > 0 && (
        <Card style={styles.card}>
          <AppText variant="smallStrong">Results are incomplete</AppText>
          <AppText variant="small" tone="textMuted">
            {`${formatNumber(indexedCount)} of ${formatStoryCount(searchableCount)} prepared for search so far.`}
          </AppText>
          <ProgressBar percent={(100 * indexedCount) / searchableCount} style={styles.progress} />
        </Card>
      )}
      {pendingCount > 0 && hasFailed && (
        <Banner
          icon={TriangleAlert}
          tone="error"
          title="Couldn't prepare the rest"
          description="Check your free storage, then tap to try again."
          onPress={retry}
        />
      )}
      {unavailableCount > 0 && (
        <AppText variant="small" tone="textMuted">
          {`Not searched: ${formatStoryCount(unavailableCount)} without a readable file on this device.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 }, progress: { marginTop: SPACING.sm } });

import { formatMinutes, formatPercent } from '@tuckleaf/domain/format';
import { estimateMinutes } from '@tuckleaf/domain/reading';
import { SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { layout } from '../../theme/layout';
import type { StoryDetails } from './useStoryDetails';

export function ReadingProgress({ story: { words, overallPercent } }: { story: StoryDetails }) {
  const remainingWords = Math.round(words * (1 - overallPercent / 100));
  const timeLeft =
    remainingWords > 0 ? ` · ${formatMinutes(estimateMinutes(remainingWords))} left` : '';
  return (
    <View style={[layout.wrap, styles.row]}>
      <ProgressBar label="Reading progress" percent={overallPercent} style={styles.bar} />
      <AppText variant="mono" tone="textMuted" style={layout.shrink}>
        {formatPercent(overallPercent) + timeLeft}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.sm },
  bar: { flexGrow: 1, flexBasis: 70 },
});

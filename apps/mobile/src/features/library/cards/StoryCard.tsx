import { describeStoryLength, listBylines } from '@tuckleaf/domain/filters';
import { formatPercent } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { useIsLargeText } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import { SelectionMark } from './SelectionMark';
import { getControlProps, type StoryControlProps } from './story-control';
import { FileMissingBadge, StatusBadge, UpdatedBadge } from './StoryBadges';
import { StoryCover } from './StoryCover';

export const StoryCard = memo(function StoryCard(props: StoryControlProps) {
  const { story, isSelected } = props;
  const { palette } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <TouchableCard
      {...getControlProps(props)}
      style={[styles.card, isSelected && { borderColor: palette.accent }]}
    >
      <View style={styles.cover}>
        <StoryCover story={story} width={isLargeText ? 32 : 68} />
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      </View>
      <CardBody story={story} />
    </TouchableCard>
  );
});

/** Memoised apart from the card, so that a change of selection does not render it again. */
const CardBody = memo(function CardBody({ story }: Pick<StoryControlProps, 'story'>) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.body}>
      <View>
        <AppText variant="heading" numberOfLines={isLargeText ? 4 : 2}>
          {story.title}
        </AppText>
        {listBylines(story).map((line, index) => (
          <AppText key={index} variant="small" tone="textMuted" numberOfLines={isLargeText ? 2 : 1}>
            {line}
          </AppText>
        ))}
      </View>
      <View style={layout.wrap}>
        <AppText variant="small" tone="textMuted" style={layout.shrink}>
          {describeStoryLength(story)}
        </AppText>
        {story.hasUpdate && <UpdatedBadge />}
      </View>
      {!story.hasFile && <FileMissingBadge />}
      <View style={layout.wrap}>
        <StatusBadge status={story.status} />
        <View style={[layout.row, styles.progress]}>
          <ProgressBar percent={story.overallPercent} style={layout.fill} />
          <AppText variant="mono" tone="textMuted">
            {formatPercent(story.overallPercent)}
          </AppText>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, marginBottom: 10 },
  cover: { alignSelf: 'flex-start' },
  body: { flex: 1, justifyContent: 'space-between', gap: SPACING.xs },
  progress: { flexGrow: 1, flexBasis: 76 },
});

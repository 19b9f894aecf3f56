import { listBylines } from '@tuckleaf/domain/filters';
import { formatPercent } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';
import { SelectionMark } from './SelectionMark';
import { getControlProps, type StoryControlProps } from './story-control';
import { FileMissingBadge, StatusBadge, UpdatedBadge } from './StoryBadges';
import { StoryCover } from './StoryCover';

export const StoryTile = memo(function StoryTile(props: StoryControlProps & { width: number }) {
  const { story, isSelected, width } = props;
  const isLargeText = useIsLargeText();

  return (
    <Touchable {...getControlProps(props)} style={[styles.tile, { width }]}>
      <View style={styles.cover}>
        <StoryCover story={story} width={width} />
        {story.hasUpdate && (
          <View style={styles.updatedBadge}>
            <UpdatedBadge />
          </View>
        )}
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      </View>
      <AppText variant="smallStrong" numberOfLines={isLargeText ? 3 : 1}>
        {story.title}
      </AppText>
      {listBylines(story).map((line, index) => (
        <AppText key={index} tone="textMuted" numberOfLines={1} style={styles.detail}>
          {line}
        </AppText>
      ))}
      <View style={[layout.wrap, styles.status]}>
        <StatusBadge status={story.status} />
        <AppText variant="mono" tone="textMuted" style={styles.percent}>
          {formatPercent(story.overallPercent)}
        </AppText>
      </View>
      {!story.hasFile && <FileMissingBadge />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { marginBottom: SPACING.lg },
  cover: { marginBottom: 6 },
  updatedBadge: { position: 'absolute', left: 4, right: 4, bottom: 6 },
  detail: { fontSize: 12, lineHeight: 17 },
  status: { justifyContent: 'space-between', columnGap: 2, marginVertical: 2 },
  percent: { fontSize: 11 },
});

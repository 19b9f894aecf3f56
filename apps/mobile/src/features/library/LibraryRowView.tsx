import { STORY_PAGE_SIZE, type StorySummary } from '@tuckleaf/core/library';
import { getGroupLabel, type GroupKey } from '@tuckleaf/domain/filters';
import type { LibraryRow } from '@tuckleaf/state/library/library-rows';
import { INITIAL_STORY_LIMIT } from '@tuckleaf/state/library/useStoryGroups';
import { SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { StoryControlProps } from './cards/story-control';
import { StoryCard } from './cards/StoryCard';
import { StoryTile } from './cards/StoryTile';
import { GroupHeader } from './GroupHeader';
import { TILE_GAP } from './useGridLayout';

interface LibraryRowViewProps extends Pick<StoryControlProps, 'onOpen' | 'onToggle'> {
  row: LibraryRow;
  tileWidth: number;
  selectedIds: ReadonlySet<string> | null;
  onChangeStoryLimit: (group: GroupKey, storyLimit: number) => void;
}

export function LibraryRowView({
  row,
  tileWidth,
  selectedIds,
  onChangeStoryLimit,
  ...handlers
}: LibraryRowViewProps) {
  const getStoryProps = (story: StorySummary): StoryControlProps => ({
    ...handlers,
    story,
    isSelected: selectedIds?.has(story.id),
  });

  switch (row.type) {
    case 'card':
      return <StoryCard {...getStoryProps(row.story)} />;
    case 'tiles':
      return (
        <View style={styles.tiles}>
          {row.stories.map((story, columnIndex) => (
            <StoryTile key={columnIndex} {...getStoryProps(story)} width={tileWidth} />
          ))}
        </View>
      );
    case 'group':
      return (
        <GroupHeader
          group={row.group}
          isExpanded={row.isExpanded}
          onPress={() => onChangeStoryLimit(row.group, row.isExpanded ? 0 : INITIAL_STORY_LIMIT)}
        />
      );
    case 'more':
      return (
        <Button
          label={`Show ${Math.min(STORY_PAGE_SIZE, row.group.storyCount - row.shownCount)} more`}
          labelContext={getGroupLabel(row.group)}
          variant="secondary"
          onPress={() => onChangeStoryLimit(row.group, row.shownCount + STORY_PAGE_SIZE)}
          style={styles.moreButton}
        />
      );
  }
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: TILE_GAP },
  moreButton: { marginBottom: SPACING.md },
});

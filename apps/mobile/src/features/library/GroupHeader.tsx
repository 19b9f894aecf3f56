import { getGroupLabel, type StoryGroup } from '@tuckleaf/domain/filters';
import { formatNumber, formatStoryCount } from '@tuckleaf/domain/format';
import { ChevronDown, ChevronRight } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

interface GroupHeaderProps {
  group: StoryGroup;
  isExpanded: boolean;
  onPress: () => void;
}

export function GroupHeader({ group, isExpanded, onPress }: GroupHeaderProps) {
  const { palette } = useTheme();
  const label = getGroupLabel(group);
  return (
    <Touchable
      label={`${label}, ${formatStoryCount(group.storyCount)}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[layout.row, styles.header, { borderColor: palette.border }]}
    >
      <AppText variant="figure" numberOfLines={3} style={layout.fill}>
        {label}
      </AppText>
      <AppText variant="mono" tone="textMuted">
        {formatNumber(group.storyCount)}
      </AppText>
      <Icon icon={isExpanded ? ChevronDown : ChevronRight} tone="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 14, borderTopWidth: 1 } });

import { formatNumber } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { X, type LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AnnouncedText } from '../../../components/AnnouncedText';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import { useHiddenTabBar } from './useHiddenTabBar';
import type { Selection } from './useSelection';

export interface SelectionAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

interface SelectionBarProps {
  selection: Selection;
  /** The number of stories that "Select all" selects. */
  storyCount: number;
  actions: readonly SelectionAction[];
}

/** Replaces the tab bar. */
export function SelectionBar({ selection, storyCount, actions }: SelectionBarProps) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  useHiddenTabBar();

  const selectedCount = selection.selectedIds?.size ?? 0;
  const isEmpty = selectedCount === 0;
  const isAllSelected = !isEmpty && selectedCount >= storyCount;
  const barStyle = {
    marginLeft: -insets.left,
    marginRight: -insets.right,
    paddingLeft: insets.left + SPACING.xs,
    paddingRight: insets.right + SPACING.xs,
    paddingBottom: insets.bottom + SPACING.xs,
    backgroundColor: palette.surface,
    borderColor: palette.border,
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <View style={[layout.wrap, styles.half]}>
        <IconButton label="Stop selecting" icon={X} onPress={selection.endSelection} />
        <AppText variant="heading" style={styles.grow}>
          <AnnouncedText text={`${formatNumber(selectedCount)} selected`} />
        </AppText>
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          variant="plain"
          onPress={isAllSelected ? selection.selectNone : selection.selectAll}
        />
      </View>
      <View style={[styles.half, styles.actions]}>
        {actions.map(({ label, icon, onPress }) => (
          <Touchable
            key={label}
            label={label}
            isDisabled={isEmpty}
            onPress={onPress}
            style={styles.action}
          >
            <Icon icon={icon} size={22} />
            <AppText variant="badge" numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
  },
  half: { flexGrow: 1, flexBasis: 300 },
  grow: { flexGrow: 1 },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});

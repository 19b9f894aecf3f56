import { formatNumber } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { X, type LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useIsLargeText } from '../../../state/useSystemState';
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
  const isLargeText = useIsLargeText();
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
        <AppText aria-live="polite" variant="heading" style={styles.grow}>
          {`${formatNumber(selectedCount)} selected`}
        </AppText>
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          variant="plain"
          onPress={isAllSelected ? selection.selectNone : selection.selectAll}
        />
      </View>
      <View style={[layout.wrap, styles.half, styles.actions]}>
        {actions.map((action) =>
          isLargeText ? (
            <IconButton key={action.label} {...action} isDisabled={isEmpty} />
          ) : (
            <Button
              key={action.label}
              {...action}
              variant="secondary"
              isDisabled={isEmpty}
              style={styles.action}
            />
          ),
        )}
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
  actions: {
    justifyContent: 'space-around',
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  action: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});

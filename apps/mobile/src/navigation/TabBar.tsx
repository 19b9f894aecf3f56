import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { SPACING } from '@tuckleaf/theme';
import { ChartColumn, Library, NotebookPen, Settings, type LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TabList } from '../components/TabList';
import { Touchable } from '../components/Touchable';
import { useIsLargeText } from '../state/useSystemState';
import { FONTS } from '../theme/typography';
import { useIsShortWindow } from '../theme/useIsShortWindow';
import { useTheme } from '../theme/useTheme';
import type { TabParams } from './types';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Library,
  Notebook: NotebookPen,
  Stats: ChartColumn,
  Settings,
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { palette } = useTheme();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const selectedKey = state.routes[state.index]?.key ?? '';
  const screenStyle = descriptors[selectedKey]?.options.tabBarStyle as StyleProp<ViewStyle>;
  const barStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: palette.surface,
    borderColor: palette.border,
  };

  return (
    <TabList style={[styles.bar, barStyle, screenStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'textMuted';
        const selectTab = () => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        };

        // At large text the labels do not fit side by side, so only the selected tab shows its own.
        return (
          <Touchable
            key={route.key}
            label={route.name}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={selectTab}
            style={[
              styles.tab,
              !isLargeText && styles.equalWidth,
              isShortWindow && styles.inlineTab,
            ]}
          >
            <Icon
              icon={TAB_ICONS[route.name as keyof TabParams]}
              size={isLargeText ? 28 : 22}
              tone={tone}
            />
            {(isSelected || !isLargeText) && (
              <AppText
                variant="badge"
                tone={tone}
                numberOfLines={1}
                style={!isSelected && styles.unselectedLabel}
              >
                {route.name}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
  inlineTab: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: 0 },
  equalWidth: { flexBasis: 0 },
  unselectedLabel: { fontFamily: FONTS.regular },
});

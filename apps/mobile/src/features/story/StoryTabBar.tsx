import { MAX_CONTENT_WIDTH, SPACING } from '@tuckleaf/theme';
import { Animated, I18nManager, StyleSheet } from 'react-native';
import type { NavigationState, SceneRendererProps } from 'react-native-tab-view';

import { AppText } from '../../components/AppText';
import { TabList } from '../../components/TabList';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/useTheme';

interface StoryTabBarProps extends SceneRendererProps {
  navigationState: NavigationState<{ key: string; title: string }>;
}

export function StoryTabBar({ navigationState, position, layout, jumpTo }: StoryTabBarProps) {
  const { palette } = useTheme();
  const tabWidth = Math.min(layout.width, MAX_CONTENT_WIDTH) / navigationState.routes.length;
  const translateX = Animated.multiply(position, I18nManager.isRTL ? -tabWidth : tabWidth);

  return (
    <TabList style={[styles.bar, { borderColor: palette.border }]}>
      {navigationState.routes.map((route, index) => {
        const isSelected = index === navigationState.index;
        return (
          <Touchable
            key={route.key}
            label={route.title}
            role="tab"
            aria-selected={isSelected}
            onPress={() => jumpTo(route.key)}
            style={styles.tab}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              tone={isSelected ? 'text' : 'textMuted'}
              style={styles.label}
            >
              {route.title}
            </AppText>
          </Touchable>
        );
      })}
      <Animated.View
        style={[
          styles.indicator,
          { width: tabWidth, backgroundColor: palette.accent, transform: [{ translateX }] },
        ]}
      />
    </TabList>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    borderBottomWidth: 1,
  },
  tab: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.xs },
  label: { textAlign: 'center' },
  indicator: { position: 'absolute', bottom: -1, height: 2 },
});

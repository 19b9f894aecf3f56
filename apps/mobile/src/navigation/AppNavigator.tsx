import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ColorTheme } from '@tuckleaf/theme';

import { AccountScreen } from '../screens/AccountScreen';
import { ChangesScreen } from '../screens/ChangesScreen';
import { ChapterDiffScreen } from '../screens/ChapterDiffScreen';
import { ImportResultsScreen } from '../screens/ImportResultsScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { PersonalTagsScreen } from '../screens/PersonalTagsScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StoryDetailsScreen } from '../screens/StoryDetailsScreen';
import { TextSearchScreen } from '../screens/TextSearchScreen';
import { UpgradeScreen } from '../screens/UpgradeScreen';
import { VersionsScreen } from '../screens/VersionsScreen';
import { getIosStatusBarOptions } from '../theme/system-bars';
import { useReducedMotion } from '../theme/useReducedMotion';
import { useTheme } from '../theme/useTheme';
import { MainTabs } from './MainTabs';
import { renderScreenLayout } from './ScreenLayout';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

function createNavigationTheme({ isDark, palette }: ColorTheme): Theme {
  const { background, surface, text, border, accent } = palette;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { background, text, border, card: surface, primary: accent, notification: accent },
  };
}

export function AppNavigator() {
  const theme = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, ...getIosStatusBarOptions(theme.isDark) }}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="ImportResults" component={ImportResultsScreen} />
        {/* On these two a horizontal swipe turns a tab or a page, so only the edge goes back. */}
        <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
          <Stack.Screen name="StoryDetails" component={StoryDetailsScreen} />
          <Stack.Screen name="Reader" component={ReaderScreen} />
        </Stack.Group>
        <Stack.Screen name="Versions" component={VersionsScreen} />
        <Stack.Screen name="Changes" component={ChangesScreen} />
        <Stack.Screen name="ChapterDiff" component={ChapterDiffScreen} />
        <Stack.Screen name="PersonalTags" component={PersonalTagsScreen} />
        <Stack.Screen name="TextSearch" component={TextSearchScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import type { TabParams } from '../../../navigation/types';

/** Hides the tab bar on the current tab for as long as the caller is mounted. */
export function useHiddenTabBar(): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);
}

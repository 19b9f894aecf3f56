import NetInfo from '@react-native-community/netinfo';
import { AccessibilityInfo, AppState, Dimensions } from 'react-native';

import type { SystemState } from '../platform/ports';
import { createSystemSettings, observeSystemSettings } from '../platform/system-settings';

/** Subscribes to the system for the life of the process. */
export function createNativeSystemState(): SystemState {
  const settings = createSystemSettings({
    isForeground: AppState.currentState !== 'background',
    fontScale: Dimensions.get('window').fontScale,
  });

  // `inactive` counts as background: iOS can end an app from the app switcher with no later event.
  AppState.addEventListener('change', (state) =>
    settings.setState({ isForeground: state === 'active' }),
  );
  Dimensions.addEventListener('change', () =>
    settings.setState({ fontScale: Dimensions.get('window').fontScale }),
  );

  // By default NetInfo polls a Google URL to confirm that the internet is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    settings.setState({ isOnline: isConnected !== false }),
  );

  const setScreenReader = (isScreenReaderEnabled: boolean) =>
    settings.setState({ isScreenReaderEnabled });
  void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);

  const setReduceMotion = (isReduceMotionEnabled: boolean) =>
    settings.setState({ isReduceMotionEnabled });
  void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);

  return observeSystemSettings(settings);
}

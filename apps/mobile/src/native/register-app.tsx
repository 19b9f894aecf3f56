import { setSliceScheduler } from '@tuckleaf/domain';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { App } from '../App';
import type { AppPlatform } from '../platform/app-platform';

/** React Native provides it, and its types omit it. */
declare function requestIdleCallback(callback: () => void): unknown;

export function registerApp(platform: AppPlatform): void {
  // A timer waits for the next frame, and on Android for the app to be in the foreground. An idle
  // callback runs as soon as the pending events and renders have.
  setSliceScheduler((callback) => requestIdleCallback(() => callback()));

  const Root = () => <App platform={platform} />;
  AppRegistry.registerComponent(appName, () => Root);
}

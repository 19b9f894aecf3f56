import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { App } from '../App';
import type { AppPlatform } from '../platform/app-platform';

export function registerApp(platform: AppPlatform): void {
  const Root = () => <App platform={platform} />;
  AppRegistry.registerComponent(appName, () => Root);
}

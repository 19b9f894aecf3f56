// Debug builds start here, so stand-ins handed in below never reach a release.
import '../../src/native/polyfills';

import { createNativePlatform } from '../../src/native/create-native-platform';
import { registerApp } from '../../src/native/register-app';
import { createFakeBilling } from '../stand-ins/billing';
import { LOCAL_SERVER } from '../stand-ins/local-server';

const platform = createNativePlatform();

registerApp({
  ...platform,
  server: { ...platform.server, ...LOCAL_SERVER },
  billing: createFakeBilling(platform.keyValueStore),
});

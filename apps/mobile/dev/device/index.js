// Debug builds start here, so stand-ins handed in below never reach a release.
import '../../src/native/polyfills';

import { createNativePlatform } from '../../src/native/create-native-platform';
import { registerApp } from '../../src/native/register-app';

registerApp(createNativePlatform());

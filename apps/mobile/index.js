// First, because some libraries use these globals as they load.
import './src/native/polyfills';

import { createNativePlatform } from './src/native/create-native-platform';
import { registerApp } from './src/native/register-app';

registerApp(createNativePlatform());

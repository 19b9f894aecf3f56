// Hermes has neither `crypto.getRandomValues` nor `TextDecoder`.
import 'react-native-get-random-values';

import { TextDecoder } from '@exodus/bytes/encoding.js';

Object.assign(globalThis, { TextDecoder });

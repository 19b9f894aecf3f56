/** Node and the preview have these, so only a lint rule keeps them out of the phone's code. */
const MISSING_GLOBALS = [
  'Buffer',
  'DOMParser',
  'FinalizationRegistry',
  'Iterator',
  'URL',
  'URLSearchParams',
  'WebAssembly',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'process',
  'structuredClone',
  'window',
];

const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const MISSING_METHODS = ['fromAsync', 'fromBase64', 'toBase64', 'toSorted'];

const MESSAGE = 'Hermes lacks it, or implements only part of it.';

export const hermesConfig = {
  files: [
    'apps/mobile/src/**/*.{ts,tsx}',
    'packages/reader/src/*.ts',
    'packages/{api-client,core,domain,epub,state,theme}/src/**/*.{ts,tsx}',
  ],
  rules: {
    'no-restricted-globals': [
      'error',
      ...MISSING_GLOBALS.map((name) => ({ name, message: MESSAGE })),
      { name: 'setImmediate', message: 'It is a microtask in React Native. Use createTimeSlicer.' },
    ],
    'no-restricted-properties': [
      'error',
      ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property, message: MESSAGE })),
      ...MISSING_METHODS.map((property) => ({ property, message: MESSAGE })),
      ...['Map', 'Object'].map((object) => ({ object, property: 'groupBy', message: MESSAGE })),
    ],
  },
};

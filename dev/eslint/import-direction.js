/** Imports point one way: screens -> features -> core -> epub, api-client -> domain. */

const DEV_IMPORTS = {
  regex: '(^|/)(dev|tests)/',
  message: 'Shipped code must not import from dev/ or tests/. An entry point passes stand-ins in.',
};

const REACT_NATIVE_IMPORTS = {
  regex: 'react-native|^@op-engineering/|^@react-navigation/',
  message: 'Packages must not import React Native. Declare a port instead.',
};

const NATIVE_MODULE_IMPORTS = {
  group: [
    '**/native/*',
    '@dr.pogodin/*',
    '@op-engineering/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-bootsplash',
    'react-native-device-info',
    'react-native-file-access',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-webview',
  ],
  message: 'Only src/native imports a native module. Use the port from usePlatform().',
};

const WEB_IMPORTS = {
  group: ['react-native-web', 'react-dom', 'node:*'],
  message: 'The phone has neither the DOM nor Node.',
};

const UNTHEMED_PRIMITIVES = {
  name: 'react-native',
  importNames: [
    'Alert',
    'Button',
    'Modal',
    'Pressable',
    'Switch',
    'Text',
    'TextInput',
    'TouchableOpacity',
  ],
  message: 'Use src/components, whose controls require a label and follow the theme.',
};

/** The workspace packages that each package may import. */
const PACKAGE_DEPENDENCIES = {
  domain: [],
  theme: [],
  epub: ['domain'],
  'api-client': ['domain'],
  core: ['domain', 'epub', 'api-client'],
  reader: ['domain', 'epub', 'theme'],
  'sqlite-wasm': ['core'],
  state: ['domain', 'core', 'api-client'],
  'web-ui': ['domain', 'theme', 'api-client'],
};

function restrictImports(files, patterns, paths = []) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns], paths }] },
  };
}

function allowPackages(names) {
  return {
    regex: `^@tuckleaf/(?!(${names.join('|')})(/|$))`,
    message: `This layer may import only these workspace packages: ${names.join(', ') || 'none'}.`,
  };
}

function forbidDirectories(...names) {
  return {
    regex: `^(\\.\\./)+(${names.join('|')})/`,
    message: 'Imports point from screens to features to shared components, never back.',
  };
}

const APP_PATTERNS = [WEB_IMPORTS, NATIVE_MODULE_IMPORTS];

export const importDirectionConfigs = [
  restrictImports(['apps/*/src/**/*.{ts,tsx}', 'apps/mobile/index.js'], []),
  ...Object.entries(PACKAGE_DEPENDENCIES).map(([name, dependencies]) =>
    restrictImports(
      [`packages/${name}/src/**/*.{ts,tsx}`],
      [REACT_NATIVE_IMPORTS, allowPackages(dependencies)],
    ),
  ),
  restrictImports(
    ['apps/extension/src/**/*.{ts,tsx}'],
    [allowPackages(['domain', 'epub', 'api-client', 'theme', 'web-ui'])],
  ),
  restrictImports(['apps/mobile/src/**/*.{ts,tsx}'], APP_PATTERNS, [UNTHEMED_PRIMITIVES]),
  restrictImports(
    ['apps/mobile/src/features/**/*.{ts,tsx}'],
    [...APP_PATTERNS, forbidDirectories('screens')],
    [UNTHEMED_PRIMITIVES],
  ),
  restrictImports(
    ['apps/mobile/src/{components,platform,state,theme}/**/*.{ts,tsx}'],
    [...APP_PATTERNS, forbidDirectories('screens', 'features')],
  ),
  restrictImports(
    ['apps/mobile/src/native/**/*.{ts,tsx}'],
    [WEB_IMPORTS, forbidDirectories('screens', 'features', 'components')],
  ),
];

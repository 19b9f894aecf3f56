import js from '@eslint/js';
import jsxA11y from 'eslint-plugin-jsx-a11y';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNativeA11y from 'eslint-plugin-react-native-a11y';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { hermesConfig } from './dev/eslint/hermes.js';
import { importDirectionConfigs } from './dev/eslint/import-direction.js';

const SOURCE_FILES = ['{apps,packages}/*/src/**/*.{ts,tsx}'];
const COLOR_PATTERN = String.raw`/#[0-9a-f]{6}\b|^#[0-9a-f]{3,8}$|\b(rgb|hsl)a?\(/i`;

export default defineConfig(
  // The server has its own configuration and lock file.
  globalIgnores([
    'server/',
    '**/generated/',
    '**/build/',
    '**/dist/',
    '**/coverage/',
    '**/test-results/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps/*,packages/state,packages/web-ui}/**/*.{ts,tsx}'],
    ignores: ['**/tests/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: SOURCE_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      'max-lines': ['error', 300],
      'no-console': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Ports and services are closures, which never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: SOURCE_FILES,
    ignores: ['packages/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Take colours from @tuckleaf/theme.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    plugins: { 'react-native-a11y': reactNativeA11y, 'jsx-a11y': jsxA11y },
    rules: {
      ...reactNativeA11y.configs.all.rules,
      // These two predate the `role` and `aria-label` props, which the components' types require.
      'react-native-a11y/has-valid-accessibility-descriptors': 'off',
      'react-native-a11y/has-accessibility-hint': 'off',
      'jsx-a11y/aria-props': 'error',
      'jsx-a11y/aria-proptypes': 'error',
    },
  },
  {
    files: ['{apps/web,apps/extension,packages/web-ui}/src/**/*.tsx'],
    extends: [jsxA11y.flatConfigs.recommended],
  },
  {
    // React Native's tools load their configuration as CommonJS.
    files: ['apps/mobile/**/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/reader/src/document/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['at', 'hasOwn'].map((property) => ({
          property,
          message: 'The WebView of iOS 15.1 lacks it.',
        })),
      ],
    },
  },
  importDirectionConfigs,
  hermesConfig,
);

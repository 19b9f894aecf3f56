import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const WORKSPACE_IMPORTS = {
  group: ['@tuckleaf/*', '**/packages/**', '**/apps/**'],
  message: 'The server imports nothing from a workspace.',
};
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code imports nothing from dev/.' };

export default defineConfig(
  { ignores: ['dist'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } },
    rules: {
      curly: ['error', 'multi-line'],
      'no-restricted-imports': ['error', { patterns: [WORKSPACE_IMPORTS] }],
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,dev,scripts}/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: ['src/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [WORKSPACE_IMPORTS, DEV_IMPORTS] }] },
  },
);

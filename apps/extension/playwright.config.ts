import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '../../dev/playwright-config';

export default defineConfig(BASE_CONFIG, {
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/global-setup.ts',
  timeout: 60_000,
  use: { actionTimeout: 20_000 },
});

import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '../../dev/playwright-config';

export default defineConfig(BASE_CONFIG, {
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/build-app.ts',
  use: {
    viewport: { width: 1440, height: 900 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

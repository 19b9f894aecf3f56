import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '../../dev/playwright-config';

export default defineConfig(BASE_CONFIG, {
  testDir: 'tests/browser',
  reporter: 'dot',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
  },
});

import os from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '../../dev/playwright-config';

// Workers load this file again, and inherit the directory. Concurrent runs each get their own.
process.env.E2E_OUTPUT_DIRECTORY ??= path.join(os.tmpdir(), `tuckleaf-e2e-${process.pid}`);

export default defineConfig(BASE_CONFIG, {
  testDir: process.env.E2E_TEST_DIRECTORY ?? 'tests/e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  globalSetup: './tests/e2e/support/serve-preview.ts',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

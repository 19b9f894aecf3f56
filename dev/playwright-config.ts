import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from './chromium';

/** What every Playwright suite shares. Pass it to `defineConfig` before the suite's own options. */
export const BASE_CONFIG: PlaywrightTestConfig = {
  forbidOnly: true,
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: { executablePath: findChromium() } },
};

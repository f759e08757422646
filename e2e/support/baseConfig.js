import path from 'node:path';

import { getLaunchOptions } from './getLaunchOptions.js';

/** What the end-to-end, screenshot and benchmark configurations have in common. */
export const baseConfig = {
  globalSetup: path.resolve('e2e/support/globalSetup.js'),
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    // A page restarted offline does not count as local, and needs permission to reach the API.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    screenshot: 'only-on-failure',
  },
};

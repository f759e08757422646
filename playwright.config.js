import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig.js';

export default defineConfig(baseConfig, {
  testDir: 'e2e',
  testMatch: '*.spec.js',
  retries: process.env.CI ? 1 : 0,
});

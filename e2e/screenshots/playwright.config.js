import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig.js';

export default defineConfig(baseConfig, {
  testMatch: '*.screens.js',
  timeout: 300_000,
  use: { deviceScaleFactor: 2, safeAreaInsets: { top: 47, bottom: 34 } },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'landscape',
      use: {
        viewport: { width: 844, height: 390 },
        safeAreaInsets: { left: 47, right: 47, bottom: 21 },
      },
    },
    { name: 'narrow', use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } } },
    {
      name: 'tablet',
      use: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
    },
  ],
});

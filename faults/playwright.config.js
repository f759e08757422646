import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '*.spec.js',
  workers: 1,
  reporter: 'list',
  timeout: 600_000,
  // Covers the app's 30 s poll and its longest backoff.
  expect: { timeout: 90_000, toPass: { timeout: 90_000 } },
});

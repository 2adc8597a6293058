import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import { getLaunchOptions } from './dev/tooling/chromium';

/** With a directory each, several runs can share one work tree. */
const outputDirectory = process.env.E2E_OUTPUT_DIRECTORY ?? 'build/e2e';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: join(outputDirectory, 'results'),
  globalSetup: './test/e2e/support/globalSetup.ts',
  metadata: { webExportDirectory: join(outputDirectory, 'web') },
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // The global setup sets this variable before the workers load this file.
    baseURL: process.env.E2E_BASE_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 1280, height: 800 },
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});

import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../build/screenshots',
  globalSetup: '../e2e/support/globalSetup.ts',
});

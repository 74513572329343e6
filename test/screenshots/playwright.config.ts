import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../out/test-results',
  globalSetup: '../support/setUpBrowserTests.ts',
  timeout: 300_000,
});

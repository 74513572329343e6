import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/findChromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'out/test-results',
  globalSetup: './test/support/setUpBrowserTests.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
  },
});

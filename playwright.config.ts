import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/chromium/findChromium';

const port = process.env.PREVIEW_PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

const screenshotOptions = {
  deviceScaleFactor: 2,
  reducedMotion: 'reduce',
} as const;

export default defineConfig({
  testMatch: '*.spec.ts',
  // One directory per port, because each run empties it.
  outputDir: `build/playwright/${port}`,
  globalSetup: './test/support/chromium/buildBundle.ts',
  forbidOnly: Boolean(process.env.CI),
  // The reporter lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 1,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots-390',
      testDir: 'test/screenshots',
      use: screenshotOptions,
    },
    {
      name: 'screenshots-320',
      testDir: 'test/screenshots',
      use: { ...screenshotOptions, viewport: { width: 320, height: 568 } },
    },
    { name: 'benchmark', testDir: 'test/benchmark', timeout: 1_800_000 },
  ],
  webServer: {
    command: `node scripts/startDevServer.mjs --port ${port}`,
    url: `${baseURL}/preview`,
    reuseExistingServer: true,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
